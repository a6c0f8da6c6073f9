import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The text as it was when typing last paused. Clearing it takes effect at once. */
export function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
