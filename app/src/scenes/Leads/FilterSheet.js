import { KEYED_FILTERS, LEAD_SORTS, LEAD_STATUSES, leadSort } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ChoiceChips, FilterFooter, Label, Select, Stack, SwitchRow } from '../../components';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { useLeadSuggestions } from '../../hooks/useLeadList';
import { useSession } from '../../hooks/useSession';
import { optionsFor } from '../../locales/words';
import { CounsellorSelect } from '../Handover/CounsellorPicker';

function Labelled({ control: Control, label, ...rest }) {
  return (
    <Stack gap={6}>
      <Label>{label}</Label>
      <Control label={label} {...rest} />
    </Stack>
  );
}

/** Each choice takes effect at once, so the list is ready by the time the sheet closes. */
export function FilterSheet({ onClose }) {
  const { t } = useTranslation('leads');
  const { filters, setFilters, changeFilters } = useLeadFilters();
  const { user } = useSession();
  const inUse = useLeadSuggestions();
  const bound = (key) => ({ value: filters[key], onChange: (value) => changeFilters({ [key]: value || null }) });

  const footer = <FilterFooter showLabel={t('filters.show')} onReset={() => setFilters({ q: filters.q })} onShow={onClose} />;

  return (
    <BottomSheet title={t('filters.title')} onClose={onClose} gap={16} footer={footer}>
      <Labelled
        control={ChoiceChips}
        label={t('filters.sort')}
        options={optionsFor('sort', LEAD_SORTS)}
        {...bound('sort')}
        value={leadSort(filters)}
      />
      <Labelled control={ChoiceChips} label={t('filters.status')} options={optionsFor('status', LEAD_STATUSES)} clearable {...bound('status')} />
      <SwitchRow label={t('filters.priority')} description={t('filters.priorityHelp')} {...bound('priority')} />
      {user.role === 'admin' && (
        <>
          <SwitchRow label={t('active.needs_owner')} description={t('filters.needsOwnerHelp')} {...bound('needs_owner')} />
          <Labelled control={CounsellorSelect} label={t('filters.owner')} placeholder={t('filters.any')} clearable {...bound('owner')} />
        </>
      )}
      {KEYED_FILTERS.map((key) => (
        <Labelled
          key={key}
          control={Select}
          label={t(`fields.${key}`)}
          options={inUse[key].map((value) => ({ value, label: value }))}
          valueLabel={filters[key]}
          placeholder={t('filters.any')}
          empty={{ message: t('filters.noneInUse') }}
          clearable
          {...bound(key)}
        />
      ))}
    </BottomSheet>
  );
}
