import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showError, showToast, useActionMenu } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { confirmHaptic } from '../../services/device/haptics';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { EditSheet, RejectSheet } from './DocumentSheets';

/** What can be done to a document, from its row or from the viewer. `sheet` is to be rendered. */
export function useDocumentActions({ onDeleted } = {}) {
  const { t } = useTranslation('documents');
  const { write, busy } = useWrite();
  const showMenu = useActionMenu();
  const disabledReason = useChangeBlocker();
  const [opened, setOpened] = useState(null);

  // A verdict that a colleague has given meanwhile is not overwritten unseen.
  const review = ({ id, status }, verdict) => write('PATCH', `/documents/${id}`, { ...verdict, was: { status } });

  async function verify(document) {
    const { status, rejection_reason } = document;
    const verified = await review(document, { status: 'verified' });
    confirmHaptic();
    showToast(t('verify.done'), { onUndo: () => review(verified, { status, rejection_reason }).catch(showError) });
  }

  async function remove({ id, name }) {
    if (!(await confirm({ title: t('remove.title', { name }), message: t('remove.message'), confirmLabel: t('common:delete'), danger: true })))
      return;
    await write('DELETE', `/documents/${id}`);
    onDeleted?.();
    showToast(t('remove.done'));
  }

  const actionsFor = (document) => ({
    verify: document.status !== 'verified' && { label: t('verify.action'), disabledReason, onPress: () => verify(document).catch(showError) },
    reject: {
      label: t(document.status === 'rejected' ? 'reject.change' : 'reject.action'),
      disabledReason,
      onPress: () => setOpened({ Sheet: RejectSheet, document }),
    },
    edit: { label: t('editAction'), disabledReason, onPress: () => setOpened({ Sheet: EditSheet, document }) },
    remove: { label: t('common:delete'), danger: true, disabledReason, onPress: () => remove(document).catch(showError) },
  });

  return {
    busy,
    actionsFor,
    openMenu: (document) => showMenu({ title: document.name, actions: Object.values(actionsFor(document)) }),
    sheet: opened && <opened.Sheet document={opened.document} review={review} onClose={() => setOpened(null)} />,
  };
}
