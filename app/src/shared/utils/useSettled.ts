import { useEffect, useState } from 'react';

const SETTLES_AFTER = 400;

/** False from each new value until it has been painted and has stood for a moment. */
export function useSettled(value: unknown) {
  const [settled, setSettled] = useState<{ value: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), SETTLES_AFTER);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== undefined && settled.value === value;
}
