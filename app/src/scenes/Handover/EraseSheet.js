import { fullName } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Body, confirm, showToast } from '../../components';
import { useRecentActions } from '../../hooks/useRecentItems';
import { useWrite } from '../../hooks/useWrite';
import { DecisionSheet } from './DecisionSheet';

export function EraseSheet({ lead, onClose, onErased }) {
  const { t } = useTranslation('handover');
  const { write } = useWrite();
  const { drop } = useRecentActions();
  const title = t('erase.title', { name: fullName(lead) });

  async function erase() {
    const isSure = await confirm({ title, confirmLabel: t('erase.confirm'), danger: true, typedWord: t('erase.word') });
    if (!isSure) throw Object.assign(new Error('The erasure was not confirmed'), { code: 'cancelled' });
    await write('POST', `/leads/${lead.id}/erase`);
  }

  function finish() {
    drop('lead', lead.id);
    onErased?.();
    showToast(t('erase.done'));
  }

  return (
    <DecisionSheet danger title={title} submitLabel={t('erase.action')} initialValues={{}} onSubmit={erase} onSaved={finish} onClose={onClose}>
      <Body>{t('erase.help')}</Body>
      <Banner tone="warning" message={t('erase.warning')} />
    </DecisionSheet>
  );
}

export function EraseFileSheet({ file, onClose }) {
  const navigation = useNavigation();
  return <EraseSheet lead={file} onClose={onClose} onErased={() => navigation.isFocused() && navigation.goBack()} />;
}
