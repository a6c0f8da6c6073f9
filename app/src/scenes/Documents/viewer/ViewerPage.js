import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import page from '#viewer-page';

// Nothing is ever fetched from this address. It gives the page an origin, which its worker needs.
const ADDRESS = 'https://viewer.invalid/';
const SOURCE = { html: page.html, baseUrl: ADDRESS };
// The WebView hands any address that is not on its list to another app. So all are listed, and all but the page's own refused.
const ANY_ORIGIN = ['*'];
const isOwnPage = ({ url }) => url === ADDRESS || url === 'about:blank';
const CLEAR = { backgroundColor: 'transparent' };

/** The page built from app/viewer. `ref.send(message)` and `onMessage(message)` talk to it. */
export function ViewerPage({ ref, onMessage }) {
  const webView = useRef(null);
  useImperativeHandle(ref, () => ({ send: (message) => webView.current?.postMessage(JSON.stringify(message)) }), []);
  const stopped = () => onMessage({ type: 'stopped' });
  return (
    <WebView
      ref={webView}
      source={SOURCE}
      style={CLEAR}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onError={stopped}
      onRenderProcessGone={stopped}
      onContentProcessDidTerminate={stopped}
      incognito
      allowsLinkPreview={false}
      bounces={false}
      setBuiltInZoomControls={false}
    />
  );
}
