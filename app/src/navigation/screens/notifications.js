import { useUnreadCount } from '../../hooks/useInbox';
import { NotificationsScreen } from '../../scenes/Notifications/NotificationsScreen';

export const notificationScreens = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications', allow: 'signed_in', useBadge: useUnreadCount },
];
