import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { newId } from '../services/ids';
import { sendWrite } from '../services/writes';

/** Writes that need the server. `write` and `create` resolve with the answer's data or throw a RequestError. */
export function useWrite() {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: sendWrite });
  const creates = useRef({});

  const write = useCallback((method, path, body, options) => mutateAsync({ ...options, method, path, body }), [mutateAsync]);

  // The id stays until the create succeeds, so that trying again after a lost reply makes no second record.
  const create = useCallback(
    async (path, body) => {
      const { id, unanswered } = (creates.current[path] ??= { id: newId(), unanswered: new Set() });
      const typed = JSON.stringify(body);
      // The server answers a repeat with the original, which would pass for a save of what was changed since.
      const mustBeNew = [...unanswered].some((earlier) => earlier !== typed);
      const record = await write('POST', path, { id, ...body }, { mustBeNew }).catch((error) => {
        if (!error.isRefusal) unanswered.add(typed);
        throw error;
      });
      delete creates.current[path];
      return record;
    },
    [write]
  );

  return { write, create, busy: isPending, error };
}
