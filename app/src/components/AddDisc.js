import Plus from 'lucide-react-native/icons/plus';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The room that scrolling content leaves at its end, so that its last row clears the disc. */
export const DISC_CLEARANCE = 92;

/** The screen's main "add", as the last child of a Screen. */
export function AddDisc({ icon = Plus, ...rest }) {
  return (
    <Disc {...rest}>
      <Icon icon={icon} tone="onAccent" size={28} />
    </Disc>
  );
}

const Disc = styled(Touchable)`
  position: absolute;
  right: 16px;
  bottom: 16px;
  align-items: center;
  justify-content: center;
  width: 60px;
  height: 60px;
  border-radius: 30px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
