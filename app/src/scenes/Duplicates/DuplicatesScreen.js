import { can, fullName } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Caption, PagedList, RecordFrame, Screen, Stack, Subline } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useResource } from '../../hooks/useResource';
import { useSession } from '../../hooks/useSession';
import { LeadRow } from '../Leads/LeadRow';
import { fieldText } from '../Leads/profile';

function Match({ match, file }) {
  const { t } = useTranslation('duplicates');
  const navigation = useNavigation();
  const { user } = useSession();
  if (!match.visible) return <Banner icon={Lock} tone="neutral" title={t('hidden', { owner: match.owner_name })} message={t('hiddenHelp')} />;
  const shared = match.matched.map((field) => t(`same.${field}`, { value: fieldText(field, match[field]) }));
  return (
    <Stack gap={8}>
      <Caption>{shared.join('\n')}</Caption>
      <LeadRow lead={match} onPress={() => navigation.push('Student', { id: match.id })} />
      {can(user, 'work_leads') && (
        <Button compact icon={Merge} label={t('compare')} onPress={() => navigation.navigate('Merge', { id: file.id, other_id: match.id })} />
      )}
    </Stack>
  );
}

/** The other leads with this one's phone or email. */
export function DuplicatesScreen({ route: { params } }) {
  const { t } = useTranslation('duplicates');
  const query = useLeadFile(params.id);
  const matches = useResource(`/leads/${params.id}/duplicates`);
  return (
    <RecordFrame query={query} title={t('title')}>
      {(file) => (
        <Screen title={t('title')} subtitle={fullName(file)}>
          <PagedList
            query={matches}
            items={matches.data ?? []}
            gap={20}
            keyExtractor={(match, index) => match.id ?? String(index)}
            header={matches.data?.length > 0 && <Subline tone="text">{t('help')}</Subline>}
            renderItem={(match) => <Match match={match} file={file} />}
            empty={{ icon: CircleCheck, title: t('none'), message: t('noneHelp') }}
          />
        </Screen>
      )}
    </RecordFrame>
  );
}
