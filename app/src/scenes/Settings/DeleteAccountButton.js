import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm, showToast } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { sentenceFor } from '../../locales/words';
import { useUnsentGuard } from '../Unsent/useUnsentGuard';

export function DeleteAccountButton() {
  const { t } = useTranslation('settings');
  const { deleteAccount } = useSession();
  const mayGoOn = useUnsentGuard();
  const disabledReason = useOfflineReason();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  async function remove() {
    const question = { title: t('deletion.question'), message: t('deletion.effects'), confirmLabel: t('deletion.confirm') };
    if (!(await mayGoOn('deleteAccount')) || !(await confirm({ ...question, danger: true, typedWord: 'DELETE' }))) return;
    setBusy(true);
    setFailure(null);
    try {
      await deleteAccount();
      showToast(t('deletion.done'));
    } catch (error) {
      setBusy(false);
      setFailure(error);
    }
  }

  return (
    <>
      {failure && <Banner tone="danger" title={t('deletion.failed')} message={sentenceFor(failure)} />}
      <Button variant="danger" label={t('deletion.title')} busy={busy} disabledReason={disabledReason} onPress={remove} />
    </>
  );
}
