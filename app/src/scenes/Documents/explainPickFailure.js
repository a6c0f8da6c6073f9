import { ask, confirm, showToast } from '../../components';
import { i18n } from '../../locales/index';
import { canOpenSystemSettings, openSystemSettings, PermissionDeniedError } from '../../services/device/permissions';

const t = (key) => i18n.t(`documents:${key}`);

/** Says why a picker failed, and offers the system's settings where a permission is the cause. */
export async function explainPickFailure(error) {
  if (!(error instanceof PermissionDeniedError)) return showToast(t(error.code === 'camera_unavailable' ? 'pick.noCamera' : 'pick.failed'));
  const question = { title: t(`denied.${error.permission}.title`), message: t(`denied.${error.permission}.message`) };
  if (!canOpenSystemSettings) return ask({ ...question, choices: [] });
  if (await confirm({ ...question, confirmLabel: t('denied.openSettings') })) await openSystemSettings();
}
