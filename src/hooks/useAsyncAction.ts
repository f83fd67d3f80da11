import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap saves once. Never rejects. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  /** What the last call threw, or null. */
  error: unknown;
  clearError(): void;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  // State updates are batched, so only a ref stops a second call in the same frame.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
