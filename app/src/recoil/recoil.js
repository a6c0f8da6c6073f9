import React from 'react';
import { atom, RecoilRoot, useRecoilState, useRecoilValue, useSetRecoilState } from 'recoil';

// Recoil 0.7 looks for useSyncExternalStore in React internals that React 19 dropped. Only this module imports it.
React.__SECRET_INTERNALS_DO_NOT_USE_OR_YOU_WILL_BE_FIRED = {
  ReactCurrentDispatcher: { current: { useSyncExternalStore: React.useSyncExternalStore } },
};

export { atom, RecoilRoot, useRecoilState, useRecoilValue, useSetRecoilState };
