import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import styled from 'styled-components/native';
import { Caption, Icon, Label, SideBySide, Stack, Touchable } from '../../components';

/** One of two files, side by side. Each file keeps its side down the screen, and `children(file)` draws what it holds. */
export function PairChoice({ label, hint, files, value, onChange, disabledReasonOf, children }) {
  return (
    <Stack gap={6}>
      <Label>{label}</Label>
      <SideBySide role="radiogroup" aria-label={label}>
        {files.map((file) => {
          const isChosen = file.id === value;
          return (
            <Side
              key={file.id}
              role="radio"
              aria-checked={isChosen}
              $chosen={isChosen}
              disabledReason={disabledReasonOf?.(file)}
              onPress={() => onChange(file.id)}>
              <Icon icon={isChosen ? CircleCheck : Circle} tone={isChosen ? 'primary' : 'border'} size={20} />
              {children(file)}
            </Side>
          );
        })}
      </SideBySide>
      {Boolean(hint) && <Caption>{hint}</Caption>}
    </Stack>
  );
}

const Side = styled(Touchable)`
  flex-grow: 1;
  gap: 4px;
  padding: 10px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  border-width: 2px;
  border-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'primary' : 'card']};
  background-color: ${({ theme }) => theme.colors.card};
`;
