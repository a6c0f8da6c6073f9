import { IMPORT_TOO_LARGE, LIMITS, SHEET_TYPES } from '@admissions/rules';
import { useEffect, useRef, useState } from 'react';
import { useTransfers } from '../../hooks/useTransfers';
import { pickFile } from '../../services/device/pickers';
import { explainPickFailure } from '../Documents/explainPickFailure';

// Android's providers and Windows each have a name of their own for a CSV file.
const CHOOSABLE_TYPES = [...Object.values(SHEET_TYPES), 'text/comma-separated-values', 'application/vnd.ms-excel', 'text/plain'];

/** Chooses a file and sends it for its preview. `sending` is { name, progress } meanwhile, and `failure` is { name, error }. */
export function useSheetUpload(onPreview) {
  const { upload } = useTransfers();
  const [sending, setSending] = useState(null);
  const [failure, setFailure] = useState(null);
  const transfer = useRef(null);
  const cancel = () => transfer.current?.abort();
  useEffect(() => () => transfer.current?.abort(), []);

  function send({ name, size, formValue }) {
    if (size > LIMITS.importBytes) return Promise.reject({ code: 'too_large', message: IMPORT_TOO_LARGE });
    const form = new FormData();
    form.append('name', name.slice(0, LIMITS.shortText));
    form.append('file', formValue);
    transfer.current = new AbortController();
    setSending({ name, progress: 0 });
    return upload('/imports', form, { signal: transfer.current.signal, onProgress: (progress) => setSending({ name, progress }) });
  }

  async function choose() {
    const file = await pickFile({ types: CHOOSABLE_TYPES }).catch((error) => void explainPickFailure(error));
    if (!file) return;
    setFailure(null);
    await send(file).then(onPreview, (error) => error.code !== 'cancelled' && setFailure({ name: file.name, error }));
    setSending(null);
    // A copy that cannot be removed now goes at sign-out.
    file.discard().catch(() => {});
  }

  return { choose, cancel, sending, failure };
}
