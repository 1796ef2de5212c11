import { throttle } from "es-toolkit";
import { useEffect, useState } from "react";

const INTERVAL_MS = 2000;

/** Follows `value` at most once per interval, and always ends on its latest state. */
export function useThrottledValue(value: string): string {
  const [throttledValue, setThrottledValue] = useState(value);
  const [updateValue] = useState(() => throttle(setThrottledValue, INTERVAL_MS));
  useEffect(() => updateValue(value), [updateValue, value]);
  useEffect(() => updateValue.cancel, [updateValue]);
  return throttledValue;
}
