import { holds } from './permissions.js';
import { ENDED_STAGES, LEAD_STATUSES, STAGE_PATH, STAGES } from './vocabulary.js';

/** The statuses that a lead may move to: forward, or to lost, and from lost only to contacted. */
export const nextStatuses = (status) => (status === 'lost' ? ['contacted'] : LEAD_STATUSES.slice(LEAD_STATUSES.indexOf(status) + 1));

/** Why a status move is refused, or null when it is allowed. */
export function statusRefusal(from, to, applicationCount) {
  if (!nextStatuses(from).includes(to)) {
    return from === 'lost' ? 'A lost lead can only go back to contacted.' : `A status only moves forward, and this lead is already ${from}.`;
  }
  return to === 'converted' && applicationCount === 0 ? 'Add an application before converting this lead.' : null;
}

/** A merge keeps whichever status got furthest. Lost is the least far. */
export function furthestStatus(one, other) {
  const progress = (status) => (status === 'lost' ? -1 : LEAD_STATUSES.indexOf(status));
  return progress(other) > progress(one) ? other : one;
}

export const isEndedStage = (stage) => ENDED_STAGES.includes(stage);

/** The stages that this account may move an application to. Only an admin reopens an ended case. */
export const nextStages = (stage, user) => (isEndedStage(stage) && !holds(user, 'manage_leads') ? [] : STAGES.filter((other) => other !== stage));

/** How far along its path a case is, from 0 to 1, or null once it has ended. */
export const stageProgress = (stage) => (isEndedStage(stage) ? null : STAGE_PATH.indexOf(stage) / (STAGE_PATH.length - 1));

/** Only a draft that never left the agency can be deleted. */
export const wasNeverSubmitted = (stageEvents) => stageEvents.every((event) => event.to_stage === 'draft');
