import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Body, Caption, Icon, Inline, Label } from '../../components';
import { formatTime } from '../../locales/dates';
import { AuthorMenu } from '../Notes/AuthorMenu';
import { PendingMark } from '../Unsent/PendingMark';

const ICONS = { message: MessageCircle, call: Phone, email: Mail, meeting: Users };

/** What came from the student sits on the left, and what went to them on the right. */
export function EntryBubble({ entry }) {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const isOutgoing = entry.direction === 'out';
  return (
    <Line testID="entry" $outgoing={isOutgoing}>
      <Bubble $outgoing={isOutgoing}>
        <Inline gap={6}>
          <Icon icon={ICONS[entry.channel]} tone="text" size={14} />
          <Kind>{t(`kind.${entry.channel}.${entry.direction}`)}</Kind>
        </Inline>
        <Body selectable>{entry.body}</Body>
        <Caption>{t('byline', { time: formatTime(entry.at), author: entry.author_name })}</Caption>
        <PendingMark record={entry} />
      </Bubble>
      <Margin>
        <AuthorMenu
          record={entry}
          path="/conversation-entries"
          words="conversation"
          onEdit={() => navigation.navigate('EntryForm', { id: entry.id })}
        />
      </Margin>
    </Line>
  );
}

const Line = styled.View`
  flex-direction: ${({ $outgoing }) => ($outgoing ? 'row-reverse' : 'row')};
  align-items: center;
`;

const Bubble = styled.View`
  flex-shrink: 1;
  gap: 3px;
  padding: 10px 14px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  ${({ $outgoing }) => ($outgoing ? 'border-bottom-right-radius' : 'border-bottom-left-radius')}: 4px;
  background-color: ${({ theme, $outgoing }) => ($outgoing ? theme.tones.primary.fill : theme.colors.card)};
`;

const Kind = styled(Label)`
  flex-shrink: 1;
  font-size: 13px;
`;

const Margin = styled.View`
  width: ${({ theme }) => theme.target}px;
`;
