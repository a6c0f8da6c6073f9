import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAlerts } from '../hooks/useAlerts';
import { AlertBanner } from '../scenes/Reminders/AlertBanner';
import { findLaunchTap, onAlertTapped } from '../services/device/alerts';
import { resolveLink } from './links';

const PATHS = { task: 'tasks', lead: 'leads', application: 'applications' };

/** Runs a signed-in account's alerts and opens the record behind a tapped one. Mount it once navigation is ready. */
export function Alerts({ session }) {
  const navigation = useNavigation();
  const { banners, dismissBanner } = useAlerts();
  const [banner] = banners;

  function open({ record_type, record_id }) {
    if (!PATHS[record_type] || !record_id) return navigation.navigate('Notifications');
    const { name, params } = resolveLink(`/${PATHS[record_type]}/${record_id}`, session).state.routes.at(-1);
    // Pushed, so that a half-typed form is still there on the way back.
    navigation.dispatch(StackActions.push(name, params));
  }

  const onTap = useEffectEvent(open);
  useEffect(() => {
    const stop = onAlertTapped((data) => onTap(data));
    findLaunchTap();
    return stop;
  }, []);

  if (!banner) return null;
  const dismiss = () => dismissBanner(banner.id);
  const openBanner = () => {
    dismiss();
    open(banner.data);
  };
  return <AlertBanner alert={banner} waiting={banners.length - 1} onOpen={openBanner} onDismiss={dismiss} />;
}
