/** An in-memory AsyncStorage. A call rejects while `failures[methodName](key)` returns true. */
export function createMemoryKeyValueStore(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const failures = {};
  const calls = [];

  function createMethod(methodName, runOperation) {
    return async (key, text) => {
      calls.push({ methodName, key });
      if (failures[methodName]?.(key)) throw new Error(`Injected ${methodName} failure for key ${key}`);
      return runOperation(key, text);
    };
  }

  return {
    entries,
    failures,
    calls,
    getItem: createMethod('getItem', (key) => entries.get(key) ?? null),
    setItem: createMethod('setItem', (key, text) => void entries.set(key, text)),
    removeItem: createMethod('removeItem', (key) => void entries.delete(key)),
  };
}
