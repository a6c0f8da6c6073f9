import { fieldErrors } from '@admissions/rules';
import { getIn, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { sentenceFor } from '../../locales/words';
import { useDraft } from './useDraft';

const same = (values) => values;

const topOf = (view, within) =>
  new Promise((resolve) =>
    view.measureLayout(
      within,
      (_x, y) => resolve(y),
      () => resolve(0)
    )
  );

/**
 * The state of one form. Errors appear at the first save and then follow the typing.
 * `toInput` turns the values into what `schema` checks and `onSubmit` gets; `validate` adds errors of its own.
 * `onSubmit(input, {intent, values, resumedFrom, draft})` writes and may throw; `onSaved(result, {intent, values, reset})` follows a success.
 * With `draft` ({key}), what is typed is stored until it is saved or discarded, and the form opens with it again.
 * `resumedFrom` then holds the values that the interrupted form had started from. A queued write takes `draft` ({drop, restore}).
 */
export function useForm({ initialValues, schema, toInput = same, validate, onSubmit, onSaved, draft: draftPlace }) {
  const draft = useDraft(draftPlace);
  const [resumed, setResumed] = useState(draft.found);
  const formik = useFormik({ initialValues: { ...initialValues, ...resumed?.values }, validateOnChange: false, validateOnBlur: false });
  const { values } = formik;
  const [attempts, setAttempts] = useState(0);
  const [refusal, setRefusal] = useState(null);
  const [busyWith, setBusyWith] = useState(null);
  const [fields] = useState(() => new Map());
  const saving = useRef(null);
  const isSaved = useRef(false);
  const bodyRef = useRef(null);
  const scrollRef = useRef(null);

  const dirty = formik.dirty || Boolean(resumed);
  const storeDraft = useRef(null);
  useEffect(() => {
    storeDraft.current = () => (dirty ? draft.keep({ values, from: resumed?.from ?? formik.initialValues }) : draft.drop());
  });
  useEffect(() => void storeDraft.current(), [values, dirty]);

  const check = () => ({ ...(schema && fieldErrors(schema, toInput(values))), ...validate?.(values) });
  // The server's word on a field stands until that field is changed.
  const refused = Object.entries(refusal?.error.fields ?? {}).filter(([name]) => getIn(values, name) === getIn(refusal.values, name));
  const errors = { ...Object.fromEntries(refused), ...(attempts > 0 && check()) };
  const unplaced = Object.keys(errors).filter((name) => !fields.has(name));
  const namesNoField = refusal && Object.keys(refusal.error.fields ?? {}).length === 0;
  const problem = namesNoField ? sentenceFor(refusal.error) : unplaced.map((name) => errors[name]).join(' ');

  const shown = useRef(null);
  useEffect(() => {
    shown.current = problem ? [bodyRef.current] : Object.keys(errors).map((name) => fields.get(name));
  });
  useEffect(() => {
    if (shown.current.length === 0) return;
    Promise.all(shown.current.map((view) => topOf(view, bodyRef.current))).then((tops) => scrollRef.current?.scrollTo({ y: Math.min(...tops) }));
  }, [attempts, refusal]);

  function reset(nextValues = initialValues) {
    formik.resetForm({ values: nextValues });
    draft.drop();
    setResumed(null);
    setAttempts(0);
    setRefusal(null);
  }

  async function save(intent) {
    const restore = () => storeDraft.current();
    let result;
    setBusyWith(intent);
    try {
      result = await onSubmit(toInput(values), { intent, values, resumedFrom: resumed?.from, draft: { drop: draft.drop, restore } });
    } catch (error) {
      restore();
      if (error.code !== 'cancelled') setRefusal({ error, values });
      return false;
    } finally {
      setBusyWith(null);
    }
    reset(values);
    const startOver = (nextValues) => {
      reset(nextValues);
      scrollRef.current?.scrollTo({ y: 0 });
    };
    // onSaved may leave the screen before a render has told the leave guard that nothing is unsaved.
    isSaved.current = true;
    onSaved?.(result, { intent, values, reset: startOver });
    isSaved.current = false;
    return true;
  }

  /** Resolves to whether the form was saved. A second call joins the save under way. */
  function submit(intent = 'save') {
    if (saving.current) return saving.current;
    setRefusal(null);
    setAttempts((count) => count + 1);
    if (Object.keys(check()).length > 0) return Promise.resolve(false);
    Keyboard.dismiss();
    saving.current = save(intent).finally(() => {
      saving.current = null;
    });
    return saving.current;
  }

  return {
    formik,
    values,
    setValue: formik.setFieldValue,
    dirty,
    isResumed: Boolean(resumed),
    dropDraft: draft.drop,
    errors,
    problem,
    busyWith,
    submit,
    reset,
    saving,
    isSaved,
    fields,
    bodyRef,
    scrollRef,
  };
}
