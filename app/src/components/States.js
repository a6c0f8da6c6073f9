import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { sentenceFor } from '../locales/words';
import { Button } from './Button';
import { Icon } from './Icon';
import { Strong, Subline } from './Text';
import { useRoom } from './useRoom';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Centre>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('loading')} />
    </Centre>
  );
}

/** Says why there is nothing and what to do next. `action` and the quieter `secondary` are a Button's props. */
export function EmptyState({ icon = Inbox, title, message, action, secondary }) {
  const { isShort } = useRoom();
  return (
    <Centre $short={isShort}>
      <Halo $short={isShort}>
        <Icon icon={icon} size={isShort ? 24 : 30} />
      </Halo>
      {Boolean(title) && <Strong centred>{title}</Strong>}
      {Boolean(message) && (
        <Subline tone="quiet" centred>
          {message}
        </Subline>
      )}
      {action && <Action compact {...action} />}
      {secondary && <Button compact variant="text" {...secondary} />}
    </Centre>
  );
}

export function NotAvailableState() {
  const { t } = useTranslation();
  return <EmptyState icon={Lock} title={t('state.notAvailable')} message={t('state.notAvailableHelp')} />;
}

/** True when the server has said that this account may not have the data, so a saved copy must not be shown either. */
export const isWithheld = (error) => ['not_available', 'forbidden', 'removed'].includes(error?.code);

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  if (error?.code === 'removed') return <EmptyState icon={Trash} title={t('state.removed')} message={t('state.removedHelp')} />;
  if (isWithheld(error)) return <NotAvailableState />;
  const action = onRetry && { label: t('retry'), onPress: onRetry };
  if (error?.code === 'offline') return <EmptyState icon={CloudOff} title={t('state.offline')} message={t('state.offlineHelp')} action={action} />;
  return <EmptyState icon={CloudAlert} title={t('state.failed')} message={sentenceFor(error)} action={action} />;
}

const Centre = styled.View`
  align-items: center;
  gap: 8px;
  padding: ${({ $short }) => ($short ? '12px 8px 16px' : '40px 24px')};
`;

const Halo = styled.View`
  margin-bottom: ${({ $short }) => ($short ? 0 : 6)}px;
  padding: ${({ $short }) => ($short ? 12 : 18)}px;
  border-radius: 33px;
  background-color: ${({ theme }) => theme.tones.primary.fill};
`;

const Action = styled(Button)`
  margin-top: 8px;
  padding: 6px 20px;
`;
