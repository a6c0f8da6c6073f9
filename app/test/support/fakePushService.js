/** A PushService whose messages come from `emit`. Like the real one, it is silent unless registered. */
export function createFakePushService() {
  const handlers = new Set();
  let registered = false;
  return {
    register() {
      registered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      registered = false;
    },
    emit(message) {
      if (registered) handlers.forEach((handler) => handler(message));
    },
  };
}
