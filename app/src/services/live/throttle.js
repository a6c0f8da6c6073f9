const GATHER_MS = 50;

/**
 * Runs `action` soon after it is asked for, one run at a time and with `restMs(streak)` between runs.
 * `streak` counts the runs that came straight before this one. No request is lost.
 */
export function createThrottle(action, restMs) {
  let timer = null;
  let wanted = false;
  let stopped = false;

  async function run(streak) {
    if (!wanted) {
      timer = null;
      return;
    }
    wanted = false;
    await action();
    if (!stopped) timer = setTimeout(() => run(streak + 1), restMs(streak));
  }

  return {
    request() {
      wanted = true;
      if (!stopped) timer ??= setTimeout(() => run(0), GATHER_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
