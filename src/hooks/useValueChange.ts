import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` when `value` changes. Its arrival after `undefined` is not a change. */
export function useValueChange<Value>(
  value: Value | undefined,
  onChange: (value: Value, previousValue: Value) => void,
): void {
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const previousValue = previousValueRef.current;
    previousValueRef.current = value;
    if (value === undefined || previousValue === undefined || value === previousValue) return;
    handleChange(value, previousValue);
  }, [value]);
}
