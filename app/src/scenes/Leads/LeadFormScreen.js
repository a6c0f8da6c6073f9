import { fieldErrors, fullName, leadSchema } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, RecordFrame, showToast } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { useSession } from '../../hooks/useSession';
import { DuplicateWarning } from '../Duplicates/DuplicateWarning';
import { useEdit } from '../Editing/useEdit';
import { CounsellorField } from '../Handover/CounsellorPicker';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { LeadFields } from './LeadFields';
import { editableFields, formValues } from './profile';

/** What the students of one fair or one school visit have in common. */
const KEPT_FOR_NEXT = ['source', 'city', 'state', 'region', 'intake', 'owner_id', 'country'];

function NewLeadForm() {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { user } = useSession();
  const { createLead } = useQueuedWrites();
  const [added, setAdded] = useState(0);
  // An admin's lead joins the organisation of the counsellor who is picked, and its numbers are read in that country.
  const needsOwner = user.role === 'admin';
  const validate = (values) => ({
    ...fieldErrors(leadSchema(values.country), values),
    ...(needsOwner && !values.owner_id && { owner_id: t('form.chooseOwner') }),
  });

  function onSaved(lead, { intent, values, reset }) {
    if (intent === 'save') return navigation.replace('Student', { id: lead.id });
    reset({ ...formValues(), ...Object.fromEntries(KEPT_FOR_NEXT.map((field) => [field, values[field]])) });
    setAdded(added + 1);
    showToast(t('form.added', { name: fullName(lead) }));
  }

  return (
    <FormScreen
      keepsDraft
      title={t('form.new')}
      validate={validate}
      initialValues={{ ...formValues(), country: user.default_country }}
      secondary={{ label: t('form.saveAndAdd'), intent: 'another' }}
      onSubmit={(input, { draft }) => createLead({ ...leadSchema(input.country).parse(input), owner_id: input.owner_id }, draft)}
      onSaved={onSaved}>
      {({ values, setValue }) => (
        <>
          {needsOwner && (
            <CounsellorField
              active
              name="owner_id"
              label={t('form.owner')}
              onChange={(_id, { counsellor }) => setValue('country', counsellor.default_country)}
            />
          )}
          <LeadFields key={added} values={values} country={values.country} isNew>
            {(!needsOwner || Boolean(values.owner_id)) && <DuplicateWarning values={values} country={values.country} />}
          </LeadFields>
        </>
      )}
    </FormScreen>
  );
}

function EditLeadForm({ file }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const saveEdit = useEdit({ path: `/leads/${file.id}`, record: { ...file, consent: Boolean(file.consent) }, fields: editableFields() });
  const country = file.default_country;
  const schema = leadSchema(country);
  return (
    <FormScreen
      keepsDraft
      title={t('form.edit')}
      subtitle={fullName(file)}
      schema={schema}
      initialValues={formValues(file)}
      disabledReason={useChangeBlocker(file)}
      onSubmit={(input, { resumedFrom }) => saveEdit(schema.parse(input), { resumedFrom: resumedFrom && schema.parse(resumedFrom) })}
      onSaved={() => navigation.goBack()}>
      {({ values }) => (
        <LeadFields country={country}>
          <DuplicateWarning values={values} country={country} leadId={file.id} />
        </LeadFields>
      )}
    </FormScreen>
  );
}

export function LeadFormScreen({ route }) {
  const { t } = useTranslation('leads');
  const id = route.params?.id;
  const query = useLeadFile(id);
  if (!id) return <NewLeadForm />;
  return (
    <RecordFrame query={query} title={t('form.edit')}>
      {(file) => <EditLeadForm file={file} />}
    </RecordFrame>
  );
}
