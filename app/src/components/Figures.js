import { View } from 'react-native';
import styled from 'styled-components/native';
import { inDigits } from '../locales/words';
import { Card } from './Card';
import { Fill, Inline } from './Layout';
import { Caption, Label, Subline, Title } from './Text';
import { Touchable } from './Touchable';

const percentOf = (share) => Math.round(Math.min(1, Math.max(0, share || 0)) * 100);

/** `value` runs from 0 to 1. `tone` names a colour of the theme. */
export function ProgressBar({ value, label, tone = 'primary' }) {
  const percent = percentOf(value);
  return (
    <Rail role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
      <Bar $tone={tone} style={{ width: `${percent}%` }} />
    </Rail>
  );
}

/** One figure. Two in a `SideBySide` are as tall as each other. */
export function StatCard({ label, value, note, tone = 'primary', onPress }) {
  return (
    <Tile onPress={onPress}>
      <Title tone={tone}>{value}</Title>
      <Words>
        <Subline tone="text">{label}</Subline>
        {Boolean(note) && <Caption>{note}</Caption>}
      </Words>
    </Tile>
  );
}

/** Horizontal bars of {label, value, tone?, onPress?}, each with its figure as text. */
export function BarChart({ bars }) {
  const largest = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View>
      {bars.map(({ label, value, tone = 'primary', onPress }, index) => (
        <BarRow key={index} {...(onPress && { as: Touchable, onPress, label: `${label}: ${value}` })}>
          <Inline top>
            <Fill>
              <Subline tone="text">{label}</Subline>
            </Fill>
            <Label>{inDigits(value)}</Label>
          </Inline>
          <Rail>
            <Bar $tone={tone} style={{ width: `${value && Math.max(2, percentOf(value / largest))}%` }} />
          </Rail>
        </BarRow>
      ))}
    </View>
  );
}

const Rail = styled.View`
  height: 8px;
  border-radius: 4px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Bar = styled.View`
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

const Tile = styled(Card)`
  flex-grow: 1;
`;

const Words = styled.View`
  flex-grow: 1;
`;

const BarRow = styled.View`
  justify-content: center;
  gap: 5px;
  min-height: 48px;
  padding: 6px 0px;
`;
