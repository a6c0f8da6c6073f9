// NetInfo's browser build listens to `navigator.connection`, which misses some losses of network.
export function watchLink(onChange) {
  const report = () => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
