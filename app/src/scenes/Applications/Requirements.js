import { localDate } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Caption, Card, Checkbox, Chip, Inline, SectionHeading, showError, showToast, Subline } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { formatDate } from '../../locales/dates';
import { confirmHaptic } from '../../services/device/haptics';

const SHRINK = { flexShrink: 1 };

function RequirementRow({ requirement, canEdit, disabledReason, onEdit }) {
  const { t } = useTranslation('applications');
  const { write } = useWrite();
  const { id, title, due_on } = requirement;
  // The tick shows at once, and gives way to the record when that has caught up.
  const [ticked, setTicked] = useState(null);
  if (ticked === requirement.met) setTicked(null);
  const met = ticked ?? requirement.met;
  const isLate = !met && due_on < localDate(new Date());

  async function tick(value) {
    setTicked(value);
    if (value) confirmHaptic();
    await write('PATCH', `/requirements/${id}`, { met: value }).catch((error) => {
      setTicked(null);
      showError(error);
    });
  }

  return (
    <Card
      testID="requirement"
      leading={canEdit && <Checkbox hideLabel label={title} value={met} disabledReason={disabledReason} onChange={tick} />}
      onPress={canEdit && (disabledReason ? () => showToast(disabledReason) : onEdit)}>
      <Body tone={met ? 'quiet' : 'text'}>{title}</Body>
      {Boolean(due_on || !canEdit) && (
        <Inline wrap>
          {!canEdit && <Chip label={t(met ? 'requirements.met' : 'requirements.notMet')} tone={met ? 'success' : 'neutral'} />}
          {Boolean(due_on) && (
            <Caption style={SHRINK} tone={isLate ? 'danger' : 'quiet'}>
              {t(isLate ? 'requirements.wasDue' : 'requirements.due', { date: formatDate(due_on) })}
            </Caption>
          )}
        </Inline>
      )}
    </Card>
  );
}

/** `onEdit` gets the requirement, or an empty object for a new one. */
export function Requirements({ requirements, canEdit, disabledReason, onEdit }) {
  const { t } = useTranslation('applications');
  const met = requirements.filter((requirement) => requirement.met).length;
  return (
    <>
      <SectionHeading
        title={t('requirements.title')}
        count={requirements.length > 0 && t('requirements.count', { met, all: requirements.length })}
        tone={met === requirements.length ? 'success' : 'neutral'}
        action={canEdit && { label: t('common:add'), 'aria-label': t('requirements.add'), disabledReason, onPress: () => onEdit({}) }}
      />
      {requirements.length === 0 && <Subline tone="quiet">{t(canEdit ? 'requirements.emptyHelp' : 'requirements.empty')}</Subline>}
      {requirements.map((requirement) => (
        <RequirementRow key={requirement.id} {...{ requirement, canEdit, disabledReason }} onEdit={() => onEdit(requirement)} />
      ))}
    </>
  );
}
