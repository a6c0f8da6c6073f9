import { createMMKV } from 'react-native-mmkv';

const store = createMMKV({ id: 'preferences' });

/** Unencrypted choices that belong to the device. Nothing about a person goes here. */
export const preferences = {
  get: (name) => store.getString(name) ?? null,
  set: (name, value) => store.set(name, value),
  remove: (name) => store.remove(name),
};
