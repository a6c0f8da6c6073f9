import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, Caption, Card, Heading, Inline, SectionHeading, Stack, Strong, Subline, Touchable } from '../../components';
import { inDigits } from '../../locales/words';
import { useListOpeners } from './useListOpeners';

const AT_FIRST = 4;

function Load({ label, count, tone, onPress }) {
  return (
    <Cell {...(onPress && { as: Touchable, onPress })}>
      <Heading tone={count ? tone : 'quiet'}>{inDigits(count)}</Heading>
      <Caption>{label}</Caption>
    </Cell>
  );
}

/** The busiest come first. */
export function CounsellorLoads({ counsellors }) {
  const { t } = useTranslation('dashboard');
  const open = useListOpeners();
  const [showsAll, setShowsAll] = useState(false);
  const spansOrganisations = new Set(counsellors.map(({ org_name }) => org_name)).size > 1;
  return (
    <Stack gap={10}>
      <SectionHeading title={t('load.title')} />
      {counsellors.length === 0 && <Subline tone="quiet">{t('load.empty')}</Subline>}
      {(showsAll ? counsellors : counsellors.slice(0, AT_FIRST)).map(({ id, full_name, org_name, open_leads, overdue_tasks, never_contacted }) => (
        <Card key={id} testID="counsellor-load">
          <Strong numberOfLines={2}>{full_name}</Strong>
          {spansOrganisations && <Subline numberOfLines={2}>{org_name}</Subline>}
          <Inline top wrap gap={14}>
            <Load label={t('load.open')} count={open_leads} tone="primary" onPress={open.leads({ owner: id, open: true })} />
            <Load label={t('load.overdue')} count={overdue_tasks} tone="danger" onPress={open.overdueTasks({ assignee: id })} />
            <Load
              label={t('load.neverContacted')}
              count={never_contacted}
              tone="warning"
              onPress={open.leads({ owner: id, never_contacted: true })}
            />
          </Inline>
        </Card>
      ))}
      {!showsAll && counsellors.length > AT_FIRST && (
        <Button variant="text" compact label={t('load.showAll', { count: counsellors.length })} onPress={() => setShowsAll(true)} />
      )}
    </Stack>
  );
}

const Cell = styled.View`
  flex-grow: 1;
  min-width: ${({ theme }) => theme.target}px;
  min-height: ${({ theme }) => theme.target}px;
  padding-top: 4px;
`;
