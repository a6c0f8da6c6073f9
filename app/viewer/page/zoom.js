const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

const spreadOf = ([one, other]) => Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY);
const middleOf = ([one, other]) => ({ x: (one.clientX + other.clientX) / 2, y: (one.clientY + other.clientY) / 2 });

/** Zooms by pinch, double tap and Ctrl with the wheel. Returns `zoomBy(factor)`, for the app's buttons. */
export function enableZoom(scroller, onZoom) {
  let zoom = 1;
  let spread;

  /** What is under the point stays under it. */
  function zoomBy(factor, { x, y } = { x: scroller.clientWidth / 2, y: scroller.clientHeight / 2 }) {
    const next = Math.min(MOST_ZOOM, Math.max(1, zoom * factor));
    const [left, top] = [(scroller.scrollLeft + x) * (next / zoom) - x, (scroller.scrollTop + y) * (next / zoom) - y];
    zoom = next;
    scroller.style.setProperty('--zoom', zoom);
    scroller.scrollTo(left, top);
    onZoom({ canShrink: zoom > 1.001, canGrow: zoom < MOST_ZOOM });
  }

  function pinch(event) {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const now = spreadOf(event.touches);
    if (event.type === 'touchmove' && spread) zoomBy(now / spread, middleOf(event.touches));
    spread = now;
  }

  function turnWheel(event) {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY / 200), event);
  }

  scroller.addEventListener('touchstart', pinch, { passive: false });
  scroller.addEventListener('touchmove', pinch, { passive: false });
  scroller.addEventListener('wheel', turnWheel, { passive: false });
  scroller.addEventListener('dblclick', (event) => zoomBy(zoom > 1.001 ? 0 : DOUBLE_TAP_ZOOM, event));
  return zoomBy;
}
