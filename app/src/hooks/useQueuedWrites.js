import { useMemo } from 'react';
import { queuedWrites } from '../services/outbox/queuedWrites';
import { useAccount } from './reading/useAccount';

export function useQueuedWrites() {
  const { account, user } = useAccount();
  return useMemo(() => queuedWrites(account, user), [account, user]);
}
