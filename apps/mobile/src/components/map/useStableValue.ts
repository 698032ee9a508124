import { useState } from 'react';
import isEqual from 'react-fast-compare';

/** Returns the same object for as long as `value` is deeply equal to it. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
