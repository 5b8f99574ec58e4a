import { createContext, use, type Context } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} is missing above this component.`);
    return value;
  }
  return [context, useValue];
}
