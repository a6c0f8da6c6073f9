// On `globalThis`, so that the keychain outlives a restart of the app's modules.
const entries = (globalThis.fakeKeychain ??= new Map());

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = async ({ service }) => entries.get(service) ?? false;
export const resetGenericPassword = async ({ service }) => entries.delete(service);

export async function setGenericPassword(username, password, { service, storage }) {
  entries.set(service, { username, password, service, storage });
  return { service, storage };
}
