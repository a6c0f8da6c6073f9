import { openSettings } from 'react-native-permissions';

export { PermissionDeniedError } from './PermissionDeniedError';

export const canOpenSystemSettings = true;

/** `page` is 'application', 'notifications' or, on Android, 'alarms'. */
export const openSystemSettings = (page = 'application') => openSettings(page);
