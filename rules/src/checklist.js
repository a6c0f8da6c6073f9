const ACADEMIC = ['passport', 'transcript', 'test_score', 'sop'];
const REQUIRED_BY_LEVEL = { foundation: ACADEMIC, bachelor: ACADEMIC, master: [...ACADEMIC, 'reference'], doctorate: [...ACADEMIC, 'reference'] };

/** A document is good through its expiry date. `today` is YYYY-MM-DD. */
export const isExpired = (document, today) => Boolean(document.expires_on) && document.expires_on < today;

const STATES_BEST_FIRST = ['verified', 'uploaded', 'expired', 'rejected'];
const stateOf = (document, today) => (document.status !== 'rejected' && isExpired(document, today) ? 'expired' : document.status);

/** One item for each document that the level needs, in the state of its best copy. */
export function documentChecklist(level, documents, today) {
  return (REQUIRED_BY_LEVEL[level] ?? ['passport']).map((kind) => {
    const states = documents.filter((document) => document.kind === kind).map((document) => stateOf(document, today));
    const state = STATES_BEST_FIRST.find((candidate) => states.includes(candidate)) ?? 'absent';
    return { kind, state, missing: state !== 'verified' && state !== 'uploaded' };
  });
}
