import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Byline, Fill, Icon, Label, PagedList, Subline } from '../../components';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDateTime } from '../../locales/dates';
import { describeEvent } from './historyWords';

function HistoryRow({ event, isLast }) {
  const { t } = useTranslation('student');
  const { icon, title, text } = describeEvent(event, t);
  return (
    <Row testID="history-row">
      <Rail>
        <Dot>
          <Icon icon={icon} size={18} />
        </Dot>
        {!isLast && <Thread />}
      </Rail>
      <Words gap={2}>
        <Label>{title}</Label>
        {Boolean(text) && (
          // A merge's values are kept nowhere else, so they are never cut short.
          <Subline tone="text" selectable numberOfLines={event.kind === 'merge' ? undefined : 6}>
            {text}
          </Subline>
        )}
        <Byline>{[event.by_user_name, formatDateTime(event.at)].filter(Boolean).join(' · ')}</Byline>
      </Words>
    </Row>
  );
}

export function HistorySegment({ file }) {
  const { t } = useTranslation('student');
  const history = usePagedList(file.pending ? null : `/leads/${file.id}/history`);
  return (
    <PagedList
      query={history}
      gap={0}
      renderItem={(event, index) => <HistoryRow event={event} isLast={index === history.items.length - 1} />}
      empty={{ icon: Clock, title: t('history.empty'), message: t(file.pending ? 'history.pending' : 'history.emptyHelp') }}
    />
  );
}

const Row = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Rail = styled.View`
  align-items: center;
`;

const Dot = styled.View`
  padding: 8px;
  border-radius: 17px;
  background-color: ${({ theme }) => theme.tones.primary.fill};
`;

const Thread = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Words = styled(Fill)`
  padding: 7px 0px 16px;
`;
