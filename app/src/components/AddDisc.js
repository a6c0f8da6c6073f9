import Plus from 'lucide-react-native/icons/plus';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The room that scrolling content leaves at its end, so that its last row clears the disc. */
export const DISC_CLEARANCE = 92;

/** The screen's main "add", as the last child of a Screen. */
export function AddDisc({ icon = Plus, ...rest }) {
  return (
    <Backing>
      <Disc {...rest}>
        <Icon icon={icon} tone="onAccent" size={28} />
      </Disc>
    </Backing>
  );
}

// Keeps the rows underneath from showing through a pressed or dimmed disc.
const Backing = styled.View`
  position: absolute;
  right: 16px;
  bottom: 16px;
  border-radius: 30px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Disc = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: 60px;
  height: 60px;
  border-radius: 30px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
