import { isEndedStage, STAGES } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { BarChart, ScrollBody, SectionHeading } from '../../components';
import { wordFor } from '../../locales/words';

export function Insights({ insights: { by_stage, by_intake }, onRefresh, onStage }) {
  const { t } = useTranslation('institution');
  const stageBars = STAGES.map((stage) => ({
    label: wordFor('stage', stage),
    value: by_stage[stage],
    tone: isEndedStage(stage) ? 'quiet' : 'primary',
    onPress: () => onStage(stage),
  }));
  return (
    <ScrollBody onRefresh={onRefresh}>
      <SectionHeading title={t('byStage')} />
      <BarChart bars={stageBars} />
      <SectionHeading title={t('byIntake')} />
      <BarChart bars={by_intake.map(({ intake, count }) => ({ label: intake ?? t('noIntake'), value: count }))} />
    </ScrollBody>
  );
}
