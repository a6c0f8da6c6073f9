import { STAGES } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Caption, Title, Touchable } from '../../components';
import { inDigits, wordFor } from '../../locales/words';

/** A count for all cases and for each stage that has any. Choosing a card filters the list. */
export function StageCards({ insights: { total, by_stage }, stage: chosen, onChange }) {
  const { t } = useTranslation('institution');
  const { gutter } = useTheme();
  const stages = STAGES.filter((stage) => by_stage[stage] > 0 || stage === chosen);
  const cards = [[null, t('allCases'), total], ...stages.map((stage) => [stage, wordFor('stage', stage), by_stage[stage]])];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('byStage')}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: gutter }}>
      {cards.map(([stage, label, count]) => (
        <Tile key={label} role="radio" aria-checked={stage === chosen} $chosen={stage === chosen} onPress={() => onChange(stage)}>
          <Title tone={stage === chosen ? 'onPrimary' : 'primary'}>{inDigits(count)}</Title>
          <Caption tone={stage === chosen ? 'onPrimary' : 'text'}>{label}</Caption>
        </Tile>
      ))}
    </ScrollView>
  );
}

const Tile = styled(Touchable)`
  min-width: 100px;
  padding: 12px 14px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'primary' : 'card']};
`;
