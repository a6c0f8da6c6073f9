import NetInfo from '@react-native-community/netinfo';
import { apiUrl } from './device/config';

/** Calls back with whether the device has a network, now and at each change. Returns the function that stops it. */
export function watchLink(onChange) {
  // NetInfo would ping Google. Whether our own server answers is found out in network.js.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
