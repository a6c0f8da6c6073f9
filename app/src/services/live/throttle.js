const GATHER_MS = 50;

/** Runs `action` soon after it is asked for, one run at a time and with `restMs()` between runs. No request is lost. */
export function createThrottle(action, restMs) {
  let timer = null;
  let wanted = false;
  let stopped = false;

  async function run() {
    if (!wanted) {
      timer = null;
      return;
    }
    wanted = false;
    await action();
    if (!stopped) timer = setTimeout(run, restMs());
  }

  return {
    request() {
      wanted = true;
      if (!stopped) timer ??= setTimeout(run, GATHER_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
