import { isEndedStage, LIMITS, nextStages, stageEventSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { ChoiceField, confirm, FormSheet, MultilineField, showToast } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { optionsFor, wordFor } from '../../locales/words';
import { chooseValue } from '../Editing/chooseValue';

const SHORT_NOTE = { minHeight: 76, maxHeight: 200 };

const stageWord = (stage) => wordFor('stage', stage);
const cancelled = () => Object.assign(new Error('Cancelled'), { code: 'cancelled' });

export function StageSheet({ application, user, onClose }) {
  const { t } = useTranslation('applications');
  const { create } = useWrite();

  /** Her note was written for the same readers, so it outlives the stage change that did not happen. */
  async function leaveAt(stage, note) {
    if (note.trim()) await create('/notes', { application_id: application.id, body: note });
    return t(note.trim() ? 'stage.staysWithNote' : 'stage.stays', { stage: stageWord(stage) });
  }

  async function move(from_stage, { to_stage, note }) {
    try {
      const event = await create(`/applications/${application.id}/stage-events`, { from_stage, to_stage, note });
      return t('stage.changed', { stage: stageWord(event.to_stage) });
    } catch (error) {
      const theirs = error.conflicts?.stage?.theirs;
      if (!theirs) throw error;
      if (theirs === to_stage) return leaveAt(theirs, note);
      const choice = await chooseValue({ label: t('fields.stage'), yours: stageWord(to_stage), theirs: stageWord(theirs) });
      if (!choice) throw cancelled();
      return choice === 'yours' ? move(theirs, { to_stage, note }) : leaveAt(theirs, note);
    }
  }

  async function submit(change) {
    const question = { title: t('stage.endTitle'), message: t(`stage.end.${change.to_stage}`), confirmLabel: t('stage.endConfirm'), danger: true };
    if (isEndedStage(change.to_stage) && !(await confirm(question))) throw cancelled();
    return move(application.stage, change);
  }

  const isInstitution = user.role === 'institution';
  return (
    <FormSheet
      title={t(isEndedStage(application.stage) ? 'stage.reopen' : 'stage.change')}
      schema={stageEventSchema}
      initialValues={{ to_stage: null, note: '' }}
      onSubmit={submit}
      onSaved={(message) => showToast(message)}
      onClose={onClose}>
      <ChoiceField
        name="to_stage"
        label={t('stage.from', { stage: stageWord(application.stage) })}
        options={optionsFor('stage', nextStages(application.stage, user))}
      />
      <MultilineField
        name="note"
        label={t('stage.note')}
        hint={t('willRead', { reader: isInstitution ? application.agency_name : application.institution_name })}
        limit={LIMITS.longText}
        style={SHORT_NOTE}
      />
    </FormSheet>
  );
}
