import { showAlert } from '../device/alerts';
import { createObservable } from '../observable';

const NEWS_STAYS_MS = 5000;
let newsTimer;

/** The alerts that the system would not show, newest first. A reminder stays until opened or dismissed. */
export const banners = createObservable([]);

export function keepBanners(shouldStay) {
  const staying = banners.get().filter(shouldStay);
  if (staying.length < banners.get().length) banners.set(staying);
}

export const dismissBanner = (id) => keepBanners((alert) => alert.id !== id);

/** Alerts the person now: through the system if it lets us, else with a banner in the app. */
export async function raiseAlert(alert) {
  const shown = await showAlert(alert).catch(() => false);
  if (shown) return;
  banners.set([alert, ...banners.get().filter(({ id }) => id !== alert.id)]);
  if (alert.channel === 'reminders') return;
  // A banner covers the header's buttons, and other news is on the bell anyway.
  clearTimeout(newsTimer);
  newsTimer = setTimeout(() => keepBanners(({ channel }) => channel === 'reminders'), NEWS_STAYS_MS);
}
