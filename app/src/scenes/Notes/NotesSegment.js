import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { AddDisc, PagedList } from '../../components';
import { useLeadNotes } from '../../hooks/useLeadFile';
import { NoteCard } from './NoteCard';

export function NotesSegment({ file, canEdit }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const notes = useLeadNotes(file.id);
  const readerOf = (note) => file.applications.find(({ id }) => id === note.application_id)?.institution_name;
  return (
    <>
      <PagedList
        query={notes}
        renderItem={(note) => <NoteCard note={note} sharedWith={readerOf(note)} />}
        empty={{ icon: NotebookPen, title: t('empty.title'), message: canEdit && t('empty.message') }}
        clearDisc={canEdit}
      />
      {canEdit && <AddDisc label={t('add')} onPress={() => navigation.navigate('NoteForm', { lead_id: file.id })} />}
    </>
  );
}
