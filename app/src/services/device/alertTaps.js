let listener = null;
let waiting = null;
let lastTapped = null;

/** A cold start reports one tap twice, and before any screen is there to open. */
export function reportTap({ id, data }) {
  if (id === lastTapped) return;
  lastTapped = id;
  if (listener) listener(data);
  else waiting = data;
}

export function forgetTaps() {
  waiting = null;
  lastTapped = null;
}

/** Calls back with the { record_type, record_id } of each tapped alert, starting with one that opened the app. */
export function onAlertTapped(callback) {
  listener = callback;
  const data = waiting;
  waiting = null;
  if (data) callback(data);
  return () => {
    if (listener === callback) listener = null;
  };
}
