import { importChoicesSchema } from '@admissions/rules';
import Globe from 'lucide-react-native/icons/globe';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, MenuRow, SelectSheet, Stack, SuggestField, SwitchRow } from '../../components';
import { useLeadSuggestions } from '../../hooks/useLeadList';
import { COUNTRY_OPTIONS, countryName } from '../Organisations/countries';

function SourceSheet({ source, onChange, onClose }) {
  const { t } = useTranslation('sheets');
  const suggestions = useLeadSuggestions().source;
  return (
    <FormSheet
      title={t('options.sourceTitle')}
      schema={importChoicesSchema}
      initialValues={{ source: source ?? '' }}
      submitLabel={t('common:done')}
      onSubmit={(input) => onChange(input.source.trim() || null)}
      onClose={onClose}>
      <SuggestField name="source" label={t('options.source')} hint={t('options.sourceHelp')} suggestions={suggestions} submitOnEnter />
    </FormSheet>
  );
}

export function ImportOptions({ preview: { counts, duplicate_rows, ...preview }, choices, change }) {
  const { t } = useTranslation('sheets');
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  const country = choices.country ?? preview.country;
  const more = counts.duplicate - duplicate_rows.length;

  return (
    <Stack gap={8}>
      <MenuRow
        icon={Globe}
        label={country ? t('options.countryIs', { name: countryName(country) }) : t('options.chooseCountry')}
        description={t('options.countryHelp')}
        onPress={() => setOpened('country')}
      />
      <MenuRow
        icon={Megaphone}
        label={choices.source ? t('options.sourceIs', { name: choices.source }) : t('options.addSource')}
        description={t('options.sourceHelp')}
        onPress={() => setOpened('source')}
      />
      {counts.duplicate > 0 && (
        <SwitchRow
          label={t('options.keepDuplicates')}
          description={t(more > 0 ? 'options.manyDuplicates' : 'options.duplicates', {
            count: counts.duplicate,
            rows: duplicate_rows.join(', '),
            more,
          })}
          value={choices.keep_duplicates}
          onChange={(keep_duplicates) => change({ keep_duplicates })}
        />
      )}
      {opened === 'country' && (
        <SelectSheet
          title={t('options.country')}
          options={COUNTRY_OPTIONS}
          value={country}
          onSelect={(code) => change({ country: code })}
          onClose={close}
        />
      )}
      {opened === 'source' && <SourceSheet source={choices.source} onChange={(source) => change({ source })} onClose={close} />}
    </Stack>
  );
}
