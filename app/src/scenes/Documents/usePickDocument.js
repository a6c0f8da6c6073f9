import { DOCUMENT_TYPES } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { ask, confirm, showToast, useActionMenu } from '../../components';
import { canOpenSystemSettings, openSystemSettings, PermissionDeniedError } from '../../services/device/permissions';
import { pickFile, pickPhoto, takePhoto } from '../../services/device/pickers';

const SOURCES = { camera: takePhoto, library: pickPhoto, files: () => pickFile({ types: DOCUMENT_TYPES }) };

/** Returns `pick(title, onPicked)`: it asks where the document is, opens that picker, and explains a refusal. */
export function usePickDocument() {
  const { t } = useTranslation('documents');
  const openMenu = useActionMenu();

  async function explain(error) {
    if (!(error instanceof PermissionDeniedError)) return showToast(t(error.code === 'camera_unavailable' ? 'pick.noCamera' : 'pick.failed'));
    const question = { title: t(`denied.${error.permission}.title`), message: t(`denied.${error.permission}.message`) };
    if (!canOpenSystemSettings) return ask({ ...question, choices: [] });
    if (await confirm({ ...question, confirmLabel: t('denied.openSettings') })) await openSystemSettings();
  }

  return (title, onPicked) =>
    openMenu({
      title,
      actions: Object.entries(SOURCES).map(([source, pick]) => ({
        label: t(`pick.${source}`),
        onPress: () => pick().then((picked) => picked && onPicked(picked), explain),
      })),
    });
}
