import { useCallback, useEffect, useState } from 'react';

interface ExpiringState<Value> {
  value: Value | null;
  setValue(value: Value, durationMs: number): void;
  clearValue(): void;
}

/** State that returns to null once its duration has passed. */
export function useExpiringState<Value>(): ExpiringState<Value> {
  const [entry, setEntry] = useState<{
    value: Value;
    durationMs: number;
  } | null>(null);
  const setValue = useCallback(
    (value: Value, durationMs: number) => setEntry({ value, durationMs }),
    [],
  );
  const clearValue = useCallback(() => setEntry(null), []);

  useEffect(() => {
    if (!entry) {
      return undefined;
    }
    const timer = setTimeout(clearValue, entry.durationMs);
    return () => clearTimeout(timer);
  }, [entry, clearValue]);

  return { value: entry ? entry.value : null, setValue, clearValue };
}
