import { activationRefusal, grantRefusal } from '@admissions/rules';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Caption, showError, showToast } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { DeactivateSheet } from './DeactivateSheet';
import { InvitationLink } from './InvitationLink';

/** The changes of status that are open to this admin, for an account that they may act on. */
export function AccountActions({ account }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { write, busy } = useWrite();
  const disabledReason = useOfflineReason();
  const [invited, setInvited] = useState(null);
  const [isDeactivating, setDeactivating] = useState(false);
  const { id, status, has_password, full_name: name } = account;

  const invite = () => write('POST', `/accounts/${id}/invitation`).then(setInvited, showError);
  const activate = () => write('PATCH', `/accounts/${id}`, { status: 'active' }).then(() => showToast(t('activated', { name })), showError);
  const wayIn = has_password
    ? { label: t(status === 'pending' ? 'approve' : 'activate'), onPress: activate, isRefused: activationRefusal(user, account) }
    : { label: t('invitation.again'), icon: Send, onPress: invite, isRefused: grantRefusal(user, account) };
  const { isRefused, ...letIn } = wayIn;

  return (
    <>
      {status !== 'active' &&
        (isRefused ? (
          <Caption centred>{t('cannotLetIn')}</Caption>
        ) : (
          <Button variant="filled" busy={busy} disabledReason={disabledReason} {...letIn} />
        ))}
      {status !== 'deactivated' && (
        <Button variant="danger" label={t('deactivate.action')} disabledReason={disabledReason} onPress={() => setDeactivating(true)} />
      )}
      {isDeactivating && <DeactivateSheet account={account} onClose={() => setDeactivating(false)} />}
      {invited && (
        <BottomSheet title={t('invitation.title')} onClose={() => setInvited(null)}>
          <InvitationLink account={invited} />
        </BottomSheet>
      )}
    </>
  );
}
