const listeners = new Set();
let isConnected = true;

/** For tests: the phone gains or loses its network. */
export function setConnected(connected) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
