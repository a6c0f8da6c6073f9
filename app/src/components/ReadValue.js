import { useTranslation } from 'react-i18next';
import { Stack } from './Layout';
import { Body, Label } from './Text';

/** A field in read mode: a teal label over the value. */
export function ReadValue({ label, value, children }) {
  const { t } = useTranslation();
  const isEmpty = value == null || value === '';
  return (
    <Stack gap={2}>
      <Label tone="primary">{label}</Label>
      {children ?? (
        <Body selectable tone={isEmpty ? 'quiet' : 'text'}>
          {isEmpty ? t('notSet') : value}
        </Body>
      )}
    </Stack>
  );
}
