import { useEffect, useState } from 'react';

/** The value as it was when it last stood still for `pauseMs`, for work that should wait for a pause in typing. */
export function useSettled<Value>(value: Value, pauseMs: number) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
