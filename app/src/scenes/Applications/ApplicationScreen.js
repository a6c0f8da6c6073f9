import { useTranslation } from 'react-i18next';
import { RecordFrame } from '../../components';
import { useAccount } from '../../hooks/reading/useAccount';
import { useApplication } from '../../hooks/useApplication';
import { InstitutionCase } from '../Institution/InstitutionCase';
import { AgencyCase } from './AgencyCase';

/** One link serves both sides of a case. */
export function ApplicationScreen({ route: { params } }) {
  const { t } = useTranslation('applications');
  const { user } = useAccount();
  const query = useApplication(params.id);
  const Case = user.role === 'institution' ? InstitutionCase : AgencyCase;
  return (
    <RecordFrame query={query} title={t('one')}>
      {(application) => <Case key={application.id} application={application} user={user} onRefresh={query.refresh} />}
    </RecordFrame>
  );
}
