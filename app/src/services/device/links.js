import { AppState, Linking } from 'react-native';

/** Answers whether an app took the link: a tablet may have no dialler, and iOS lets the person cancel a call. */
export const openLink = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false
  );

/** Calls back once, when the person has left the app and come back. Returns a function that stops waiting. */
export function onReturnToApp(callback) {
  let hasLeft = AppState.currentState !== 'active';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      hasLeft = true;
    } else if (hasLeft) {
      subscription.remove();
      callback();
    }
  });
  return () => subscription.remove();
}
