import { Linking } from 'react-native';

/** Answers whether an app took the link: a tablet may have no dialler, and iOS lets the person cancel a call. */
export const openLink = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false
  );
