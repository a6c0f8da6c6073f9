import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Each message that the app sent to the page. */
export const postMessage = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage }));
  return <View testID="web-view" {...props} />;
}
