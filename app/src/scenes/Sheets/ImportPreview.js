import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Caption, confirm, Screen, ScrollBody, Segments } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { sentenceFor } from '../../locales/words';
import { BadRows } from './BadRows';
import { Columns } from './Columns';
import { Counts } from './Counts';
import { DateOrders, undecidedColumns } from './DateOrders';
import { ImportOptions } from './ImportOptions';
import { OwnersChoice } from './OwnersChoice';
import { SampleRows } from './SampleRows';
import { Spelling } from './Spelling';
import { useCommit } from './useCommit';
import { usePreview } from './usePreview';
import { Working } from './Working';

const PARTS = ['preview', 'columns'];

const namesPeople = (mapping) => mapping.some((field) => ['first_name', 'full_name'].includes(field));
const reachesPeople = (mapping) => mapping.some((field) => ['phone', 'email'].includes(field));

function Committing({ name, commit: { progress, isWaiting } }) {
  const { t } = useTranslation('sheets');
  return (
    <Screen title={t('title')} subtitle={name}>
      <Working
        title={t(isWaiting ? 'commit.waiting' : progress == null ? 'commit.starting' : 'commit.storing', { percent: Math.round(progress * 100) })}
        message={t(isWaiting ? 'commit.waitingHelp' : 'commit.help')}
        progress={isWaiting ? null : progress}
      />
    </Screen>
  );
}

/** Shows what a file would come to, takes the person's choices and commits it. `first` is the preview that its upload answered with. */
export function ImportPreview({ first, onImported, onClose }) {
  const { t } = useTranslation('sheets');
  const isAdmin = useSession().user.role === 'admin';
  const offlineReason = useOfflineReason();
  const { preview, choices, change, stale, error } = usePreview(first);
  const commit = useCommit(first.id, onImported);
  const [part, setPart] = useState('preview');
  const [confirmedPage, setConfirmedPage] = useState(null);

  usePreventRemove(!commit.running, async () => {
    const question = { title: t('leave.title'), message: t('leave.message'), confirmLabel: t('common:discard'), danger: true };
    if (Object.keys(choices).length === 0 || (await confirm(question))) onClose();
  });
  if (commit.running) return <Committing name={first.name} commit={commit} />;

  const { counts, mapping, letters } = preview;
  // An answer given while the file is being read again is about the words that were on show, not the new ones.
  const isSpeltRight = !letters || letters.code_page === confirmedPage;
  const count = counts.new + (preview.keep_duplicates ? counts.duplicate : 0);
  const lacksColumns = !namesPeople(mapping) || !reachesPeople(mapping);
  const failure = error ?? commit.error;
  const obstacle = [
    [isAdmin && !choices.owner_ids?.length, 'owners'],
    [!isSpeltRight, 'spelling'],
    [undecidedColumns(preview).length > 0, 'dates'],
    [count === 0, 'nothing'],
  ].find(([applies]) => applies)?.[1];
  const shared = { preview, choices, change };

  const footer = failure?.isGone ? (
    <Banner tone="danger" message={t('preview.expired')} action={{ label: t('preview.startAgain'), onPress: onClose }} />
  ) : (
    <>
      {failure && <Banner tone="danger" title={t(error ? 'preview.failed' : 'commit.failed')} message={sentenceFor(failure)} />}
      {error ? (
        <Button label={t('common:retry')} disabledReason={offlineReason} onPress={() => change({})} />
      ) : (
        <Button
          variant="filled"
          label={stale ? t('preview.updating') : t('commit.action', { count })}
          busy={stale}
          disabledReason={!stale && (offlineReason || (obstacle && t(`obstacles.${obstacle}`)))}
          onPress={() => commit.start(choices)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('preview.title')}
      subtitle={first.name}
      header={
        <Segments label={t('parts.label')} options={PARTS.map((value) => ({ value, label: t(`parts.${value}`) }))} value={part} onChange={setPart} />
      }
      footer={footer}>
      <ScrollBody key={part} gap={14}>
        {part === 'columns' ? (
          <Columns {...shared} />
        ) : (
          <>
            <Counts figures={{ new: counts.new, duplicate: counts.duplicate, invalid: counts.invalid }} flagged={counts.flagged} />
            {Boolean(preview.sheet) && <Caption>{t('preview.sheet', { name: preview.sheet })}</Caption>}
            {lacksColumns && (
              <Banner
                tone="warning"
                message={t('preview.lacksColumns')}
                action={{ label: t('preview.matchColumns'), onPress: () => setPart('columns') }}
              />
            )}
            {isAdmin && <OwnersChoice value={choices.owner_ids ?? []} onChange={(owner_ids) => change({ owner_ids })} />}
            {letters && <Spelling {...shared} isRight={isSpeltRight} onConfirm={setConfirmedPage} />}
            <DateOrders {...shared} />
            <ImportOptions {...shared} />
            {counts.invalid > 0 && <BadRows id={first.id} count={counts.invalid} problems={preview.problems} />}
            <SampleRows preview={preview} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
