import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useReminderObstacle } from '../../hooks/useAlerts';
import { canOpenSystemSettings, openSystemSettings } from '../../services/device/permissions';

const SETTINGS_PAGE = { blocked: 'notifications', inexact: 'alarms' };

/** Goes under a reminder field while a reminder is set: asks for the system's permission, and explains a refusal. */
export function ReminderPermission() {
  const { t } = useTranslation('reminders');
  const obstacle = useReminderObstacle();
  if (!obstacle) return null;
  if (obstacle === 'blocked' && !canOpenSystemSettings) return <Banner message={t('blockedInBrowser')} />;

  const page = SETTINGS_PAGE[obstacle];
  return <Banner tone="warning" message={t(obstacle)} action={page && { label: t('openSettings'), onPress: () => openSystemSettings(page) }} />;
}
