import { preferences } from './preferences';

/** A browser has no keystore: the session lasts as long as the tab. */
export const sessionSecrets = {
  get: async (name) => sessionStorage.getItem(`admissions.${name}`),
  set: async (name, value) => sessionStorage.setItem(`admissions.${name}`, value),
  remove: async (name) => sessionStorage.removeItem(`admissions.${name}`),
};

/** Whoever uses the tab next can read its storage, so these stay in memory. */
const inMemory = new Map();
export const guardedSecrets = {
  get: async (name) => inMemory.get(name) ?? null,
  set: async (name, value) => inMemory.set(name, value),
  remove: async (name) => inMemory.delete(name),
};

export const lastingSecret = (name, create) =>
  navigator.locks.request(`secret.${name}`, () => {
    if (!preferences.get(name)) preferences.set(name, create());
    return preferences.get(name);
  });
