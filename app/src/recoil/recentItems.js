import { followAccount } from './followAccount';
import { atom } from './recoil';

export const recentItemsAtom = atom({
  key: 'recentItems',
  default: [],
  effects: [
    followAccount(({ recent }, setSelf) => {
      setSelf(recent.items.get());
      return recent.items.subscribe(setSelf);
    }),
  ],
});
