import { expect } from '@playwright/test';
import { shown } from './screens.js';

export const offlineBar = (page) => shown(page, 'Offline – showing saved data');

/** Puts the API out of reach but leaves the page's own files, so that the app can be reopened with no signal, as on a phone. */
export const setServerSwitch = (workspace, state) => workspace.signedOut.must.post('/stand-in', state);

/** Resolves once the tab holds `count` saved files and has recorded a finished sync. It counts keys, as the values are encrypted. */
export async function caseloadSaved(page, count) {
  const savedFiles = () =>
    page.evaluate(async () => {
      const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await settled(indexedDB.open(JSON.parse(sessionStorage.getItem('admissions.session')).savedData.name));
      const keys = await settled(database.transaction('records').objectStore('records').getAllKeys());
      database.close();
      return keys.includes('synced') ? keys.filter((key) => key.startsWith('file:')).length : -1;
    });
  await expect.poll(savedFiles, { timeout: 60_000 }).toBe(count);
}

/** The same, for all that the account of this API client keeps. */
export const wholeCaseloadSaved = async (page, client) => caseloadSaved(page, (await client.must.get('/sync/manifest')).leads.length);
