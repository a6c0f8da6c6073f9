import { useSyncExternalStore } from 'react';
import { online } from '../services/network';

/** False with no network, and from an unanswered request until the server answers again. */
export const useOnline = () => useSyncExternalStore(online.subscribe, online.get);
