import { useEffect, useImperativeHandle, useRef } from 'react';

// A frame is see-through only while its colour scheme is that of its page.
const FILLING = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };

/** The sandbox keeps a document away from the app's session and saved data. */
export function ViewerPage({ ref, title, onMessage }) {
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({ send: (message) => frame.current?.contentWindow.postMessage(JSON.stringify(message), '*') }), []);
  useEffect(() => {
    const receive = ({ source, data }) => source === frame.current?.contentWindow && onMessage(JSON.parse(data));
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);
  return <iframe ref={frame} title={title} src="/app/viewer.html" sandbox="allow-scripts" style={FILLING} />;
}
