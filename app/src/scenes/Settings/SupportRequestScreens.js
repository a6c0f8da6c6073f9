import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Body, Button, Byline, Card, Heading, PagedList, ReadValue, RecordFrame, Screen, ScrollBody, showToast, Subline } from '../../components';
import { usePagedList } from '../../hooks/usePagedList';
import { useResource } from '../../hooks/useResource';
import { formatDateTime } from '../../locales/dates';
import { wordFor } from '../../locales/words';
import { openMail } from '../../services/device/contact';

export function SupportRequestsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const requests = usePagedList('/support-requests');
  return (
    <Screen title={t('requests.title')}>
      <PagedList
        query={requests}
        empty={{ icon: LifeBuoy, title: t('requests.empty'), message: t('requests.emptyHelp') }}
        renderItem={({ id, subject, message, full_name, created_at }) => (
          <Card onPress={() => navigation.navigate('SupportRequest', { id })}>
            <Heading numberOfLines={2}>{subject}</Heading>
            <Subline tone="text" numberOfLines={2}>
              {message}
            </Subline>
            <Byline>{`${full_name} · ${formatDateTime(created_at)}`}</Byline>
          </Card>
        )}
      />
    </Screen>
  );
}

export function SupportRequestScreen({ route }) {
  const { t } = useTranslation('settings');
  const request = useResource(`/support-requests/${route.params.id}`);
  const reply = async (email) => (await openMail(email)) || showToast(t('requests.noMailApp'));
  return (
    <RecordFrame query={request} title={t('requests.one')}>
      {({ subject, message, full_name, email, role, org_name, created_at }) => (
        <Screen title={t('requests.one')} footer={<Button variant="filled" icon={Mail} label={t('requests.reply')} onPress={() => reply(email)} />}>
          <ScrollBody>
            <Card>
              <Heading>{subject}</Heading>
              <Body selectable>{message}</Body>
              <Byline>{formatDateTime(created_at)}</Byline>
            </Card>
            <ReadValue label={t('requests.from')} value={`${full_name} · ${wordFor('role', role)}`} />
            <ReadValue label={t('profile.organisation')} value={org_name} />
            <ReadValue label={t('profile.email')} value={email} />
          </ScrollBody>
        </Screen>
      )}
    </RecordFrame>
  );
}
