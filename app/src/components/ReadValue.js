import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Inline, Stack } from './Layout';
import { Body, Label } from './Text';

const LEAST_WIDTH = 145;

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

/** A card of {label, value, isWide?}, in as many columns as the width and the text size allow. */
export function ReadValues({ values }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Inline wrap top gap={14}>
        {values.map(({ label, value, isWide }) => (
          <View key={label} style={{ flexGrow: 1, flexShrink: 1, flexBasis: isWide ? '100%' : LEAST_WIDTH * fontScale }}>
            <ReadValue label={label} value={value} />
          </View>
        ))}
      </Inline>
    </Card>
  );
}
