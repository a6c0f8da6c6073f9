import { IMPORT_FIELDS } from '@admissions/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Card, Chip, Fill, Icon, Inline, Label, SelectSheet, Stack, SwitchRow, useRoom } from '../../components';
import { columnFieldLabel } from './columnWords';

/** A field moves to the column that is given it. Only the phone may be in several. */
const withField = (mapping, index, field) => mapping.map((held, at) => (at === index ? field : held === field && field !== 'phone' ? null : held));

export function Columns({ preview, choices, change }) {
  const { t } = useTranslation('sheets');
  const [opened, setOpened] = useState(null);
  const { isCramped } = useRoom();
  const mapping = choices.mapping ?? preview.mapping;
  const labelOf = (field) => (!field && choices.keep_unmatched ? t('columns.inNote') : columnFieldLabel(field));
  const chipOf = (field) => <Chip label={labelOf(field)} tone={field ? 'primary' : 'neutral'} />;

  return (
    <Stack gap={8}>
      <SwitchRow
        label={t('columns.keep')}
        description={t('columns.keepHelp')}
        value={choices.keep_unmatched}
        onChange={(keep_unmatched) => change({ keep_unmatched })}
      />
      {preview.columns.map(({ header, example }, index) => (
        <Card key={index} testID="import-column" onPress={() => setOpened(index)}>
          <Inline>
            <Fill>
              <Label numberOfLines={3}>{header}</Label>
              <Caption numberOfLines={1}>{example || t('columns.empty')}</Caption>
              {isCramped && chipOf(mapping[index])}
            </Fill>
            {!isCramped && <Match>{chipOf(mapping[index])}</Match>}
            <Icon icon={ChevronDown} tone="quiet" size={18} />
          </Inline>
        </Card>
      ))}
      {opened !== null && (
        <SelectSheet
          title={preview.columns[opened].header}
          options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: labelOf(value) }))}
          value={mapping[opened]}
          onSelect={(field) => change({ mapping: withField(mapping, opened, field) })}
          onClose={() => setOpened(null)}
        />
      )}
    </Stack>
  );
}

const Match = styled.View`
  max-width: 45%;
`;
