import { useEffect, useState } from 'react';
import { SECOND } from '@congress/core/time/zone';

export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30 * SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}
