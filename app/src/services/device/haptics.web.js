// Only Android's browsers can vibrate.
export const confirmHaptic = () => navigator.vibrate?.(20);
export const selectionHaptic = () => navigator.vibrate?.(8);
