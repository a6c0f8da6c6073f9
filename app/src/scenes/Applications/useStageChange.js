import { can, isEndedStage, nextStages } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { StageSheet } from './StageSheet';

/** `buttonFor(application)` gives a Button's props, or null where this account cannot move it. `sheet` is to be rendered. */
export function useStageChange() {
  const { t } = useTranslation('applications');
  const { user } = useSession();
  const disabledReason = useChangeBlocker();
  // The application as she saw it when she tapped, so that a change made meanwhile is a conflict and not overwritten.
  const [seen, setSeen] = useState(null);

  function buttonFor(application) {
    if (!user || !can(user, 'work_cases') || nextStages(application.stage, user).length === 0) return null;
    return {
      label: t(isEndedStage(application.stage) ? 'stage.reopen' : 'stage.change'),
      disabledReason,
      onPress: () => setSeen(application),
    };
  }

  return { buttonFor, sheet: seen && user && <StageSheet application={seen} user={user} onClose={() => setSeen(null)} /> };
}
