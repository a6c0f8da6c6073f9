import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { InputBox } from '../Input';
import { Fill } from '../Layout';
import { Body } from '../Text';
import { Touchable } from '../Touchable';

export function ClearButton({ label, onPress }) {
  const { t } = useTranslation();
  return <IconButton icon={X} tone="quiet" size={18} label={t('form.clearField', { label })} onPress={onPress} />;
}

/** A field's box that opens a picker instead of the keyboard. */
export function PickerBox({ label, text, placeholder, icon, invalid, onClear, ...rest }) {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('form.choose'));
  const canClear = Boolean(text && onClear);
  return (
    <InputBox $invalid={invalid}>
      <Opener label={`${label}: ${shown}`} {...rest}>
        <Fill>
          <Body tone={text ? 'text' : 'quiet'}>{shown}</Body>
        </Fill>
        {!canClear && <Icon icon={icon} tone="quiet" size={20} />}
      </Opener>
      {canClear && <ClearButton label={label} onPress={onClear} />}
    </InputBox>
  );
}

const Opener = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 10px 14px;
`;
