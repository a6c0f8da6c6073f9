import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AddDisc, Button, Caption, Divider, Fill, Inline, PagedList } from '../../components';
import { useConversation } from '../../hooks/useLeadFile';
import { useSession } from '../../hooks/useSession';
import { formatDay } from '../../locales/dates';
import { EntryBubble } from './EntryBubble';
import { logRows } from './logRows';

const STAY_AT_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.1, animateAutoScrollToBottom: false };

const rowType = (row) => (row.day ? 'day' : 'entry');

function DayDivider({ day }) {
  const line = (
    <Fill>
      <Divider />
    </Fill>
  );
  return (
    <Day gap={12}>
      {line}
      <Caption role="heading" aria-level={2}>
        {formatDay(day)}
      </Caption>
      {line}
    </Day>
  );
}

/** Keeps one height whatever it says, so that the entries under it stay still. */
function LogStart({ log: { hasMore, loadingMore, loadMore } }) {
  const { t } = useTranslation('conversation');
  return (
    <Start>
      {hasMore ? <Button compact variant="text" label={t('older')} busy={loadingMore} onPress={loadMore} /> : <Caption centred>{t('start')}</Caption>}
    </Start>
  );
}

export function ConversationSegment({ file, canEdit }) {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const { user } = useSession();
  const log = useConversation(file.id);
  const { items, hasMore, loadingMore, loadMore } = log;
  const rows = useMemo(() => logRows(items, hasMore), [items, hasMore]);
  const list = useRef(null);

  // Her own new entry is brought into view. A colleague's does not pull her away from what she is reading.
  const ownNewestId = items[0]?.author_id === user.id && items[0].id;
  const lastShown = useRef(ownNewestId);
  useEffect(() => {
    if (ownNewestId && ownNewestId !== lastShown.current) list.current.scrollToEnd({ animated: false });
    lastShown.current = ownNewestId;
  }, [ownNewestId]);

  return (
    <>
      <PagedList
        ref={list}
        items={rows}
        query={{ error: log.error, loading: log.loading }}
        renderItem={(row) => (row.day ? <DayDivider day={row.day} /> : <EntryBubble entry={row} />)}
        getItemType={rowType}
        header={Boolean(file.next_cursors.conversation) && <LogStart log={log} />}
        empty={{ icon: MessagesSquare, title: t('empty.title'), message: canEdit && t('empty.message') }}
        maintainVisibleContentPosition={STAY_AT_END}
        onStartReached={() => hasMore && !loadingMore && loadMore()}
        onStartReachedThreshold={1}
        clearDisc={canEdit}
      />
      {canEdit && <AddDisc label={t('add')} onPress={() => navigation.navigate('EntryForm', { lead_id: file.id })} />}
    </>
  );
}

const Day = styled(Inline)`
  padding: 4px 0px;
`;

const Start = styled.View`
  justify-content: center;
  min-height: ${({ theme }) => theme.target}px;
`;
