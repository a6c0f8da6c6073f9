import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Icon, Label, Touchable } from '../../components';

/** One line, because siblings who share a phone keep it for good. */
export function DuplicateFlag({ file }) {
  const { t } = useTranslation('duplicates');
  const navigation = useNavigation();
  const { ink } = useTheme().tones.warning;
  if (!file.duplicate_count) return null;
  return (
    <Flag onPress={() => navigation.push('Duplicates', { id: file.id })}>
      <Icon icon={Copy} color={ink} size={18} />
      <Fill>
        <Label style={{ color: ink }}>{t('flag', { count: file.duplicate_count })}</Label>
      </Fill>
      <Icon icon={ChevronRight} color={ink} size={18} />
    </Flag>
  );
}

const Flag = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${({ theme }) => theme.target}px;
  padding: 6px 14px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.tones.warning.fill};
`;
