import { fullName, furthestStatus, LEAD_FIELDS, mayDeleteLead, millis } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  confirm,
  EmptyState,
  ReadValues,
  RecordFrame,
  Screen,
  ScrollBody,
  SectionHeading,
  showError,
  showToast,
  Stack,
  StatusChip,
  Strong,
  Subline,
} from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useRecentActions } from '../../hooks/useRecentItems';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { formatDate } from '../../locales/dates';
import { wordFor } from '../../locales/words';
import { fieldLabel, fieldText, isWideField } from '../Leads/profile';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { PairChoice } from './PairChoice';

function FileSummary({ file }) {
  const { t } = useTranslation('duplicates');
  const counts = { applications: file.applications.length, documents: file.documents.length, ...file.counts };
  const held = Object.entries(counts).flatMap(([part, count]) => (count ? t(`merge.holds.${part}`, { count }) : []));
  return (
    <>
      <Strong>{fullName(file)}</Strong>
      <StatusChip status={file.status} />
      <Subline>{file.owner_name}</Subline>
      <Caption>{[t('merge.added', { date: formatDate(file.created_at) }), ...held].join('\n')}</Caption>
    </>
  );
}

function MergeForm({ files }) {
  const { t } = useTranslation('duplicates');
  const navigation = useNavigation();
  const { user } = useSession();
  const { write, busy } = useWrite();
  const { drop } = useRecentActions();
  const otherThan = (file) => files.find(({ id }) => id !== file.id);
  const whyNotKept = (file) => !mayDeleteLead(user, otherThan(file)) && t('merge.notYours', { owner: otherThan(file).owner_name });
  // The older file is offered first, since its date is that of the first enquiry.
  const oldestFirst = [...files].sort((a, b) => millis(a.created_at) - millis(b.created_at));
  const [keptId, setKeptId] = useState((oldestFirst.find((file) => !whyNotKept(file)) ?? files[0]).id);
  const [picks, setPicks] = useState({});
  const kept = files.find(({ id }) => id === keptId) ?? files[0];
  const duplicate = otherThan(kept);
  const disabledReason = useChangeBlocker(kept) || whyNotKept(kept);

  const differing = LEAD_FIELDS.filter((field) => kept[field] !== duplicate[field]);
  const disputed = differing.filter((field) => files.every((file) => file[field] != null));
  const onlyInOne = differing.filter((field) => !disputed.includes(field));

  async function merge() {
    if (!(await confirm({ title: t('merge.sure'), message: t('merge.sureHelp'), confirmLabel: t('merge.confirm') }))) return;
    const take = disputed.filter((field) => picks[field] === duplicate.id);
    await write('POST', `/leads/${kept.id}/merge`, { duplicate_id: duplicate.id, take }).then(({ id }) => {
      drop('lead', duplicate.id);
      navigation.popTo('Student', { id });
      showToast(t('merge.done'));
    }, showError);
  }

  const status = wordFor('status', furthestStatus(kept.status, duplicate.status));
  return (
    <Screen
      title={t('merge.title')}
      footer={<Button variant="filled" label={t('merge.submit')} busy={busy} disabledReason={disabledReason} onPress={merge} />}>
      <ScrollBody gap={16}>
        <PairChoice
          label={t('merge.kept')}
          hint={t('merge.keptHelp', { owner: kept.owner_name, status })}
          files={files}
          value={kept.id}
          onChange={setKeptId}
          disabledReasonOf={whyNotKept}>
          {(file) => <FileSummary file={file} />}
        </PairChoice>
        <Stack gap={0}>
          <SectionHeading title={t('merge.disputed')} />
          <Caption>{t(disputed.length > 0 ? 'merge.disputedHelp' : 'merge.noneDisputed')}</Caption>
        </Stack>
        {disputed.map((field) => (
          <PairChoice
            key={field}
            label={fieldLabel(field)}
            files={files}
            value={picks[field] ?? kept.id}
            onChange={(id) => setPicks({ ...picks, [field]: id })}>
            {(file) => <Subline tone="text">{fieldText(field, file[field])}</Subline>}
          </PairChoice>
        ))}
        {onlyInOne.length > 0 && (
          <Stack gap={6}>
            <SectionHeading title={t('merge.onlyInOne')} />
            <ReadValues
              values={onlyInOne.map((field) => ({
                label: fieldLabel(field),
                value: fieldText(field, kept[field] ?? duplicate[field]),
                isWide: isWideField(field),
              }))}
            />
          </Stack>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function MergeScreen({ route: { params } }) {
  const { t } = useTranslation('duplicates');
  const [first, second] = [useLeadFile(params.id), useLeadFile(params.other_id)];
  const title = t('merge.title');
  // Both ids open the survivor once the two are merged, here or by someone else.
  const merged = (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState icon={CircleCheck} title={t('merge.done')} />
      </ScrollBody>
    </Screen>
  );
  return (
    <RecordFrame query={first} title={title}>
      {(one) => (
        <RecordFrame query={second} title={title}>
          {(other) => (one.id === other.id ? merged : <MergeForm files={[one, other]} />)}
        </RecordFrame>
      )}
    </RecordFrame>
  );
}
