import { STAGE_PATH, stageProgress } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Caption, Inline, ProgressBar, Stack, StageChip } from '../../components';
import { formatAgo } from '../../locales/dates';

/** The stage in words and as a bar. An ended case has no bar. */
export function StageProgress({ application: { stage, stage_changed_at } }) {
  const { t } = useTranslation('applications');
  const progress = stageProgress(stage);
  const step = t('step', { step: STAGE_PATH.indexOf(stage) + 1, steps: STAGE_PATH.length });
  return (
    <Stack gap={8} style={SPACED}>
      <Inline spread wrap>
        <StageChip stage={stage} />
        <Caption style={SHRINK}>{[progress !== null && step, formatAgo(stage_changed_at)].filter(Boolean).join(' · ')}</Caption>
      </Inline>
      {progress !== null && <ProgressBar value={Math.max(progress, 0.03)} label={step} />}
    </Stack>
  );
}

const SHRINK = { flexShrink: 1 };
const SPACED = { paddingVertical: 4 };
