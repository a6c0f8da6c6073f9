import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../hooks/useWrite';
import { chooseValue } from './chooseValue';

const isBlank = (value) => value == null || value === '';
const comparable = (value) => JSON.stringify(Array.isArray(value) ? [...value].sort() : isBlank(value) ? null : value);

/**
 * Returns a form's `onSubmit` for an edit: it sends those of `fields` ({name: {label, format?}}) that differ from `record`
 * as it was when the form opened, and asks which value stays wherever someone else has changed the same field since.
 */
export function useEdit({ path, record, fields }) {
  const { t } = useTranslation();
  const { write } = useWrite();
  const opened = useRef(record);

  async function send(changes, was) {
    if (Object.keys(changes).length === 0) return record;
    try {
      return await write('PATCH', path, { ...changes, was });
    } catch (error) {
      const conflicts = error.code === 'conflict' ? Object.entries(error.conflicts) : [];
      if (conflicts.length === 0) throw error;
      for (const [name, { yours, theirs }] of conflicts) {
        const { label, format = String } = fields[name];
        const inWords = (value) => (isBlank(value) ? t('notSet') : format(value));
        const choice = await chooseValue({ label, yours: inWords(yours), theirs: inWords(theirs) });
        if (!choice) throw Object.assign(error, { code: 'cancelled' });
        if (choice === 'theirs') delete changes[name];
        was[name] = theirs;
      }
      return send(changes, was);
    }
  }

  return async (input, { resumedFrom } = {}) => {
    // A resumed draft was typed against the record as it stood then.
    const before = { ...opened.current, ...resumedFrom };
    const changed = Object.keys(fields).filter((name) => input[name] !== undefined && comparable(input[name]) !== comparable(before[name]));
    const valuesIn = (source) => Object.fromEntries(changed.map((name) => [name, source[name] ?? null]));
    const saved = await send(valuesIn(input), valuesIn(before));
    opened.current = { ...before, ...valuesIn(input) };
    return saved;
  };
}
