import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Returns value once it has stayed the same for a short time. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
