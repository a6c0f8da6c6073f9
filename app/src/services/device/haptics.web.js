// Only Android's browsers can vibrate.
export const confirmHaptic = () => navigator.vibrate?.(20);
