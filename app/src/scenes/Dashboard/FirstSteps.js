import { can } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Fill, Icon, Inline, ProgressBar, SectionHeading, Stack, Strong, Subline } from '../../components';
import { useSession } from '../../hooks/useSession';

/** In order, named as in the dashboard's `setup`. A step with a `permission` is for those who hold it, and the others are for the counsellor to take. */
const STEPS = [
  { name: 'agency', permission: 'manage_orgs', screen: 'OrganisationForm' },
  { name: 'institution', permission: 'manage_institutions', screen: 'InstitutionForm' },
  { name: 'invitation', permission: 'manage_accounts', screen: 'AccountForm' },
  { name: 'counsellor' },
  { name: 'lead' },
];

export function FirstSteps({ setup }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { user } = useSession();
  const steps = STEPS.filter(({ permission }) => !permission || can(user, permission));
  const done = steps.filter(({ name }) => setup[name]).length;
  const progress = t('setup.progress', { done, total: steps.length });
  return (
    <Stack gap={10}>
      <SectionHeading title={t('setup.title')} />
      <Subline tone="quiet">{t('setup.help')}</Subline>
      <ProgressBar value={done / steps.length} label={progress} />
      <Caption>{progress}</Caption>
      {steps.map(({ name, screen }) => (
        <Card key={name} onPress={screen && (() => navigation.navigate(screen))}>
          <Inline gap={12}>
            <Icon icon={setup[name] ? CircleCheck : Circle} tone={setup[name] ? 'primary' : 'quiet'} size={26} />
            <Fill gap={2}>
              <Strong tone={screen && !setup[name] ? 'primary' : 'text'}>{t(`setup.${name}.title`)}</Strong>
              <Caption>{t(setup[name] ? 'common:done' : `setup.${name}.help`)}</Caption>
            </Fill>
            {Boolean(screen) && <Icon icon={ChevronRight} tone="quiet" size={18} />}
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}
