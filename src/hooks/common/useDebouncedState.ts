import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** State that changes only after its setter has not been called for `delayMs`. */
export function useDebouncedState<Value>(
  initialValue: Value,
  delayMs: number,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  const setValueDebounced = useMemo(() => debounce(setValue, delayMs), [delayMs]);
  useEffect(() => () => setValueDebounced.cancel(), [setValueDebounced]);
  return [value, setValueDebounced];
}
