/** A value that a screen can watch. */
export interface Watched<Value> {
  current(): Value;
  subscribe(listener: () => void): () => void;
}

export interface Store<Value> extends Watched<Value> {
  set(value: Value): void;
}

/** Holds a value, and tells its watchers when it is replaced. */
export function createStore<Value>(initial: Value): Store<Value> {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    current: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
