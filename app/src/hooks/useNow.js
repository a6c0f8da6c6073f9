import { useEffect, useState } from 'react';

const RENEW_MS = 30_000;

/** The time, renewed often enough for task groups and scores. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), RENEW_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
