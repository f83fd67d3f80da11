import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useLayout } from '../../hooks/useLayout';
import { SplitLayoutContext } from '../../hooks/useSplitLayout';

/**
 * Rotating a small tablet switches a tab between two panes and a stack, which
 * remounts it. The switch waits for open modals, so that their input survives.
 */
export function SplitLayoutProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { isTablet } = useLayout();
  const [isSplit, setIsSplit] = useState(isTablet);
  const [lockCount, setLockCount] = useState(0);
  if (lockCount === 0 && isSplit !== isTablet) {
    setIsSplit(isTablet);
  }

  const lockLayout = useCallback(() => {
    setLockCount(count => count + 1);
    return () => setLockCount(count => count - 1);
  }, []);
  const splitLayout = useMemo(
    () => ({ isSplit, lockLayout }),
    [isSplit, lockLayout],
  );

  return (
    <SplitLayoutContext value={splitLayout}>{children}</SplitLayoutContext>
  );
}
