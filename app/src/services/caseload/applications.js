import { leadMatches, matchKey, STAGES } from '@admissions/rules';

const latestFirst = (one, other) => Date.parse(other.updated_at) - Date.parse(one.updated_at) || other.id.localeCompare(one.id);

/** Filters saved applications as the server would. `leads` are the saved rows, which the search looks in. */
export function findApplications({ applications, leads }, { q, stage, intake, institution_id }) {
  const matchesStudent = leadMatches({ q });
  return applications
    .filter(({ lead_id }) => leads.has(lead_id) && matchesStudent(leads.get(lead_id)))
    .filter((each) => (!stage || each.stage === stage) && (!institution_id || each.institution_id === institution_id))
    .filter((each) => !intake || matchKey(each.intake) === matchKey(intake))
    .sort(latestFirst);
}

/** Each group is described by its first application. */
function countBy(applications, keyOf, describe) {
  const groups = new Map();
  for (const application of applications) {
    const key = keyOf(application);
    if (!groups.has(key)) groups.set(key, { ...describe(application), count: 0 });
    groups.get(key).count += 1;
  }
  return [...groups.values()];
}

/** The counts of `GET /applications/counts`. */
export function countApplications(applications) {
  const intakes = countBy(
    applications,
    ({ intake }) => matchKey(intake),
    ({ intake }) => ({ intake })
  );
  const institutions = countBy(
    applications,
    ({ institution_id }) => institution_id,
    (each) => ({ id: each.institution_id, name: each.institution_name })
  );
  return {
    by_stage: Object.fromEntries(STAGES.map((stage) => [stage, applications.filter((each) => each.stage === stage).length])),
    by_intake: intakes.sort((one, other) => other.count - one.count),
    by_institution: institutions.sort((one, other) => one.name.localeCompare(other.name)),
  };
}
