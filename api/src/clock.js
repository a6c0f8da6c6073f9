let read = Date.now;

/** The server's only source of time, so that tests can move it. */
export const clock = {
  now: () => new Date(read()),
  use(millisecondsNow = Date.now) {
    read = millisecondsNow;
  },
};
