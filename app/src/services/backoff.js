const FIRST_WAIT_MS = 500;

/** Runs `action` after a wait that doubles each time, spread out so that phones do not all return at once. */
export function createBackoff(action, longestWaitMs) {
  let attempts = 0;
  let timer = null;
  return {
    schedule() {
      if (timer !== null) return;
      const wait = Math.min(longestWaitMs, FIRST_WAIT_MS * 2 ** attempts++) * (0.75 + Math.random() / 4);
      timer = setTimeout(() => {
        timer = null;
        action();
      }, wait);
    },
    reset() {
      clearTimeout(timer);
      timer = null;
      attempts = 0;
    },
  };
}
