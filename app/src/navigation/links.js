import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { routesFor } from './routes';

const WEB_ROOT = '/app';
const SCHEME = 'admissions://';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

function configFor(user) {
  const { tabs, stack, start } = routesFor(user);
  return { initialRouteName: start, screens: { ...(user && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) } };
}

function parse(path, user) {
  try {
    return getStateFromPath(path, configFor(user));
  } catch (error) {
    // A link with a broken percent-escape names no screen.
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

// A browser shows a route's own `path` as it stands, which would drop /app from the address.
const withoutPaths = (state) => ({
  ...state,
  routes: state.routes.map(({ path, ...route }) => (route.state ? { ...route, state: withoutPaths(route.state) } : route)),
});

const stackOf = (...names) => ({ index: names.length - 1, routes: names.map((name) => ({ name })) });

/** Where the app opens with no link. A remembered portal goes straight to its sign-in. */
function openingState({ user, portal }) {
  if (user) return stackOf('Tabs');
  return portal ? stackOf('PortalChooser', 'SignIn') : stackOf('PortalChooser');
}

/**
 * The navigation state that a link's path leads to in this session.
 * `held` is the path again when it may lead somewhere once someone signs in.
 */
export function resolveLink(link, session) {
  const path = link.replace(/^\/?app(?=[/?]|$)/, '');
  if (/^\/?(\?|$)/.test(path)) return { state: openingState(session) };

  const state = parse(path, session.user);
  if (state?.routes.at(-1).name === 'SignIn') return { state: openingState(session) };
  if (state) return { state: withoutPaths(state) };
  if (!session.user) return { state: openingState(session), held: path };
  return { state: parse(path, null) ? openingState(session) : stackOf('Tabs', 'NotAvailable') };
}

/** React Navigation's linking options for admissions:// on a phone and /app/ in a browser. */
export function linkingFor(session, onHeld, followsOpeningLink) {
  return {
    prefixes: [SCHEME],
    // The library's own gives up after 150 ms, less than a slow phone's start, and with no link would skip `openingState`.
    getInitialURL: async () => (followsOpeningLink ? ((await Linking.getInitialURL()) ?? SCHEME) : null),
    config: configFor(session.user),
    getStateFromPath(path) {
      const { state, held } = resolveLink(path, session);
      if (held) onHeld(held);
      return state;
    },
    getPathFromState: (state, config) => (Platform.OS === 'web' ? WEB_ROOT : '') + getPathFromState(state, config),
  };
}
