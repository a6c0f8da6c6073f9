import { fullName, isPriority } from '@admissions/rules';
import Flame from 'lucide-react-native/icons/flame';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Heading, Inline, StatusChip, Subline } from '../../components';
import { useFileAtHand } from '../../hooks/useLeadFile';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';
import { PendingMark } from '../Unsent/PendingMark';

/** "Canada · Master · September 2027", as far as it is known. */
const studyPlan = ({ country_interest, level, intake }) => [country_interest, level && wordFor('level', level), intake].filter(Boolean).join(' · ');

const TAGS = { marginTop: 2 };

/** Other props go to the Card. */
export function LeadRow({ lead, ...rest }) {
  const { t } = useTranslation('leads');
  const { user } = useSession();
  useFileAtHand(lead.id);
  const plan = studyPlan(lead);
  return (
    <Card testID="lead-row" {...rest}>
      <Heading numberOfLines={3}>{fullName(lead)}</Heading>
      <Subline numberOfLines={2} tone={plan ? 'primary' : 'quiet'}>
        {plan || t('row.noDestination')}
      </Subline>
      <Inline wrap gap={6} style={TAGS}>
        <StatusChip status={lead.status} />
        <Chip label={t('row.score', { score: lead.engagement_score })} {...(isPriority(lead) && { icon: Flame, tone: 'warning' })} />
        {lead.owner_id !== user.id && Boolean(lead.owner_name) && <Chip icon={UserRound} numberOfLines={1} label={lead.owner_name} />}
        <PendingMark record={lead} />
      </Inline>
    </Card>
  );
}
