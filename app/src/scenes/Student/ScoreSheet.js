import { MAX_SCORE, PRIORITY_SCORE, SCORE_SIGNALS, scoreLead } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Body, Caption, Fill, Inline, Label, ProgressBar, Stack } from '../../components';

/** Which signals made the score, and what each could still add. */
export function ScoreSheet({ file, onClose }) {
  const { t } = useTranslation('student');
  const { signals } = scoreLead(file, new Date());
  return (
    <BottomSheet title={t('score.title', { score: file.engagement_score })} onClose={onClose} gap={16}>
      {signals.map(({ signal, points, most }) => {
        const name = t(`score.signals.${signal}.name`);
        return (
          <Stack key={signal} gap={4} testID={`signal-${signal}`}>
            <Inline top>
              <Fill>
                <Body>{name}</Body>
              </Fill>
              <Label tone={points ? 'primary' : 'quiet'}>{t('score.points', { points, most })}</Label>
            </Inline>
            <ProgressBar value={points / most} label={name} />
            <Caption>{t(`score.signals.${signal}.rule`, SCORE_SIGNALS[signal])}</Caption>
          </Stack>
        );
      })}
      <Caption>{t('score.footnote', { most: MAX_SCORE, priority: PRIORITY_SCORE })}</Caption>
    </BottomSheet>
  );
}
