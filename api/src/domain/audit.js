import { AuditEvent } from '../models/index.js';

/**
 * Call it in the transaction of the act. `org_id` is the organisation that the act concerns.
 * Details hold ids, counts and vocabulary, never names or other text, so that erasure has nothing to find here.
 */
export const audit = (actor, kind, { org_id = actor?.org_id, record_type, record_id, details } = {}) =>
  AuditEvent.create({ actor_id: actor?.id, kind, org_id, record_type, record_id, details }, { returning: false });

export const auditLead = (actor, kind, lead, details) =>
  audit(actor, kind, { org_id: lead.org_id, record_type: 'lead', record_id: lead.id, details });

export const auditAccount = (actor, kind, account, details) =>
  audit(actor, kind, { org_id: account.org_id, record_type: 'account', record_id: account.id, details });
