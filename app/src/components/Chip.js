import Check from 'lucide-react-native/icons/check';
import styled, { useTheme } from 'styled-components/native';
import { wordFor } from '../locales/words';
import { Icon } from './Icon';
import { Label } from './Text';
import { Touchable } from './Touchable';

const STATUS_TONES = { new: 'info', contacted: 'warning', qualified: 'primary', converted: 'success', lost: 'neutral' };

const STAGE_TONES = {
  draft: 'neutral',
  submitted: 'info',
  offer_conditional: 'warning',
  offer_unconditional: 'primary',
  accepted: 'primary',
  visa_stage: 'info',
  enrolled: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

/** A small tag. Tones: neutral, primary, info, success, warning, danger. Give `numberOfLines` to one that holds a name. */
export function Chip({ label, tone = 'neutral', icon, numberOfLines }) {
  const { fill, ink } = useTheme().tones[tone];
  return (
    <Hug>
      <Tag $fill={fill}>
        {icon && <Icon icon={icon} color={ink} size={13} />}
        <TagText $ink={ink} numberOfLines={numberOfLines}>
          {label}
        </TagText>
      </Tag>
    </Hug>
  );
}

export const StatusChip = ({ status }) => <Chip label={wordFor('status', status)} tone={STATUS_TONES[status]} />;

export const StageChip = ({ stage }) => <Chip label={wordFor('stage', stage)} tone={STAGE_TONES[stage]} />;

/** A chip to tap: a plain button, or with `selected` a radio (or a `role="checkbox"`). */
export function ChoiceChip({ label, selected, icon = selected ? Check : undefined, role = selected === undefined ? 'button' : 'radio', ...rest }) {
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Choice role={role} aria-checked={selected} $selected={selected} {...rest}>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <ChoiceText tone={tone}>{label}</ChoiceText>
    </Choice>
  );
}

// Keeps the tag as narrow as its word in a column, and centred in a row.
const Hug = styled.View`
  flex-direction: row;
  max-width: 100%;
`;

const Tag = styled.View`
  flex-direction: row;
  align-items: center;
  flex-shrink: 1;
  gap: 4px;
  padding: 3px 9px;
  border-radius: 12px;
  background-color: ${({ $fill }) => $fill};
`;

const TagText = styled(Label)`
  flex-shrink: 1;
  font-size: 12px;
  line-height: 17px;
  color: ${({ $ink }) => $ink};
`;

const Choice = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.target}px;
  padding: 4px 14px;
  border-radius: 22px;
  border-width: 1px;
  border-color: ${({ theme, $selected }) => theme.colors[$selected ? 'primary' : 'line']};
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'primary' : 'card']};
`;

const ChoiceText = styled(Label)`
  flex-shrink: 1;
  font-family: ${({ theme }) => theme.fonts.regular};
`;
