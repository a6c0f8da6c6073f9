import { LEAD_FIELDS } from '@admissions/rules';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sheet from 'lucide-react-native/icons/sheet';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { wordFor } from '../../locales/words';
import { fieldLabel, fieldText } from '../Leads/profile';

const lines = (...parts) => parts.filter(Boolean).join('\n');
const moved = (group, { from, to }) => ({ from: from && wordFor(group, from), to: wordFor(group, to) });

/** For each kind of event: its icon, and from its details the values for its title and the text under it. */
const KINDS = {
  created: () => ({ icon: UserPlus }),
  imported: () => ({ icon: Sheet }),
  removed: () => ({ icon: Trash }),
  restored: () => ({ icon: RotateCcw }),
  status: (details) => ({ icon: Flag, values: moved('status', details) }),
  owner: ({ from_name, to_name }) => ({ icon: ArrowRightLeft, values: { from: from_name, to: to_name } }),
  stage: (details) => ({
    icon: GraduationCap,
    values: { ...moved('stage', details), context: details.from ? undefined : 'first' },
    text: lines(details.institution_name, details.note),
  }),
  note: ({ body, application_id }) => ({ icon: StickyNote, values: { context: application_id ? 'shared' : undefined }, text: body }),
  upload: ({ name, kind }) => ({ icon: FileUp, values: { kind: wordFor('documentKind', kind) }, text: name }),
  conversation: ({ channel, direction, body }, t) => ({
    icon: MessageCircle,
    values: { kind: t(`conversation:kind.${channel}.${direction}`) },
    text: body,
  }),
  task_done: ({ title }) => ({ icon: CircleCheck, text: title }),
  merge: (details, t) => {
    const dropped = LEAD_FIELDS.filter((field) => field in details.not_picked).map(
      (field) => `${fieldLabel(field)}: ${fieldText(field, details.not_picked[field])}`
    );
    return {
      icon: Merge,
      values: { name: details.duplicate_name },
      text: lines(
        details.from !== details.to && t('history.status', moved('status', details)),
        dropped.length > 0 && t('history.notPicked'),
        ...dropped
      ),
    };
  },
};

export function describeEvent({ kind, details }, t) {
  // A phone's copy of the app can be older than the server.
  if (!KINDS[kind]) return { icon: Flag, title: t('history.other') };
  const { icon, values, text } = KINDS[kind](details, t);
  return { icon, title: t(`history.${kind}`, values), text };
}
