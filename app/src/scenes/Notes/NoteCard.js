import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Body, Byline, Card, Chip, Fill, Inline } from '../../components';
import { formatDateTime } from '../../locales/dates';
import { PendingMark } from '../Unsent/PendingMark';
import { AuthorMenu } from './AuthorMenu';

/** `sharedWith` names the institution, in a list that mixes shared notes with private ones. */
export function NoteCard({ note, sharedWith }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  return (
    <Card testID="note">
      <Body selectable>{note.body}</Body>
      {Boolean(sharedWith || note.pending) && (
        <Inline wrap gap={6}>
          {Boolean(sharedWith) && <Chip tone="info" icon={Landmark} numberOfLines={2} label={t('sharedWith', { institution: sharedWith })} />}
          <PendingMark record={note} />
        </Inline>
      )}
      <Foot>
        <Signature>
          <Byline>{t(note.edited_at ? 'editedByline' : 'byline', { author: note.author_name, when: formatDateTime(note.created_at) })}</Byline>
        </Signature>
        <AuthorMenu record={note} path="/notes" words="notes" onEdit={() => navigation.navigate('NoteForm', { id: note.id })} />
      </Foot>
    </Card>
  );
}

const Signature = styled(Fill)`
  padding: 12px 0px;
`;

// As high as the menu's button, which reaches into the card's padding.
const Foot = styled(Inline)`
  min-height: ${({ theme }) => theme.target}px;
  margin: -6px -10px -12px 0px;
`;
