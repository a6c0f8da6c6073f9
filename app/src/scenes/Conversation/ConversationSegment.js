import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { AddDisc, Button, Caption, DISC_CLEARANCE, Divider, Fill, Inline, PagedList } from '../../components';
import { useConversation } from '../../hooks/useLeadFile';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { formatDay } from '../../locales/dates';
import { EntryBubble } from './EntryBubble';
import { logRows } from './logRows';

const STAY_AT_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.1, animateAutoScrollToBottom: false };
const NEAR_START = 100;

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

/** Floats over the log. In the list it would leave room that an unmeasured older row fills, and the entries below would shift. */
function EarlierButton({ busy, onPress }) {
  const { t } = useTranslation('conversation');
  return (
    <Floating>
      <Button compact label={t('older')} busy={busy} disabledReason={useOfflineReason()} onPress={onPress} />
    </Floating>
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
  const [isAtStart, setAtStart] = useState(false);
  const { gutter } = useTheme();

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
        onScroll={({ nativeEvent }) => setAtStart(nativeEvent.contentOffset.y < NEAR_START)}
        empty={{ icon: MessagesSquare, title: t('empty.title'), message: canEdit && t('empty.message') }}
        maintainVisibleContentPosition={STAY_AT_END}
        onStartReached={() => hasMore && !loadingMore && loadMore()}
        onStartReachedThreshold={1}
        contentContainerStyle={{ padding: gutter, paddingTop: rows.length > 0 ? 0 : gutter, paddingBottom: canEdit ? DISC_CLEARANCE : gutter }}
      />
      {hasMore && isAtStart && <EarlierButton busy={loadingMore} onPress={loadMore} />}
      {canEdit && <AddDisc label={t('add')} onPress={() => navigation.navigate('EntryForm', { lead_id: file.id })} />}
    </>
  );
}

const Day = styled(Inline)`
  padding: 12px 0px 0px;
`;

const Floating = styled.View`
  position: absolute;
  top: 8px;
  align-self: center;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;
