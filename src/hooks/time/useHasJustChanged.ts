import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** True briefly after `value` changes, so that a double tap cannot act on the result of its first tap. */
export function useHasJustChanged(value: boolean | number | string): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== settledValue;
}
