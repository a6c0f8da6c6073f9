import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useResource } from '../../hooks/useResource';
import { useWrite } from '../../hooks/useWrite';

export const LONG_WRITE = { timeout: 10 * 60_000 };
const POLL_MS = 1000;
const RESEND_MS = 3000;

/**
 * Commits an import and follows its progress. A commit is safe to repeat, so after a lost reply it is sent again until the server answers.
 * Whichever tells first that the leads are stored, that answer or the polling, calls `onImported`.
 */
export function useCommit(id, onImported) {
  const { write } = useWrite();
  const [attempt, setAttempt] = useState(null);
  const [error, setError] = useState(null);
  const [isCutOff, setCutOff] = useState(false);
  const [isResendDue, setResendDue] = useState(false);
  const online = useOnline();
  const polled = useResource(attempt && `/imports/${id}`, null, { persist: false, refetchInterval: POLL_MS }).data;
  const finish = useEffectEvent(onImported);

  const isStored = Boolean(polled) && polled.status !== 'preview';
  useEffect(() => {
    if (isStored) finish();
  }, [isStored]);

  useEffect(() => {
    if (!attempt) return undefined;
    let [isFollowed, resend] = [true, null];
    function handleFailure(failure) {
      if (!isFollowed) return;
      setCutOff(failure.code === 'offline');
      if (failure.code === 'offline') {
        setResendDue(true);
        resend = setTimeout(() => {
          setResendDue(false);
          send();
        }, RESEND_MS);
      } else {
        setError(failure);
        setAttempt(null);
      }
    }
    const send = () => write('POST', `/imports/${id}/commit`, attempt.choices, LONG_WRITE).then(() => isFollowed && finish(), handleFailure);
    send();
    return () => {
      isFollowed = false;
      clearTimeout(resend);
    };
  }, [attempt, id, write]);

  function start(choices) {
    setError(null);
    setAttempt({ choices });
  }

  // Until the commit has been sent again, leaving would abandon it, even though the signal is back.
  const isWaiting = isCutOff && (isResendDue || !online);
  return { start, running: Boolean(attempt), progress: polled?.progress ?? null, isWaiting, error };
}
