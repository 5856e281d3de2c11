import { useEffect, useState } from "react";

const PAUSE_MS = 300;

/** A value as it was when `activity`, such as the text being typed, last stood still. */
export function useAfterPause<Value>(
  value: Value,
  activity: unknown = value,
): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value, activity, settled]);
  return settled;
}
