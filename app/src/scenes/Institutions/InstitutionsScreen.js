import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Heading, Subline } from '../../components';
import { useSearchedList } from '../../hooks/useSearchedList';
import { DirectoryScreen } from '../More/DirectoryScreen';

export function InstitutionsScreen({ navigation }) {
  const { t } = useTranslation('catalogue');
  const row = ({ id, name, city, country, org_name }) => (
    <Card onPress={() => navigation.navigate('InstitutionForm', { id })}>
      <Heading>{name}</Heading>
      {Boolean(city || country) && <Subline>{[city, country].filter(Boolean).join(', ')}</Subline>}
      {org_name ? <Chip icon={Link} tone="info" label={org_name} /> : <Chip label={t('institutions.unlinked')} />}
    </Card>
  );
  return (
    <DirectoryScreen
      title={t('institutions.title')}
      searchLabel={t('institutions.search')}
      list={useSearchedList('/institutions')}
      renderItem={row}
      add={{ label: t('institutions.add'), onPress: () => navigation.navigate('InstitutionForm') }}
      empty={{ icon: GraduationCap, title: t('institutions.empty'), message: t('institutions.emptyHelp') }}
    />
  );
}
