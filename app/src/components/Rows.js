import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import styled from 'styled-components/native';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Body, Caption } from './Text';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';

function Words({ label, description, tone }) {
  return (
    <Fill>
      <Body tone={tone}>{label}</Body>
      {Boolean(description) && <Caption>{description}</Caption>}
    </Fill>
  );
}

/** A row that leads somewhere, with an optional `count`. */
export function MenuRow({ label, description, icon, count, danger, ...rest }) {
  const { isCramped } = useRoom();
  return (
    <FilledLine {...rest}>
      {icon && !isCramped && <Icon icon={icon} tone={danger ? 'danger' : 'primary'} />}
      <Words label={label} description={description} tone={danger ? 'danger' : 'text'} />
      {Boolean(count) && <Chip label={count} tone="danger" />}
      <Icon icon={ChevronRight} tone="quiet" size={18} />
    </FilledLine>
  );
}

/** The whole row is the switch, so the label is as good a target as the knob. */
export function SwitchRow({ label, description, value, onChange, ...rest }) {
  return (
    <Line role="switch" aria-checked={Boolean(value)} onPress={() => onChange(!value)} {...rest}>
      <Words label={label} description={description} />
      <Track $on={value}>
        <Knob />
      </Track>
    </Line>
  );
}

/** With `hideLabel` it is the box alone, and the label is only spoken. */
export function Checkbox({ label, description, hideLabel, value, onChange, ...rest }) {
  return (
    <Line role="checkbox" label={hideLabel ? label : undefined} aria-checked={Boolean(value)} onPress={() => onChange(!value)} {...rest}>
      <Box $on={value} $alone={hideLabel}>
        {Boolean(value) && <Icon icon={Check} tone="onPrimary" size={17} />}
      </Box>
      {!hideLabel && <Words label={label} description={description} />}
    </Line>
  );
}

/** One choice of a list, ticked when selected. */
export function OptionRow({ label, description, selected, ...rest }) {
  return (
    <Line role="radio" aria-checked={Boolean(selected)} {...rest}>
      <Icon icon={selected ? CircleCheck : Circle} tone={selected ? 'primary' : 'border'} />
      <Words label={label} description={description} tone={selected ? 'primary' : 'text'} />
    </Line>
  );
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 6px 0px;
`;

const FilledLine = styled(Line)`
  min-height: 56px;
  padding: 10px 16px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Track = styled.View`
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  width: 50px;
  padding: 3px;
  border-radius: 15px;
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'primary' : 'border']};
`;

const Knob = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Box = styled.View`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  margin: 0px ${({ $alone }) => ($alone ? 10 : 0)}px;
  border-radius: 7px;
  border-width: 2px;
  border-color: ${({ theme, $on }) => theme.colors[$on ? 'primary' : 'border']};
  background-color: ${({ theme, $on }) => ($on ? theme.colors.primary : 'transparent')};
`;
