import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useLeadList } from '../../hooks/useLeadList';

/** Tells a counsellor with no leads where to begin, as four empty sections would only say that all is well. */
export function FirstLead() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { items, loading, error } = useLeadList();
  if (loading || error || items.length > 0) return null;
  const action = { label: t('firstLead.action'), onPress: () => navigation.navigate('LeadForm') };
  return <Banner icon={Users} title={t('firstLead.title')} message={t('firstLead.message')} action={action} />;
}
