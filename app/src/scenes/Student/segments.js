import { ApplicationsSegment } from '../Applications/ApplicationsSegment';
import { ConversationSegment } from '../Conversation/ConversationSegment';
import { DocumentsSegment } from '../Documents/DocumentsSegment';
import { NotesSegment } from '../Notes/NotesSegment';
import { TasksSegment } from '../Tasks/TasksSegment';
import { HistorySegment } from './HistorySegment';
import { ProfileSegment } from './ProfileSegment';

/** The parts of a student's file, in order. Each takes `{ file, canEdit }` and owns its scrolling list and add disc. */
export const SEGMENTS = {
  profile: ProfileSegment,
  applications: ApplicationsSegment,
  tasks: TasksSegment,
  notes: NotesSegment,
  documents: DocumentsSegment,
  conversation: ConversationSegment,
  history: HistorySegment,
};
