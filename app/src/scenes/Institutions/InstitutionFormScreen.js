import { can, institutionSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, SelectField, SuggestField, TextField } from '../../components';
import { useSession } from '../../hooks/useSession';
import { EditFrame } from '../Editing/EditFrame';
import { COUNTRY_OPTIONS } from '../Organisations/countries';
import { useCatalogueForm } from '../Organisations/useCatalogueForm';
import { useOrganisationChoices } from '../Organisations/useOrganisationChoices';

const COUNTRIES = COUNTRY_OPTIONS.map(({ label }) => label);

function InstitutionForm({ institution }) {
  const { t } = useTranslation('catalogue');
  const { user } = useSession();
  const { name, country, city, org_id = null, org_name } = institution ?? {};
  const { options, query } = useOrganisationChoices('institution');
  const nameOf = (id) => options.find(({ value }) => value === id)?.label;
  // Linking gives students to the organisation's users. Without that right, a link can only be kept or taken off.
  const mayLink = can(user, 'manage_leads');
  const fields = {
    name: { label: t('name') },
    country: { label: t('institutions.country') },
    city: { label: t('institutions.city') },
    org_id: { label: t('institutions.link'), format: nameOf },
  };
  return (
    <FormScreen
      title={t(institution ? 'institutions.edit' : 'institutions.new')}
      schema={institutionSchema}
      initialValues={{ name: name ?? '', country: country ?? '', city: city ?? '', org_id }}
      {...useCatalogueForm('/institutions', institution, fields)}>
      {({ values }) => (
        <>
          <TextField name="name" label={fields.name.label} autoCapitalize="words" />
          <SuggestField name="country" label={fields.country.label} suggestions={values.country ? COUNTRIES : []} autoCapitalize="words" />
          <TextField name="city" label={fields.city.label} autoCapitalize="words" />
          {Boolean(mayLink || org_id) && (
            <SelectField
              name="org_id"
              label={fields.org_id.label}
              hint={t('institutions.linkHelp')}
              placeholder={t('institutions.unlinked')}
              valueLabel={org_name}
              options={options.filter(({ value }) => mayLink || value === org_id)}
              query={query}
              empty={{ message: t('institutions.noOrganisations') }}
              clearable
            />
          )}
          {Boolean(values.org_id) && values.org_id !== org_id && (
            <Banner tone="warning" message={t('institutions.linkWarning', { name: nameOf(values.org_id) })} />
          )}
        </>
      )}
    </FormScreen>
  );
}

export function InstitutionFormScreen({ route: { params } }) {
  const { t } = useTranslation('catalogue');
  if (!params?.id) return <InstitutionForm />;
  return (
    <EditFrame path={`/institutions/${params.id}`} title={t('institutions.edit')}>
      {(institution) => <InstitutionForm institution={institution} />}
    </EditFrame>
  );
}
