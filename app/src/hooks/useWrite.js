import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { newId } from '../services/ids';
import { sendWrite } from '../services/writes';

/** Writes that need the server. `write` and `create` resolve with the answer's data or throw a RequestError. */
export function useWrite() {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: sendWrite });
  const createIds = useRef({});

  const write = useCallback((method, path, body, options) => mutateAsync({ ...options, method, path, body }), [mutateAsync]);

  // The id stays until the create succeeds, so that trying again after a lost reply makes no second record.
  const create = useCallback(
    async (path, body) => {
      createIds.current[path] ??= newId();
      const record = await write('POST', path, { id: createIds.current[path], ...body });
      delete createIds.current[path];
      return record;
    },
    [write]
  );

  return { write, create, busy: isPending, error };
}
