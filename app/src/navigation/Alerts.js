import { StackActions, useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAlerts } from '../hooks/useAlerts';
import { recordPath } from '../scenes/Notifications/recordPath';
import { AlertBanner } from '../scenes/Reminders/AlertBanner';
import { findLaunchTap, onAlertTapped } from '../services/device/alerts';
import { resolveLink } from './links';

/** Runs a signed-in account's alerts and opens the record behind a tapped one. Mount it once navigation is ready. */
export function Alerts({ session }) {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { banners, dismissBanner } = useAlerts();
  const [banner] = banners;

  function open(record) {
    const path = recordPath(record) ?? '/notifications';
    const { name, params } = resolveLink(path, session).state.routes.at(-1);
    if (name === 'Tabs') linkTo(path);
    // Pushed even over a screen of the same kind, so that what was open is still there on the way back.
    else navigation.dispatch(StackActions.push(name, params));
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
