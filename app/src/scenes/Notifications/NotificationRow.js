import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Milestone from 'lucide-react-native/icons/milestone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Body, Caption, Card, Chip, Fill, Icon, Inline, Strong } from '../../components';
import { formatAgo } from '../../locales/dates';

const ICONS = {
  assignment: UserPlus,
  new_case: FolderPlus,
  stage_change: Milestone,
  shared_note: NotebookPen,
  reminder: AlarmClock,
  support_request: LifeBuoy,
};

export function NotificationRow({ item, onPress }) {
  const { t } = useTranslation('notifications');
  const Words = item.read ? Body : Strong;
  return (
    <Card testID="notification" onPress={onPress}>
      <Inline gap={14}>
        <Icon icon={ICONS[item.kind] ?? Bell} tone={item.read ? 'quiet' : 'primary'} />
        <Fill gap={4}>
          <Words>{item.title}</Words>
          <Inline wrap>
            {!item.read && <Chip tone="primary" label={t('unread')} />}
            <Caption>{formatAgo(item.created_at)}</Caption>
          </Inline>
        </Fill>
      </Inline>
    </Card>
  );
}
