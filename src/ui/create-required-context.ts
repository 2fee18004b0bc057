import { createContext, use } from 'react';

/** Creates a context and a hook that throws when no provider is above the caller. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider above this component.`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
