import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransfers } from '../../../hooks/useTransfers';
import { fetchInPieces } from '../../../services/device/viewedFile';

const PAGE_START_MS = 20_000;
const START = { phase: 'loading', progress: 0, page: 1, canShrink: false, canGrow: true };

/** Feeds one document to one viewer page. `view.phase` is loading, locked, shown, unreadable, stopped, or failed with `view.error`. */
export function useViewing({ id, name, mime, size_bytes }) {
  const { t } = useTranslation('documents');
  const { download } = useTransfers();
  const pageRef = useRef(null);
  const loading = useRef(null);
  const [view, setView] = useState(START);
  const update = (fields) => setView((current) => ({ ...current, ...fields }));
  const send = (message) => pageRef.current?.send(message);

  useEffect(() => {
    // A page that could not load, or that is too new for the phone's WebView, says nothing at all.
    const patience = setTimeout(() => loading.current || setView({ ...START, phase: 'stopped' }), PAGE_START_MS);
    return () => {
      clearTimeout(patience);
      loading.current?.abort();
    };
  }, []);

  async function load() {
    loading.current?.abort();
    loading.current = new AbortController();
    const { signal } = loading.current;
    const onProgress = (received) => update({ progress: received / size_bytes });
    const onPiece = (base64) => send({ type: 'piece', base64 });
    setView(START);
    try {
      await download(`/documents/${id}/file`, null, (request) => fetchInPieces({ ...request, signal, onProgress, onPiece }));
      send({ type: 'open', mime, words: { name, page: t('viewer.page', { page: '#' }), pageFailed: t('viewer.pageFailed') } });
    } catch (error) {
      if (!signal.aborted) update({ phase: 'failed', error });
    }
  }

  function onMessage({ type, ...facts }) {
    if (type === 'ready') load();
    else update(type === 'page' || type === 'zoom' ? facts : { ...facts, phase: type });
  }

  function unlock(password) {
    update({ phase: 'loading' });
    send({ type: 'password', password });
  }

  return { pageRef, view, onMessage, unlock, zoomBy: (factor) => send({ type: 'zoom', factor }) };
}
