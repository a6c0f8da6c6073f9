import { STAGES } from '@admissions/rules';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Caption, Inline, Title, Touchable } from '../../components';
import { inDigits, wordFor } from '../../locales/words';

/** How much of the card before the chosen one stays in view. */
const PEEK = 48;

/** A count for all cases and for each stage that has any. Choosing a card filters the list. */
export function StageCards({ insights: { total, by_stage }, stage: chosen, onChange }) {
  const { t } = useTranslation('institution');
  const { gutter } = useTheme();
  const stages = STAGES.filter((stage) => by_stage[stage] > 0 || stage === chosen);
  const cards = [[null, t('allCases'), total], ...stages.map((stage) => [stage, wordFor('stage', stage), by_stage[stage]])];
  const scroller = useRef(null);
  const row = useRef(null);
  const chosenTile = useRef(null);

  // The chart below can choose a stage whose card is out of sight.
  useEffect(() => {
    chosenTile.current.measureLayout(row.current, (x) => scroller.current?.scrollTo({ x: Math.max(0, x - PEEK) }));
  }, [chosen]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}>
      <Inline ref={row} collapsable={false} role="radiogroup" aria-label={t('byStage')}>
        {cards.map(([stage, label, count]) => (
          <Tile
            key={label}
            ref={stage === chosen ? chosenTile : undefined}
            role="radio"
            aria-checked={stage === chosen}
            $chosen={stage === chosen}
            onPress={() => onChange(stage)}>
            <Title tone={stage === chosen ? 'onPrimary' : 'primary'}>{inDigits(count)}</Title>
            <Caption tone={stage === chosen ? 'onPrimary' : 'text'}>{label}</Caption>
          </Tile>
        ))}
      </Inline>
    </ScrollView>
  );
}

const Tile = styled(Touchable)`
  min-width: 100px;
  padding: 12px 14px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'primary' : 'card']};
`;
