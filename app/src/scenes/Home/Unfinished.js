import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Caption, Card, confirm, IconButton, SectionHeading, Stack, Strong, Subline } from '../../components';
import { useScreenDrafts } from '../../hooks/useDrafts';
import { formatAgo } from '../../locales/dates';

/** The forms that were still open when the app or the session ended. */
export function Unfinished() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { items, drop } = useScreenDrafts();
  if (items.length === 0) return null;

  async function discard(key) {
    const question = { title: t('unfinished.discardTitle'), message: t('common:form.leaveMessage'), confirmLabel: t('common:discard') };
    if (await confirm({ ...question, danger: true })) drop(key);
  }

  return (
    <Stack gap={10}>
      <SectionHeading title={t('unfinished.title')} count={items.length} tone="warning" />
      {items.map(({ key, screen, params, title, subtitle, kept_at }) => (
        <Card
          key={key}
          trailing={<IconButton icon={X} tone="quiet" label={t('unfinished.discard', { title })} onPress={() => discard(key)} />}
          onPress={() => navigation.navigate(screen, params)}>
          <Strong>{title}</Strong>
          {Boolean(subtitle) && <Subline numberOfLines={1}>{subtitle}</Subline>}
          <Caption>{formatAgo(kept_at)}</Caption>
        </Card>
      ))}
    </Stack>
  );
}
