import { useRef, useState } from 'react';
import { useWrite } from '../../hooks/useWrite';

const READING_TIMEOUT_MS = 3 * 60_000;

/** The person's `choices` show at once, and `preview` follows when the server has read the file under them. Until then it is `stale`. */
export function usePreview(first) {
  const { write } = useWrite();
  const [state, setState] = useState({ preview: first, choices: {}, stale: false, error: null });
  const wanted = useRef(state.choices);
  const isReading = useRef(false);

  // A long file takes seconds to read, so changes made meanwhile go together in the next request.
  async function refresh() {
    const choices = wanted.current;
    isReading.current = true;
    const outcome = await write('PATCH', `/imports/${first.id}`, choices, { refresh: false, timeout: READING_TIMEOUT_MS }).then(
      (preview) => ({ preview, stale: false }),
      (error) => ({ error })
    );
    isReading.current = false;
    if (wanted.current === choices) setState((current) => ({ ...current, ...outcome }));
    else await refresh();
  }

  function change(changes) {
    const choices = { ...wanted.current, ...changes };
    wanted.current = choices;
    setState((current) => ({ ...current, choices, stale: true, error: null }));
    if (!isReading.current) refresh();
  }

  return { ...state, change };
}
