import { STAGES } from '@admissions/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip, Inline, SelectSheet } from '../../components';
import { useResource } from '../../hooks/useResource';
import { wordFor } from '../../locales/words';

const OPTIONS = {
  stage: ({ by_stage }) => STAGES.map((stage) => ({ value: stage, label: wordFor('stage', stage), count: by_stage[stage] })),
  institution_id: ({ by_institution }) => by_institution.map(({ id, name, count }) => ({ value: id, label: name, count })),
  intake: ({ by_intake }) => by_intake.filter(({ intake }) => intake).map(({ intake, count }) => ({ value: intake, label: intake, count })),
};

/** Each choice says how many applications it would leave under the other filters. */
function FilterChoices({ name, filters, countSaved, ...rest }) {
  const { t } = useTranslation('applications');
  const others = { ...filters, [name]: null };
  const query = useResource(countSaved ? null : '/applications/counts', others);
  const data = countSaved ? countSaved(others) : query.data;
  const options = data ? OPTIONS[name](data).map((option) => ({ ...option, description: t('list.count', { count: option.count }) })) : [];
  return <SelectSheet title={t(`filters.${name}`)} options={options} value={filters[name]} query={query} {...rest} />;
}

/** A chip for each filter: tapping one that is set clears it. */
export function ApplicationFilters({ filters, countSaved, onChange }) {
  const { t } = useTranslation('applications');
  const [choosing, setChoosing] = useState(null);
  const [labels, setLabels] = useState({});
  const wordsOf = (name) => (name === 'stage' ? wordFor('stage', filters.stage) : (labels[name] ?? t(`filters.${name}`)));

  function choose(value, { label }) {
    setLabels({ ...labels, [choosing]: label });
    onChange({ [choosing]: value });
  }

  const chip = (name) =>
    filters[name] ? (
      <ChoiceChip key={name} role="checkbox" selected icon={X} label={wordsOf(name)} onPress={() => onChange({ [name]: undefined })} />
    ) : (
      <ChoiceChip key={name} icon={ChevronDown} label={t(`filters.${name}`)} onPress={() => setChoosing(name)} />
    );

  return (
    <Inline wrap gap={6}>
      {Object.keys(OPTIONS).map(chip)}
      {Boolean(filters.org_id) && chip('org_id')}
      {choosing && <FilterChoices name={choosing} filters={filters} countSaved={countSaved} onSelect={choose} onClose={() => setChoosing(null)} />}
    </Inline>
  );
}
