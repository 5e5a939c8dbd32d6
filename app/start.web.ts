import { registerRootComponent } from 'expo';

import { App } from './App';

// Once the script has run. Libraries throw and catch as they load, and for an error thrown under
// the script's top level, V8 parses all of the script again to find the line.
queueMicrotask(() => registerRootComponent(App));
