import { can } from '@admissions/rules';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { confirm, IconButton, showError, showToast, useActionMenu } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';

const QUOTED_LENGTH = 140;

const opening = (text) => ([...text].length > QUOTED_LENGTH ? `${[...text].slice(0, QUOTED_LENGTH).join('')}…` : text);

/** Edit and delete for a note or a conversation entry, offered to its author alone. `words` is the namespace that names the record. */
export function AuthorMenu({ record, path, words, onEdit }) {
  const { t } = useTranslation(words);
  const { user } = useSession();
  const { write } = useWrite();
  const openMenu = useActionMenu();
  const disabledReason = useChangeBlocker(record);
  if (record.author_id !== user.id || !can(user, 'work_cases')) return null;

  async function remove() {
    if (!(await confirm({ title: t('deleteTitle'), message: opening(record.body), confirmLabel: t('common:delete'), danger: true }))) return;
    await write('DELETE', `${path}/${record.id}`);
    showToast(t('deleted'));
  }

  const actions = [
    { label: t('edit'), disabledReason, onPress: onEdit },
    { label: t('delete'), disabledReason, danger: true, onPress: () => remove().catch(showError) },
  ];
  return <IconButton icon={EllipsisVertical} tone="quiet" size={20} label={t('actions')} onPress={() => openMenu({ actions })} />;
}
