import { fullName } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components';
import { useLeadList } from '../../hooks/useLeadList';

/** Links a task to a student, searching the saved caseload when offline. */
export function StudentField({ currentName }) {
  const { t } = useTranslation('tasks');
  const [q, setQ] = useState('');
  const leads = useLeadList({ q });
  return (
    <SelectField
      clearable
      name="lead_id"
      label={t('student')}
      placeholder={t('noStudent')}
      valueLabel={currentName}
      options={leads.items.map((lead) => ({ value: lead.id, label: fullName(lead), description: lead.phone ?? lead.email }))}
      query={leads}
      onSearch={setQ}
      empty={{ message: t('noStudents') }}
    />
  );
}
