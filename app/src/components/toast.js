import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../locales/index';
import { sentenceFor } from '../locales/words';

let showing = null;

/** A passing message. `onUndo`, or any `action` of {label, onPress}, adds a button and keeps it up longer. */
export function showToast(message, { onUndo, action = onUndo && { label: i18n.t('undo'), onPress: onUndo } } = {}) {
  const onHide = () => {
    if (showing === toast) showing = null;
  };
  const toast = { type: 'message', text1: message, visibilityTime: action ? 7000 : 4000, props: { action }, onHide };
  showing = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => Toast.hide();

/** Call it as a sheet opens, and its result as the sheet closes: a toast that would go with the sheet moves to what lies beneath. */
export function handToastsBack() {
  const earlier = showing;
  return () => {
    if (showing && showing !== earlier) Toast.show(showing);
  };
}

/** Tells why a request failed, where no form is there to show it. */
export const showError = (error) => showToast(sentenceFor(error));
