import { BOOLEAN, defineModel, ID, NOW, TEXT, TEXTS, TIME, UUID, withDefault } from './define.js';

const TOKEN_HASH = { type: TEXT, primaryKey: true };

export const Organisation = defineModel('organisations', { id: ID, name: TEXT, type: TEXT, default_country: TEXT, created_at: NOW });

export const Institution = defineModel('institutions', { id: ID, org_id: UUID, name: TEXT, country: TEXT, city: TEXT });

export const User = defineModel('users', {
  id: ID,
  org_id: UUID,
  role: TEXT,
  permissions: TEXTS,
  status: TEXT,
  full_name: TEXT,
  email: TEXT,
  password_hash: TEXT,
  push_enabled: withDefault(BOOLEAN, true),
  muted_kinds: TEXTS,
  deletion_requested_at: TIME,
  created_at: NOW,
});

export const Session = defineModel('sessions', { token_hash: TOKEN_HASH, user_id: UUID, last_used_at: NOW });

export const AccountLink = defineModel('account_links', { token_hash: TOKEN_HASH, user_id: UUID, purpose: TEXT, issued_by: UUID, expires_at: TIME });
