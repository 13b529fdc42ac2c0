import { startTransition, useEffect, useState } from 'react';

const SETTLE_MS = 80;

/** Follows a value a moment later, so that what depends on it never holds up the answer to a tap or a key. */
export function useSettled<Value>(value: Value, atFirst: Value = value): Value {
  const [settled, setSettled] = useState(atFirst);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
