import { fullName, LIMITS, noteSchema } from '@admissions/rules';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, MultilineField } from '../../components';
import { useApplication } from '../../hooks/useApplication';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { useSession } from '../../hooks/useSession';
import { EditFrame } from '../Editing/EditFrame';
import { useEdit } from '../Editing/useEdit';

function NoteForm({ isShared, body = '', ...form }) {
  const { t } = useTranslation('notes');
  const { user } = useSession();
  return (
    <FormScreen keepsDraft schema={noteSchema} initialValues={{ body }} {...form}>
      {isShared ? (
        <Banner tone="info" icon={Landmark} message={t(user.role === 'institution' ? 'readers.agency' : 'readers.institution')} />
      ) : (
        <Banner tone="neutral" icon={Lock} message={t('readers.private')} />
      )}
      <MultilineField autoFocus name="body" label={t('one')} limit={LIMITS.longText} />
    </FormScreen>
  );
}

function NewNote({ place, onSaved }) {
  const { t } = useTranslation('notes');
  const { createNote } = useQueuedWrites();
  const { data: lead } = useLeadFile(place.lead_id);
  const { data: application } = useApplication(place.application_id);
  return (
    <NoteForm
      title={t('new')}
      subtitle={lead ? fullName(lead) : application?.student_name}
      isShared={Boolean(place.application_id)}
      onSubmit={({ body }, { draft }) => createNote({ ...place, body }, draft)}
      onSaved={onSaved}
    />
  );
}

function EditNote({ note, onSaved }) {
  const { t } = useTranslation('notes');
  const saveEdit = useEdit({ path: `/notes/${note.id}`, record: note, fields: { body: { label: t('one') } } });
  return (
    <NoteForm
      title={t('edit')}
      body={note.body}
      isShared={Boolean(note.application_id)}
      disabledReason={useOfflineReason()}
      onSubmit={saveEdit}
      onSaved={onSaved}
    />
  );
}

export function NoteFormScreen({ navigation, route: { params: { id, lead_id, application_id } = {} } }) {
  const { t } = useTranslation('notes');
  const close = () => navigation.goBack();
  if (!id) return <NewNote place={{ lead_id, application_id }} onSaved={close} />;
  return (
    <EditFrame path={`/notes/${id}`} title={t('edit')}>
      {(note) => <EditNote note={note} onSaved={close} />}
    </EditFrame>
  );
}
