import { fullName, reassignmentSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Body } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { showMoved } from './caseloadWords';
import { CounsellorField, useCounsellorChoices } from './CounsellorPicker';
import { DecisionSheet } from './DecisionSheet';

function useReassignment(onDone) {
  const { write } = useWrite();
  return {
    schema: reassignmentSchema,
    onSubmit: (input) => write('POST', '/leads/reassign', input),
    onSaved(moved) {
      showMoved(moved);
      onDone?.();
    },
  };
}

const shared = (leads, field) => (leads.every((lead) => lead[field] === leads[0][field]) ? leads[0]?.[field] : undefined);

export function ReassignLeadsSheet({ leads, onClose, onDone }) {
  const { t } = useTranslation('handover');
  const org_id = shared(leads, 'org_id');
  return (
    <DecisionSheet
      title={leads.length === 1 ? t('reassign.one', { name: fullName(leads[0]) }) : t('reassign.many', { count: leads.length })}
      submitLabel={t('reassign.action')}
      disabledReason={!org_id && t('reassign.mixed')}
      initialValues={{ lead_ids: leads.map(({ id }) => id), owner_id: null }}
      onClose={onClose}
      {...useReassignment(onDone)}>
      {Boolean(org_id) && (
        <CounsellorField active name="owner_id" label={t('newOwner')} hint={t('reassign.help')} org_id={org_id} except={shared(leads, 'owner_id')} />
      )}
    </DecisionSheet>
  );
}

export const ReassignFileSheet = ({ file, onClose }) => <ReassignLeadsSheet leads={[file]} onClose={onClose} />;

/** Moves all that one counsellor has. `from` is an account, or else the sheet asks, starting from the list's `filters`. */
export function CaseloadSheet({ from, filters, onClose }) {
  const { t } = useTranslation('handover');
  const { options } = useCounsellorChoices();
  const organisationOf = (id) => (from ?? options.find(({ value }) => value === id)?.counsellor)?.org_id;
  return (
    <DecisionSheet
      title={t('whole.title')}
      submitLabel={t('whole.action')}
      initialValues={{ from_owner_id: from?.id ?? filters.owner ?? null, owner_id: null }}
      validate={({ from_owner_id }) => (from_owner_id ? {} : { from_owner_id: t('whole.chooseFrom') })}
      onClose={onClose}
      {...useReassignment()}>
      {({ values, setValue }) => (
        <>
          <Body>{from ? t('whole.helpFor', { name: from.full_name }) : t('whole.help')}</Body>
          {!from && <CounsellorField name="from_owner_id" label={t('whole.from')} onChange={() => setValue('owner_id', null)} />}
          <CounsellorField active name="owner_id" label={t('newOwner')} org_id={organisationOf(values.from_owner_id)} except={values.from_owner_id} />
        </>
      )}
    </DecisionSheet>
  );
}
