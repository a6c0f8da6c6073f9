import { can } from '@admissions/rules';
import { useSession } from '../../hooks/useSession';
import { useWholeList } from '../../hooks/useWholeList';
import { wordFor } from '../../locales/words';

/** A picker's `options` and `query`, of one `type` of organisation or of all. Each option carries its `type`. Empty without `all_orgs`. */
export function useOrganisationChoices(onlyType) {
  const { user } = useSession();
  const query = useWholeList('/organisations', null, { enabled: can(user, 'read_organisations') });
  const options = query.items
    .filter(({ type }) => !onlyType || type === onlyType)
    .map(({ id, name, type }) => ({ value: id, label: name, description: onlyType ? undefined : wordFor('organisationType', type), type }));
  return { options, query };
}
