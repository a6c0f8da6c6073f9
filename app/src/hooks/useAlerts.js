import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { alertPermission } from '../services/device/alerts';
import { askToAlert, startAlerts } from '../services/reminders/accountAlerts';
import { wantsAlerts } from '../services/reminders/alertsFor';
import { banners, dismissBanner } from '../services/reminders/banners';
import { useAccount, useObservable } from './reading/useAccount';
import { usePushMessages } from './usePushMessages';
import { useOwnTasks } from './useTasks';

const NO_TASKS = [];

/** Runs the signed-in account's reminders and alerts, and gives those that must be shown inside the app. */
export function useAlerts() {
  const { user, account } = useAccount();
  const ownTasks = useOwnTasks();
  // Only counsellors keep their tasks on the device. Anyone else is reminded by the server.
  const tasks = user.role === 'counsellor' ? ownTasks : NO_TASKS;
  const [alerts, setAlerts] = useState(null);

  useEffect(() => {
    const started = startAlerts(account);
    setAlerts(started);
    return started.stop;
  }, [account]);

  useEffect(() => {
    alerts?.update({ user, tasks });
  }, [alerts, user, tasks]);

  usePushMessages(({ type, id }) => type === 'notification' && alerts?.announce(id));

  return { banners: useObservable(banners), dismissBanner };
}

/** Asks for the permission that a reminder needs, and names what stands in its way: 'muted', 'blocked', 'inexact' or null. */
export function useReminderObstacle() {
  const wanted = wantsAlerts(useAccount().user, 'reminder');
  const [permission, setPermission] = useState({ allowed: true, exact: true });

  useEffect(() => {
    if (!wanted) return undefined;
    const learn = (answer) => answer.then(setPermission, () => setPermission({ allowed: false }));
    learn(askToAlert());
    // The person may be back from the system's settings.
    const appState = AppState.addEventListener('change', () => learn(alertPermission()));
    return () => appState.remove();
  }, [wanted]);

  if (!wanted) return 'muted';
  if (!permission.allowed) return 'blocked';
  return permission.exact ? null : 'inexact';
}
