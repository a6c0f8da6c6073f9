import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components';
import { useLeadFilters } from '../../hooks/useLeadFilters';
import { VIEWS } from './views';

export function LeadsScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const { filters } = useLeadFilters();
  const view = Object.hasOwn(VIEWS, route.params?.view) ? route.params.view : 'leads';

  // The dashboard and the copilot set filters from outside, and mean the list of leads.
  const shownFilters = useRef(filters);
  useEffect(() => {
    if (shownFilters.current !== filters && view !== 'leads') navigation.setParams({ view: 'leads' });
    shownFilters.current = filters;
  }, [filters, view, navigation]);

  const View = VIEWS[view];
  const options = Object.keys(VIEWS).map((value) => ({ value, label: t(`views.${value}`) }));
  const header = <Segments label={t('views.label')} options={options} value={view} onChange={(next) => navigation.setParams({ view: next })} />;
  return <View frame={{ title: t('title'), header }} />;
}
