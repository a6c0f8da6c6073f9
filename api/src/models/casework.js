import { matchKey } from '#rules';
import { BOOLEAN, DATEONLY, defineModel, ID, INTEGER, NOW, TEXT, TIME, UUID, withDefault } from './define.js';

const intakeWithKey = {
  type: TEXT,
  set(intake) {
    this.setDataValue('intake', intake);
    this.setDataValue('intake_key', matchKey(intake));
  },
};

export const Application = defineModel('applications', {
  id: ID,
  lead_id: UUID,
  institution_id: UUID,
  programme: TEXT,
  intake: intakeWithKey,
  intake_key: TEXT,
  stage: TEXT,
  stage_changed_at: NOW,
  updated_at: NOW,
  created_at: NOW,
});

export const StageEvent = defineModel('stage_events', {
  id: ID,
  application_id: UUID,
  from_stage: TEXT,
  to_stage: TEXT,
  note: TEXT,
  by_user: UUID,
  at: NOW,
});

export const Requirement = defineModel('requirements', {
  id: ID,
  application_id: UUID,
  title: TEXT,
  due_on: DATEONLY,
  met: withDefault(BOOLEAN, false),
});

export const Task = defineModel('tasks', {
  id: ID,
  lead_id: UUID,
  assignee_id: UUID,
  title: TEXT,
  due_at: TIME,
  remind_at: TIME,
  reminded: withDefault(BOOLEAN, false),
  done: withDefault(BOOLEAN, false),
  done_at: TIME,
  done_by: UUID,
  created_at: NOW,
});

export const Note = defineModel('notes', {
  id: ID,
  lead_id: UUID,
  application_id: UUID,
  author_id: UUID,
  body: TEXT,
  created_at: NOW,
  edited_at: TIME,
});

export const ConversationEntry = defineModel('conversation_entries', {
  id: ID,
  lead_id: UUID,
  author_id: UUID,
  channel: TEXT,
  direction: TEXT,
  body: TEXT,
  at: NOW,
});

export const Document = defineModel('documents', {
  id: ID,
  lead_id: UUID,
  kind: TEXT,
  name: TEXT,
  file_path: TEXT,
  mime: TEXT,
  size_bytes: INTEGER,
  status: withDefault(TEXT, 'uploaded'),
  rejection_reason: TEXT,
  expires_on: DATEONLY,
  uploaded_by: UUID,
  created_at: NOW,
});
