import Config from 'react-native-config';

const DEVELOPMENT_SERVER = 'http://localhost:4000';

function readApiUrl() {
  const address = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) return address || DEVELOPMENT_SERVER;
  if (!/^https:\/\/[^/]/i.test(address)) {
    throw new Error(`A release build talks only to an HTTPS server, but API_URL is "${address}". Set it in app/.env and build again.`);
  }
  return address;
}

/** The server's address, with no slash at the end. */
export const apiUrl = readApiUrl();
