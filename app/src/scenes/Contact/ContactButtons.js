import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, Inline, Touchable } from '../../components';
import { useContact } from './useContact';
import { WAYS } from './ways';

/** Call, WhatsApp and email, for the file's teal header. */
export function ContactButtons({ lead }) {
  const { t } = useTranslation('contact');
  const { contact, sheet } = useContact();
  return (
    <Inline gap={0}>
      {Object.entries(WAYS).map(([way, { icon, addressOf }]) => (
        <Target
          key={way}
          label={t(`${way}.label`)}
          disabledReason={addressOf(lead) ? undefined : t(`${way}.missing`)}
          onPress={() => contact(lead, way)}>
          <Disc>
            <Icon icon={icon} tone="onThumb" size={18} />
          </Disc>
        </Target>
      ))}
      {sheet}
    </Inline>
  );
}

const Target = styled(Touchable)`
  align-items: flex-end;
  justify-content: center;
  width: ${({ theme }) => theme.target}px;
  height: ${({ theme }) => theme.target}px;
`;

const Disc = styled.View`
  padding: 9px;
  border-radius: 18px;
  background-color: ${({ theme }) => theme.colors.thumb};
`;
