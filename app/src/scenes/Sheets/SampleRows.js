import { fullName, IMPORT_FIELDS } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Caption, Card, Fill, Inline, SectionHeading, Stack, Strong, Subline, useRoom } from '../../components';
import { formatDate } from '../../locales/dates';
import { fieldText } from '../Leads/profile';
import { columnFieldLabel } from './columnWords';
import { undecidedColumns } from './DateOrders';

function Value({ label, text, tone = 'text' }) {
  const [Line, Term, Rest] = useRoom().isCramped ? [View, Caption, View] : [Row, Name, Fill];
  return (
    <Line>
      <Term>{label}</Term>
      <Rest>
        <Subline tone={tone} numberOfLines={6}>
          {text}
        </Subline>
      </Rest>
    </Line>
  );
}

/** The first leads, field by field, so that a wrong column or a wrongly split name is seen before it is stored. */
export function SampleRows({ preview }) {
  const { t } = useTranslation('sheets');
  const { sample, mapping } = preview;
  if (sample.length === 0) return null;
  const undecided = undecidedColumns(preview).map((index) => mapping[index]);

  function valueOf(lead, field) {
    if (undecided.includes(field)) return { text: t('sample.undecided'), tone: 'warning' };
    return { text: field === 'created_at' ? formatDate(lead[field]) : fieldText(field, lead[field]) };
  }

  return (
    <Stack gap={8}>
      <SectionHeading title={t('sample.title')} />
      {sample.map((lead) => (
        <Card key={lead.row} testID="sample-row">
          <Inline top>
            <Fill>
              <Strong>{fullName(lead)}</Strong>
            </Fill>
            <Caption>{t('row', { row: lead.row })}</Caption>
          </Inline>
          {IMPORT_FIELDS.map((field) => lead[field] != null && <Value key={field} label={columnFieldLabel(field)} {...valueOf(lead, field)} />)}
          {Boolean(lead.note) && <Value label={t('sample.note')} text={lead.note} />}
        </Card>
      ))}
    </Stack>
  );
}

const Row = styled(Inline).attrs({ top: true })``;

const Name = styled(Caption)`
  width: 36%;
`;
