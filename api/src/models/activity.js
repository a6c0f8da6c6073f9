import { BOOLEAN, defineModel, ID, JSONB, NOW, TEXT, UUID, withDefault } from './define.js';

export const Notification = defineModel('notifications', {
  id: ID,
  user_id: UUID,
  kind: TEXT,
  title: TEXT,
  record_type: TEXT,
  record_id: UUID,
  lead_id: UUID,
  read: withDefault(BOOLEAN, false),
  created_at: NOW,
});

export const AuditEvent = defineModel('audit_events', {
  id: ID,
  org_id: UUID,
  actor_id: UUID,
  kind: TEXT,
  record_type: TEXT,
  record_id: UUID,
  details: withDefault(JSONB, {}),
  at: NOW,
});
