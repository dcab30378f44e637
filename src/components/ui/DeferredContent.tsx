import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` just after the rest of the screen. For content at the end of a scroll view. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
