// The page talks to the app in JSON messages: through the WebView's bridge on a phone, and with the parent frame in a browser.

export function tell(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** `handlers` has a function for each type of message. */
export function listen(handlers) {
  const receive = ({ data, source }) => {
    if (source && source !== window.parent) return;
    const message = JSON.parse(data);
    handlers[message.type](message);
  };
  // Android's WebView sends its messages to the document, where only a capturing listener on the window also hears them.
  window.addEventListener('message', receive, { capture: true });
}

export function bytesOf(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}
