import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children, and each change to them, just after everything around it. */
export function NextFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
