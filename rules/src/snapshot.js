import dayjs from 'dayjs';
import { attentionReasons, passportExpiry } from './attention.js';
import { documentChecklist } from './checklist.js';
import { isEndedStage } from './moves.js';
import { matchKey } from './text.js';
import { localDate, shiftDate } from './time.js';
import { LIMITS, OPEN_STAGES, STAGE_PATH } from './vocabulary.js';

export const MOST_NEXT_ACTIONS = 3;
const MOST_NAMED_APPLICATIONS = 3;
const QUIET_DAYS = 7;

const DOCUMENTS = { passport: 'passport', transcript: 'transcript', test_score: 'test score', sop: 'statement of purpose', reference: 'reference' };
const STAGE_WORDS = { offer_conditional: 'conditional offer', offer_unconditional: 'unconditional offer', visa_stage: 'visa stage' };
const STAGE_STEPS = {
  draft: 'Finish and submit the application to',
  submitted: 'Ask for an update from',
  offer_conditional: 'Go through the offer conditions from',
  offer_unconditional: 'Ask for a decision on the offer from',
  accepted: 'Prepare the visa papers for',
  visa_stage: 'Check on the visa application for',
};

export const stageInWords = (stage) => STAGE_WORDS[stage] ?? stage;
export const dateInWords = (date) => dayjs(date).format('D MMM YYYY');

const progress = ({ stage }) => (isEndedStage(stage) ? -1 : STAGE_PATH.indexOf(stage));

/** All that a snapshot is made from, with dates as they fall in `zone`. It holds no name, contact detail, note or message. */
export function snapshotFacts(file, now, zone) {
  const today = localDate(now, zone);
  const [contact] = file.conversation;
  const passportExpiresOn = passportExpiry(file.documents);
  return {
    today,
    status: file.status,
    level: file.level,
    applications: [...file.applications]
      .sort((a, b) => progress(b) - progress(a))
      .map((application) => ({
        institution: application.institution_name,
        stage: application.stage,
        attention: attentionReasons(application, passportExpiresOn, now, today),
      })),
    missing_documents: documentChecklist(file.level, file.documents, today)
      .filter(({ missing }) => missing)
      .map(({ kind, state }) => ({ kind, state })),
    last_contact: contact ? { channel: contact.channel, direction: contact.direction, on: localDate(contact.at, zone) } : null,
  };
}

const documentInWords = ({ kind, state }) => (state === 'absent' ? DOCUMENTS[kind] : `${DOCUMENTS[kind]} (${state})`);

function stageSentence({ status, applications }) {
  if (applications.length === 0) return `Stage: ${status} lead, no application yet.`;
  const named = applications.slice(0, MOST_NAMED_APPLICATIONS).map(({ institution, stage }) => `${stageInWords(stage)} at ${institution}`);
  const more = applications.length - named.length;
  return `Stage: ${[...(status === 'lost' ? ['lost lead'] : []), ...named, ...(more ? [`${more} more`] : [])].join('; ')}.`;
}

const contactInWords = ({ channel, direction, on }) =>
  `${channel === 'meeting' ? '' : direction === 'in' ? 'incoming ' : 'outgoing '}${channel} on ${dateInWords(on)}`;

const summaryOf = (facts) =>
  [
    stageSentence(facts),
    `Missing documents: ${facts.missing_documents.map(documentInWords).join(', ') || 'none'}.`,
    `Last contact: ${facts.last_contact ? contactInWords(facts.last_contact) : 'none logged'}.`,
  ].join('\n');

function deadlineSteps({ institution, attention }) {
  return attention.flatMap(({ reason, title, date }) => {
    if (reason === 'requirement') return { title: `${title} (${institution}, due ${dateInWords(date)})`, due_on: date };
    return reason === 'passport' ? { title: `Ask about renewing the passport (expiry ${dateInWords(date)})`, due_on: null } : [];
  });
}

function contactStep({ last_contact, today }) {
  if (!last_contact) return 'Make first contact';
  if (last_contact.direction === 'in' && ['message', 'email'].includes(last_contact.channel)) return `Reply to the last ${last_contact.channel}`;
  return last_contact.on <= shiftDate(today, -QUIET_DAYS, 'day') && 'Get back in touch';
}

/** Every step that the file calls for, the most pressing first. */
function stepsFor(facts) {
  const { status, applications, missing_documents } = facts;
  const undated = (...titles) => titles.filter(Boolean).map((title) => ({ title, due_on: null }));
  const open = applications.filter(({ stage }) => OPEN_STAGES.includes(stage));
  if (status === 'lost') return undated('Ask whether their plans have changed');
  if (applications.some(({ stage }) => stage === 'enrolled')) return undated('Ask how they are settling in');
  const deadlines = open.flatMap(deadlineSteps).sort((a, b) => (a.due_on ?? 'z').localeCompare(b.due_on ?? 'z'));
  return [
    ...deadlines,
    ...undated(
      contactStep(facts),
      !facts.level && 'Ask which level they want to study',
      missing_documents.length > 0 && `Ask for: ${missing_documents.map(({ kind }) => DOCUMENTS[kind]).join(', ')}`,
      ...open.map(({ stage, institution }) => `${STAGE_STEPS[stage]} ${institution}`),
      open.length === 0 && (['new', 'contacted'].includes(status) ? 'Go through their goals and budget' : 'Shortlist institutions to apply to')
    ),
  ];
}

export const isOpenTask = (title, tasks) => tasks.some((task) => !task.done && matchKey(task.title) === matchKey(title));

/** The first few steps that are not open tasks already. When all of them are, what is left is to review those. */
export function nextActions(steps, tasks) {
  const fitted = steps.map((step) => ({
    ...step,
    title: step.title
      .slice(0, LIMITS.shortText)
      .replace(/\p{Cs}$/u, '')
      .trim(),
  }));
  const fresh = fitted.filter(({ title }, index) => !isOpenTask(title, [...tasks, ...fitted.slice(0, index)]));
  return fresh.length ? fresh.slice(0, MOST_NEXT_ACTIONS) : [{ title: 'Review the open tasks and plan the next step', due_on: null }];
}

/** The built-in engine: rules over the record. It states facts and steps, and never an outcome. */
export const builtInSnapshot = (facts, tasks) => ({ summary: summaryOf(facts), next_actions: nextActions(stepsFor(facts), tasks) });
