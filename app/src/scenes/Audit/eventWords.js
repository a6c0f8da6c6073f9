import { i18n } from '../../locales/index';
import { wordFor } from '../../locales/words';
import { permissionNames } from '../Accounts/permissionWords';
import { caseloadWords } from '../Handover/caseloadWords';

const t = (key, values) => i18n.t(`audit:${key}`, values);

export const kindWords = (kind) => t(`kinds.${kind}`);

const listed = (key, permissions) => permissions?.length > 0 && t(key, { names: permissionNames(permissions) });
const documentKind = ({ document_kind }) => document_kind && wordFor('documentKind', document_kind);
const link = ({ linked_to }) => linked_to !== undefined && t(linked_to ? 'linked' : 'unlinked');

/** Erasing a student empties the details of their events, so none can be counted on. */
const DETAILS = {
  sign_in_failed: ({ reason }) => t(`failures.${reason}`),
  account_issued: ({ role, permissions }) => [wordFor('role', role), listed('granted', permissions)],
  role_changed: ({ from_role, to_role }) => t('fromTo', { from: wordFor('role', from_role), to: wordFor('role', to_role) }),
  permissions_changed: ({ granted, revoked }) => [listed('granted', granted), listed('revoked', revoked)],
  leads_reassigned: ({ leads, tasks }, { to_name }) => to_name && t('movedTo', { what: caseloadWords(leads, tasks), name: to_name }),
  leads_imported: ({ leads }) => t('imported', { count: leads }),
  import_undone: ({ leads }) => t('removedAgain', { count: leads }),
  leads_exported: ({ leads, format }) => t('exported', { count: leads, format: format.toUpperCase() }),
  document_viewed: documentKind,
  document_deleted: documentKind,
  institution_created: ({ linked_to }) => linked_to && t('linked'),
  institution_changed: link,
};

export const detailLines = (event) => [DETAILS[event.kind]?.(event.details, event)].flat().filter(Boolean);

/** A student is not named for a reader who may not see them, or once erased. */
export const recordWords = ({ record_type, record_name }) => record_name ?? (['lead', 'application'].includes(record_type) ? t('aStudent') : null);

export const actorWords = ({ actor_name, kind }) => actor_name ?? (kind === 'sign_in_failed' ? null : t('theServer'));
