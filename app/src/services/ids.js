import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const newId = () => v4();

/** 32 random ASCII characters: the size of an AES-256 key, in the only form that MMKV takes. */
const newEncryptionKey = () => String.fromCharCode(...globalThis.crypto.getRandomValues(new Uint8Array(32)).map((byte) => 48 + (byte % 64)));

/** A vault's name is kept with its key. If the keystore is ever wiped, the app starts a new vault and is not stuck at one it cannot read. */
export const newVaultSecret = (prefix) => ({ name: prefix + newId(), key: newEncryptionKey() });

let lastTick = 0;

/** A number that grows with every call, even while the clock stands still or is set back. */
export function nextTick(after = 0) {
  lastTick = Math.max(lastTick + 1, after + 1, Date.now());
  return lastTick;
}
