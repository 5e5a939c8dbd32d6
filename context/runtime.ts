import { createContext, useContext } from 'react';

import type { Runtime } from '@/runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeProvider above it.');
  return runtime;
}

/** Makes a hook whose value is built once for each runtime, and is the same for every caller. */
export function oncePerRuntime<Value>(build: (runtime: Runtime) => Value): () => Value {
  const built = new WeakMap<Runtime, Value>();
  function valueFor(runtime: Runtime): Value {
    const value = built.get(runtime) ?? build(runtime);
    built.set(runtime, value);
    return value;
  }
  return function useValue() {
    return valueFor(useRuntime());
  };
}
