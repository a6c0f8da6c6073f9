import { fullName } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { IconButton, useActionMenu } from '../../components';

/** Adds a note, a task or a call to a lead without opening its file. */
export function QuickAddButton({ lead, onCall }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const openMenu = useActionMenu();
  const name = fullName(lead);
  const form = (kind, screen, params) => ({
    label: t(`quickAdd.${kind}`),
    onPress: () => navigation.navigate(screen, { lead_id: lead.id, ...params }),
  });
  const dial = lead.phone && { label: t('quickAdd.dial'), onPress: onCall };
  const actions = [dial, form('note', 'NoteForm'), form('task', 'TaskForm'), form('call', 'EntryForm', { channel: 'call' })];
  return <IconButton icon={CirclePlus} size={24} label={t('quickAdd.label', { name })} onPress={() => openMenu({ title: name, actions })} />;
}
