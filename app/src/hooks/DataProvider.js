import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RecoilRoot } from '../recoil/recoil';
import { queryClient } from '../services/queries';
import { startSession } from '../services/session';

/** Goes once around the whole app. */
export function DataProvider({ children }) {
  useEffect(() => {
    const stop = startSession();
    return () => {
      stop();
    };
  }, []);

  return (
    <RecoilRoot>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RecoilRoot>
  );
}
