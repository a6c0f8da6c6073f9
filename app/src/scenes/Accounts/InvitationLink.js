import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Body, Button, Caption, Card, SideBySide, Stack, Subline } from '../../components';
import { formatDate } from '../../locales/dates';
import { copyText, shareText } from '../../services/device/share';

/** The server keeps only a hash of the link, so this is the one time that it is shown. */
export function InvitationLink({ account: { full_name: name, email, invitation_url, invitation_mailed, invitation_expires_at } }) {
  const { t } = useTranslation('accounts');
  const [outcome, setOutcome] = useState(null);
  const attempt = async (act) => {
    try {
      setOutcome(await act());
    } catch {
      setOutcome('failed');
    }
  };
  const copy = async () => {
    await copyText(invitation_url);
    return 'copied';
  };
  const share = () => shareText(t('invitation.message', { url: invitation_url }));

  return (
    <Stack>
      <Body>{t(invitation_mailed ? 'invitation.mailed' : 'invitation.sendIt', { name, email })}</Body>
      <Card>
        <Subline selectable testID="invitation-link">
          {invitation_url}
        </Subline>
      </Card>
      <SideBySide>
        <Button icon={Copy} label={t('invitation.copy')} onPress={() => attempt(copy)} />
        <Button icon={Share} label={t('invitation.share')} onPress={() => attempt(share)} />
      </SideBySide>
      {outcome === 'copied' && <Banner tone="success" message={t('invitation.copied')} />}
      {outcome === 'failed' && <Banner tone="danger" message={t('invitation.notCopied')} />}
      <Caption>{t('invitation.once', { date: formatDate(invitation_expires_at) })}</Caption>
    </Stack>
  );
}
