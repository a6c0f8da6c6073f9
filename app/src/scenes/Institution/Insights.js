import { isEndedStage, STAGES } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components';
import { wordFor } from '../../locales/words';
import { Chart } from '../Dashboard/Chart';

export function Insights({ insights: { by_stage, by_intake }, onStage }) {
  const { t } = useTranslation('institution');
  const stageBars = STAGES.map((stage) => ({
    label: wordFor('stage', stage),
    value: by_stage[stage],
    tone: isEndedStage(stage) ? 'quiet' : 'primary',
    onPress: () => onStage(stage),
  }));
  return (
    <Stack gap={16}>
      <Chart title={t('byStage')} bars={stageBars} />
      <Chart title={t('byIntake')} bars={by_intake.map(({ intake, count }) => ({ label: intake ?? t('noIntake'), value: count }))} />
    </Stack>
  );
}
