import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import { preferences } from './preferences';

const service = (name) => `org.admissions.${name}`;

const secrets = {
  async get(name) {
    const entry = await getGenericPassword({ service: service(name) });
    return entry ? entry.password : null;
  },
  async set(name, value) {
    const options = { service: service(name), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
    if (!(await setGenericPassword(name, value, options))) throw new Error(`The keystore did not take "${name}".`);
  },
};

/** Secrets that end with the session. The iOS keychain outlives an uninstall, so a mark among the preferences vouches for each. */
export const sessionSecrets = {
  get: async (name) => (preferences.get(`has.${name}`) ? secrets.get(name) : null),
  async set(name, value) {
    await secrets.set(name, value);
    preferences.set(`has.${name}`, 'yes');
  },
  async remove(name) {
    preferences.remove(`has.${name}`);
    await resetGenericPassword({ service: service(name) });
  },
};

/** Secrets that the device's next user must not be able to read. */
export const guardedSecrets = sessionSecrets;

/** A secret that outlives sessions, made by `create` the first time it is asked for. */
export async function lastingSecret(name, create) {
  const known = await secrets.get(name);
  if (known) return known;
  const created = create();
  await secrets.set(name, created);
  return created;
}
