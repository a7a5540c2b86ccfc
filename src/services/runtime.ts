// On the global object, as Fast Refresh runs modules again.
const runtime = globalThis as { startedOnce?: Map<string, Promise<unknown>> };

/** Starts something that then lives as long as the JavaScript runtime. A failed start may be tried again. */
export function oncePerRuntime<T>(name: string, start: () => Promise<T>): Promise<T> {
  const started = (runtime.startedOnce ??= new Map());
  if (!started.has(name)) {
    const starting = start();
    started.set(name, starting);
    starting.catch(() => started.delete(name));
  }
  return started.get(name) as Promise<T>;
}
