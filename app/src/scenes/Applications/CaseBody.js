import { can, isEndedStage } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, PagedList, Screen, SectionHeading, Strong, Subline } from '../../components';
import { useApplicationNotes } from '../../hooks/useApplication';
import { NoteCard } from '../Notes/NoteCard';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { Requirements } from './Requirements';
import { RequirementSheet } from './RequirementSheet';
import { StageProgress } from './StageProgress';
import { Timeline } from './Timeline';
import { useStageChange } from './useStageChange';

/** What the agency and the institution both see of a case. `course` goes over its stage, `children` under it, and other props to the Screen. */
export function CaseBody({ application, user, reader, course, onRefresh, children, ...frame }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const notes = useApplicationNotes(application.id);
  const disabledReason = useChangeBlocker();
  const stageChange = useStageChange();
  const [requirement, setRequirement] = useState(null);
  const stageButton = stageChange.buttonFor(application);
  const addNote = () => navigation.navigate('NoteForm', { application_id: application.id });

  const header = (
    <>
      <Card>
        {Boolean(course) && <Strong>{course}</Strong>}
        <StageProgress application={application} />
      </Card>
      {isEndedStage(application.stage) && !stageButton && <Banner tone="neutral" message={t('stage.ended')} />}
      {children}
      <Requirements
        requirements={application.requirements}
        canEdit={can(user, 'work_leads')}
        disabledReason={disabledReason}
        onEdit={setRequirement}
      />
      <SectionHeading title={t('timeline.title')} />
      <Timeline events={application.stage_events} />
      <SectionHeading
        title={t('notes.title')}
        action={can(user, 'work_cases') && { label: t('common:add'), 'aria-label': t('notes.add'), onPress: addNote }}
      />
      <Subline tone="quiet">{t(notes.items.length || notes.loading || notes.error ? 'notes.sharedWith' : 'notes.empty', { reader })}</Subline>
    </>
  );

  return (
    <Screen {...frame} footer={stageButton && <Button variant="filled" {...stageButton} />}>
      <PagedList
        query={{ ...notes, refresh: () => Promise.all([onRefresh(), notes.refresh()]) }}
        header={header}
        renderItem={(note) => <NoteCard note={note} />}
        {...(!notes.error && { ListEmptyComponent: null })}
      />
      {stageChange.sheet}
      {requirement && <RequirementSheet application={application} requirement={requirement} onClose={() => setRequirement(null)} />}
    </Screen>
  );
}
