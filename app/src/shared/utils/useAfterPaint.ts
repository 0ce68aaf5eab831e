import { useEffect, useState } from 'react';

/**
 * Follows `value` one painted frame behind. React's own deferred values won't do:
 * FlashList keeps what an abandoned render gave it, and then fails.
 */
export function useAfterPaint<Value>(value: Value, atFirst = value) {
  const [painted, setPainted] = useState(atFirst);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(value), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
