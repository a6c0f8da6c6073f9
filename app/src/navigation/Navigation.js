import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { DraftsContext, OverlayProvider, SyncStatusContext } from '../components';
import { useDraftStore } from '../hooks/useDrafts';
import { useOnline } from '../hooks/useOnline';
import { useSession } from '../hooks/useSession';
import { useUnsent } from '../hooks/useUnsent';
import { Alerts } from './Alerts';
import { linkingFor, resolveLink } from './links';
import { RootStack } from './Navigators';
import { routesFor } from './routes';

// The page's title stays the app's name, which keeps students' names out of the browser's history.
const FIXED_TITLE = { enabled: false };

function SyncStatus({ isSignedIn, navigation, children }) {
  const online = useOnline();
  const { waiting, refused } = useUnsent();
  const status = useMemo(
    () => (isSignedIn ? { offline: !online, waiting, refused, onOpenUnsent: () => navigation.navigate('Unsent') } : {}),
    [isSignedIn, online, waiting, refused, navigation]
  );
  return <SyncStatusContext value={status}>{children}</SyncStatusContext>;
}

/** One container for each account, so that nothing of one session's screens outlives it. */
function SessionNavigation({ session, initialState, onHeld }) {
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const drafts = useDraftStore();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: colors.primary, background: colors.header } };
  }, [dark, colors]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linkingFor(session, onHeld, !initialState)}
      initialState={initialState}
      onReady={() => setReady(true)}
      documentTitle={FIXED_TITLE}
      // Lets a pushed screen open a tab by its name alone, as it would any other screen.
      navigationInChildEnabled>
      <SyncStatus isSignedIn={Boolean(session.user)} navigation={navigation}>
        <OverlayProvider>
          <DraftsContext value={drafts}>
            <RootStack user={session.user} />
          </DraftsContext>
        </OverlayProvider>
      </SyncStatus>
      {isReady && session.user && <Alerts session={session} />}
    </NavigationContainer>
  );
}

function ReadyNavigation({ session }) {
  const { user } = session;
  const heldLink = useRef(null);
  // A phone tells the opening link only after a wait, so the first container must stay the first through other renders.
  const [openedAs] = useState(user?.id);
  const [isFirst, setFirst] = useState(true);
  if (isFirst && user?.id !== openedAs) setFirst(false);

  useEffect(() => {
    if (user) heldLink.current = null;
  }, [user]);

  // Only the first container follows the address that opened the app. Later ones start afresh, or at the link held for sign-in.
  const afresh = user && heldLink.current ? resolveLink(heldLink.current, session).state : { routes: [{ name: routesFor(user).start }] };
  const hold = (path) => {
    heldLink.current = path;
  };

  return <SessionNavigation key={user?.id} session={session} initialState={isFirst ? undefined : afresh} onHeld={hold} />;
}

export function Navigation() {
  const session = useSession();
  return session.ready ? <ReadyNavigation session={session} /> : null;
}
