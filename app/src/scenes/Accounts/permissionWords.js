import { i18n } from '../../locales/index';

export const permissionName = (permission) => i18n.t(`permissions:${permission}.name`);

export const permissionNames = (permissions) => permissions.map(permissionName).join(', ') || i18n.t('accounts:none');

export const permissionSentence = (permission) => i18n.t(`permissions:${permission}.gives`);
