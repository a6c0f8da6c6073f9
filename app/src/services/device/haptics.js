import { trigger } from 'react-native-haptic-feedback';

/** Something was completed, such as a task. */
export const confirmHaptic = () => trigger('notificationSuccess');
