import { request } from './http';
import { online } from './network';
import { createSavedReads } from './queries';
import { localError } from './RequestError';
import { openVault } from './storage/vault';

/** Everything that belongs to one signed-in account. Once closed, it sends and stores nothing more. */
export async function openAccount({ token, savedData }, { onSessionEnded }) {
  const vault = await openVault(savedData.name, savedData.key);
  let closed = false;

  async function authorised(send) {
    if (closed) throw localError('signed_out');
    if (!online.get()) throw localError('offline');
    try {
      const answer = await send(token);
      if (closed) throw localError('signed_out');
      return answer;
    } catch (error) {
      if (error.endsSession && !closed) onSessionEnded(error.code);
      throw error;
    }
  }

  return {
    request: (options) => authorised(() => request({ ...options, token })),
    savedReads: createSavedReads(vault),
    async close() {
      closed = true;
      await vault.close();
    },
  };
}
