import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../locales/index';
import { sentenceFor } from '../locales/words';

/** A passing message. `onUndo`, or any `action` of {label, onPress}, adds a button and keeps it up longer. */
export function showToast(message, { onUndo, action = onUndo && { label: i18n.t('undo'), onPress: onUndo } } = {}) {
  Toast.show({ type: 'message', text1: message, visibilityTime: action ? 7000 : 4000, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Tells why a request failed, where no form is there to show it. */
export const showError = (error) => showToast(sentenceFor(error));
