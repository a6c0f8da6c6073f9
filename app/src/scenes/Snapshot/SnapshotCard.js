import { builtInSnapshot, isOpenTask, snapshotFacts } from '@admissions/rules';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, Card, Label, SectionHeading, Stack, Subline } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { formatDateTime } from '../../locales/dates';
import { sentenceFor } from '../../locales/words';
import { deviceTimeZone } from '../../services/device/timeZone';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { NextAction } from './NextAction';

// The heading's line is as high as its button, so the card needs less room above it.
const RAISED = { marginTop: -6 };

/** A line such as "Last contact: …" gets its label in bold. */
function Summary({ text }) {
  return (
    <Stack gap={4}>
      {text.split(/\n+/).map((line, index) => {
        const [label = ''] = line.match(/^[^:.]{1,24}:/) ?? [];
        return (
          <Subline key={index} tone="text">
            <Label>{label}</Label>
            {line.slice(label.length)}
          </Subline>
        );
      })}
    </Stack>
  );
}

/** The saved snapshot or, until one is made, what the built-in rules make of the file on the device. Key it by the file's id. */
export function SnapshotCard({ file, canEdit }) {
  const { t } = useTranslation('snapshot');
  const { write, busy, error } = useWrite();
  const disabledReason = useChangeBlocker(file);
  const [answer, setAnswer] = useState(null);
  const [tapped, setTapped] = useState([]);

  const saved = answer && answer.generated_at > (file.snapshot?.generated_at ?? '') ? answer : file.snapshot;
  // An action that was just made a task keeps its place, so that another does not slide in under the thumb.
  const otherTasks = file.tasks.filter(({ title }) => !tapped.includes(title));
  const { summary, next_actions } = saved ?? builtInSnapshot(snapshotFacts(file, new Date()), otherTasks);

  // A failure is shown through `error`.
  const refresh = () => write('POST', `/leads/${file.id}/snapshot`, { tz: deviceTimeZone() }).then(setAnswer, () => {});

  return (
    <Card testID="snapshot">
      <Stack gap={8} style={RAISED}>
        <Stack gap={0}>
          <SectionHeading title={t('title')} action={canEdit && { label: t('refresh'), icon: RefreshCw, busy, disabledReason, onPress: refresh }} />
          <Caption>{saved ? t('madeAt', { time: formatDateTime(saved.generated_at) }) : t('current')}</Caption>
        </Stack>
        {error && <Banner tone="danger" message={error.isGone ? sentenceFor(error) : t('unavailable')} />}
        {saved?.file_changed && <Label tone="warning">{t('changed')}</Label>}
        <Summary text={summary} />
        <Stack gap={0}>
          <Label>{t('nextActions')}</Label>
          {next_actions.map((action) => (
            <NextAction
              key={action.title}
              action={action}
              leadId={file.id}
              canAdd={canEdit}
              isTask={isOpenTask(action.title, file.tasks)}
              onAdd={() => setTapped((titles) => [...titles, action.title])}
            />
          ))}
        </Stack>
        <Stack gap={2}>
          <Caption>{t('notice')}</Caption>
          <Caption>{t('disclaimer')}</Caption>
        </Stack>
      </Stack>
    </Card>
  );
}
