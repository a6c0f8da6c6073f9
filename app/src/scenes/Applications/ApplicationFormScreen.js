import { applicationSchema, fullName, isEndedStage, matchKey, STAGE_PATH } from '@admissions/rules';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, RecordFrame, SelectField, showToast, SuggestField } from '../../components';
import { useAfterPause } from '../../hooks/useAfterPause';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useLeadSuggestions } from '../../hooks/useLeadList';
import { usePagedList } from '../../hooks/usePagedList';
import { useWrite } from '../../hooks/useWrite';
import { optionsFor } from '../../locales/words';
import { EditFrame } from '../Editing/EditFrame';
import { useEdit } from '../Editing/useEdit';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';

function InstitutionField() {
  const { t } = useTranslation('applications');
  const [typed, setTyped] = useState('');
  const catalogue = usePagedList('/institutions', { q: useAfterPause(typed.trim()) });
  const options = catalogue.items.map(({ id, name, city, country }) => ({
    value: id,
    label: name,
    description: [city, country].filter(Boolean).join(', '),
  }));
  return (
    <SelectField
      name="institution_id"
      label={t('fields.institution')}
      options={options}
      query={catalogue}
      onSearch={setTyped}
      empty={{ icon: Landmark, message: t('form.noInstitutions') }}
    />
  );
}

function CourseFields({ programmes }) {
  const { t } = useTranslation('applications');
  return (
    <>
      <SuggestField name="programme" label={t('fields.programme')} suggestions={programmes} />
      <SuggestField name="intake" label={t('fields.intake')} suggestions={useLeadSuggestions().intake} />
    </>
  );
}

const isRepeat = (applications, { institution_id, programme }) =>
  applications.some(
    (other) => other.institution_id === institution_id && matchKey(other.programme) === matchKey(programme) && !isEndedStage(other.stage)
  );

function NewApplication({ file, navigation }) {
  const { t } = useTranslation('applications');
  const { create } = useWrite();
  const latest = file.applications.at(-1);
  const programmes = [...new Set(file.applications.map(({ programme }) => programme).filter(Boolean))];

  function finish({ institution_name }) {
    navigation.popTo('Student', { id: file.id, segment: 'applications' }, { merge: true });
    showToast(t('form.assigned', { institution: institution_name }));
  }

  return (
    <FormScreen
      title={t('form.assign')}
      subtitle={fullName(file)}
      schema={applicationSchema}
      initialValues={{ institution_id: null, programme: latest?.programme ?? '', intake: latest?.intake ?? file.intake ?? '', stage: 'draft' }}
      disabledReason={useChangeBlocker(file)}
      onSubmit={(input) => create('/applications', { ...input, lead_id: file.id })}
      onSaved={finish}>
      {({ values }) => (
        <>
          <Banner tone="info" icon={Landmark} title={t('form.shared')} message={t('form.sharedHelp')} />
          <InstitutionField />
          {isRepeat(file.applications, values) && <Banner tone="warning" message={t('form.repeat')} />}
          <CourseFields programmes={programmes} />
          <SelectField name="stage" label={t('fields.stage')} options={optionsFor('stage', STAGE_PATH)} />
        </>
      )}
    </FormScreen>
  );
}

function EditApplication({ application, navigation }) {
  const { t } = useTranslation('applications');
  const fields = { programme: { label: t('fields.programme') }, intake: { label: t('fields.intake') } };
  return (
    <FormScreen
      title={t('form.edit')}
      subtitle={application.institution_name}
      schema={applicationSchema.pick({ programme: true, intake: true })}
      initialValues={{ programme: application.programme ?? '', intake: application.intake ?? '' }}
      disabledReason={useChangeBlocker()}
      onSubmit={useEdit({ path: `/applications/${application.id}`, record: application, fields })}
      onSaved={() => navigation.goBack()}>
      <Banner tone="info" icon={Landmark} message={t('willRead', { reader: application.institution_name })} />
      <CourseFields />
    </FormScreen>
  );
}

export function ApplicationFormScreen({ navigation, route: { params: { id, lead_id } = {} } }) {
  const { t } = useTranslation('applications');
  const file = useLeadFile(id ? null : lead_id);
  if (id) {
    return (
      <EditFrame path={`/applications/${id}`} title={t('form.edit')}>
        {(application) => <EditApplication application={application} navigation={navigation} />}
      </EditFrame>
    );
  }
  return (
    <RecordFrame query={lead_id ? file : { error: { code: 'not_available' } }} title={t('form.assign')}>
      {(lead) => <NewApplication file={lead} navigation={navigation} />}
    </RecordFrame>
  );
}
