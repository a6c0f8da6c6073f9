import { addressOf, bearer, errorFromAnswer, request } from './http';
import { nextTick } from './ids';
import { markOffline } from './network';
import { queryClient } from './queries';
import { readKey } from './reads';
import { localError } from './RequestError';
import { refreshUser, session } from './session';

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** Shows the server's answer at once, ahead of the refetch. */
function keepAnswer({ caseload }, { method, path }, data, asOf) {
  const [, resource, id, action] = path.split('/');
  if (method === 'DELETE' && resource === 'leads' && !action) {
    caseload.dropLeads([id]);
    caseload.dropTasks((task) => task.lead_id === id);
  } else if (resource === 'leads' && data?.revision !== undefined && data.notes) {
    queryClient.setQueryData(readKey('record', `/leads/${data.id}`), { data, asOf });
    caseload.saveOpenedFile(data, asOf);
  } else if (resource === 'tasks' && id && !action) {
    if (method === 'DELETE') caseload.dropTasks((task) => task.id === id);
    else caseload.saveTasks([data], asOf);
  }
}

/** A write that needs the server now. Without `refresh: false`, what is on screen is fetched again afterwards. */
export async function sendWrite({ refresh = true, ...options }) {
  const { account } = session.get();
  if (!account) return (await request(options)).data;
  const asOf = nextTick();
  try {
    const { data } = await account.request(options);
    keepAnswer(account, options, data, asOf);
    if (options.path === '/me') await refreshUser();
    if (refresh) account.announceChange();
    return data;
  } catch (error) {
    // These refusals mean that the screen is out of date.
    if (error.code === 'forbidden') refreshUser();
    if (error.isGone || error.status === 409) account.announceChange();
    throw error;
  }
}

/** Posts a FormData. `onProgress` gets a share from 0 to 1. */
export const upload = (path, form, { onProgress, signal } = {}) =>
  sendWrite({
    method: 'POST',
    path,
    body: form,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });

/**
 * Lends the session to `fetchFile({ url, headers })`, a device adapter that fetches bytes its own way.
 * An error that it throws with a `status` is treated as the server's answer, and one without as a lost connection.
 */
export async function download(path, params, fetchFile) {
  const { account } = session.get();
  if (!account) throw localError('signed_out');
  return account.authorised(async (token) => {
    try {
      return await fetchFile({ url: addressOf(path, params), headers: bearer(token) });
    } catch (error) {
      if (error.status) throw errorFromAnswer(error.status, error.code && { ok: false, code: error.code, error: error.message });
      if (error.name === 'AbortError') throw localError('cancelled');
      markOffline();
      throw localError('download_failed');
    }
  });
}
