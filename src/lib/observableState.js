/**
 * Creates state that lives outside React, in the form that `useSyncExternalStore` reads.
 * @template {object} T
 * @param {T} initialState
 * @returns {{ subscribe: (listener: () => void) => () => void, getSnapshot: () => T,
 *   updateState: (changes: Partial<T>) => void }} `updateState` notifies only when a field changes.
 */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getSnapshot: () => state,
    updateState(changes) {
      if (Object.keys(changes).every((name) => changes[name] === state[name])) return;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
