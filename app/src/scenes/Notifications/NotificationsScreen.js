import { useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { Button, Inline, Label, PagedList, Screen, showError } from '../../components';
import { useInbox } from '../../hooks/useInbox';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useOnline } from '../../hooks/useOnline';
import { useWrite } from '../../hooks/useWrite';
import { NotificationRow } from './NotificationRow';
import { recordPath } from './recordPath';

// The button's words, not its padding, line up with the cards.
const FLUSH = { marginHorizontal: -12 };

function UnreadLine({ unread }) {
  const { t } = useTranslation('notifications');
  const { write, busy } = useWrite();
  return (
    <Inline spread wrap>
      <Label>{t('unreadCount', { count: unread })}</Label>
      <Button
        compact
        variant="text"
        style={FLUSH}
        icon={CheckCheck}
        label={t('markAllRead')}
        busy={busy}
        disabledReason={useOfflineReason()}
        onPress={() => write('POST', '/notifications/read-all').catch(showError)}
      />
    </Inline>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const inbox = useInbox();
  const online = useOnline();
  const { write } = useWrite();
  const linkTo = useLinkTo();

  function open(item) {
    if (!item.read && online) write('PATCH', `/notifications/${item.id}`, { read: true }).catch(showError);
    const path = recordPath(item);
    if (path) linkTo(path);
  }

  return (
    <Screen title={t('title')}>
      <PagedList
        query={inbox}
        renderItem={(item) => <NotificationRow item={item} onPress={() => open(item)} />}
        header={inbox.unread > 0 && <UnreadLine unread={inbox.unread} />}
        empty={{ icon: Bell, title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}
