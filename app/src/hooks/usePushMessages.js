import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './reading/useAccount';

/** Calls `handler` with each message of the PushService. Screens need not listen: their reads refresh by themselves. */
export function usePushMessages(handler) {
  const { push } = useAccount().account;
  const onMessage = useEffectEvent(handler);
  useEffect(() => push.onMessage((message) => onMessage(message)), [push]);
}
