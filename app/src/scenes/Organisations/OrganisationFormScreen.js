import { organisationSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormScreen, ReadValue, SelectField, TextField } from '../../components';
import { optionsFor, wordFor } from '../../locales/words';
import { EditFrame } from '../Editing/EditFrame';
import { COUNTRY_OPTIONS, countryName } from './countries';
import { useCatalogueForm } from './useCatalogueForm';

function OrganisationForm({ organisation }) {
  const { t } = useTranslation('catalogue');
  const { name = '', type = 'agency', default_country = null } = organisation ?? {};
  const fields = { name: { label: t('name') }, default_country: { label: t('organisations.country'), format: countryName } };
  return (
    <FormScreen
      title={t(organisation ? 'organisations.edit' : 'organisations.new')}
      schema={organisationSchema}
      initialValues={{ name, type, default_country }}
      {...useCatalogueForm('/organisations', organisation, fields)}>
      {({ values }) => (
        <>
          <TextField name="name" label={fields.name.label} autoCapitalize="words" />
          {organisation ? (
            <ReadValue label={t('organisations.type')} value={wordFor('organisationType', type)} />
          ) : (
            <ChoiceField
              name="type"
              label={t('organisations.type')}
              hint={t(`organisations.typeHelp.${values.type}`)}
              options={optionsFor('organisationType', ['agency', 'institution'])}
            />
          )}
          {values.type === 'agency' && (
            <SelectField
              name="default_country"
              label={fields.default_country.label}
              hint={t('organisations.countryHelp')}
              options={COUNTRY_OPTIONS}
              clearable
            />
          )}
        </>
      )}
    </FormScreen>
  );
}

export function OrganisationFormScreen({ route: { params } }) {
  const { t } = useTranslation('catalogue');
  if (!params?.id) return <OrganisationForm />;
  return (
    <EditFrame path={`/organisations/${params.id}`} title={t('organisations.edit')}>
      {(organisation) => <OrganisationForm organisation={organisation} />}
    </EditFrame>
  );
}
