import { z } from 'zod';
import { CHANNELS, DIRECTIONS, STAGES } from '../vocabulary.js';
import { calendarDate, choice, flag, instant, longText, optional, recordId, shortText } from './fields.js';

export const taskSchema = z.object({
  title: shortText('Say what needs doing.'),
  due_at: instant('Choose when it is due.'),
  remind_at: optional(instant()),
  lead_id: optional(recordId()),
});

export const noteSchema = z.object({ body: longText('Write the note first.') });

export const conversationEntrySchema = z.object({
  channel: choice(CHANNELS),
  direction: choice(DIRECTIONS),
  body: longText('Write what was said.'),
  at: optional(instant()),
});

export const applicationSchema = z.object({
  institution_id: recordId('Choose an institution.'),
  programme: optional(shortText()),
  intake: optional(shortText()),
  stage: optional(choice(STAGES)),
});

export const stageEventSchema = z.object({
  to_stage: choice(STAGES, 'Choose a stage.'),
  from_stage: optional(choice(STAGES)),
  note: optional(longText()),
});

export const requirementSchema = z.object({
  title: shortText('Say what is required.'),
  due_on: optional(calendarDate()),
  met: flag().optional(),
});
