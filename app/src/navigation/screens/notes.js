import { EntryFormScreen } from '../../scenes/Conversation/EntryFormScreen';
import { NoteFormScreen } from '../../scenes/Notes/NoteFormScreen';

export const noteScreens = [
  { name: 'NoteForm', component: NoteFormScreen, path: 'note-form', allow: 'work_cases' },
  { name: 'EntryForm', component: EntryFormScreen, path: 'entry-form', allow: 'work_leads' },
];
