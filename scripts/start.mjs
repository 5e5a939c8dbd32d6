import { ensureBuilt } from './web-build.mjs';

ensureBuilt();
await import('./serve.mjs');
