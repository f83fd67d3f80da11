import { createContext, useContext, useEffect } from 'react';

export interface SplitLayout {
  isSplit: boolean;
  /** Keeps `isSplit` unchanged until the returned function is called. */
  lockLayout(): () => void;
}

export const SplitLayoutContext = createContext<SplitLayout | null>(null);

/** Whether a staff tab shows two panes instead of a stack of screens. */
export function useIsSplitLayout(): boolean {
  return useContext(SplitLayoutContext)?.isSplit ?? false;
}

/** Keeps the staff tabs' layout while the caller is mounted. Does nothing outside the tabs. */
export function useSplitLayoutLock(): void {
  const lockLayout = useContext(SplitLayoutContext)?.lockLayout;
  useEffect(() => lockLayout?.(), [lockLayout]);
}
