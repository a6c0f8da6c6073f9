import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { askToSave } from '../dialogs';
import { useUnloadWarning } from './useUnloadWarning';

/** Resolves to whether the form may be left: untouched, saved or knowingly discarded. */
export async function mayLeave(form) {
  if (form.saving.current) return form.saving.current;
  if (!form.dirty) return true;
  const choice = await askToSave();
  if (choice === 'discard') form.dropDraft();
  return choice === 'save' ? form.submit() : choice === 'discard';
}

/** Asks save, discard or cancel before the screen of an edited form goes, whatever makes it go. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useUnloadWarning(form.dirty);
  usePreventRemove(form.dirty, async ({ data: { action } }) => {
    if (form.isSaved.current) return navigation.dispatch(action);
    // Saving may have moved on by itself, and the held action would then close some other screen.
    if ((await mayLeave(form)) && navigation.getState().routes.some((route) => route.key === key)) navigation.dispatch(action);
  });
}
