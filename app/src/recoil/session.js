import { session } from '../services/session';
import { atom } from './recoil';

export const sessionAtom = atom({
  key: 'session',
  // Recoil would freeze the account's services.
  dangerouslyAllowMutability: true,
  effects: [
    ({ setSelf }) => {
      setSelf(session.get());
      return session.subscribe(setSelf);
    },
  ],
});
