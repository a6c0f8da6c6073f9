import { formatPhone, fullName } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, useFormField } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useLeadList } from '../../hooks/useLeadList';

/** Links a task to a student, searching the saved caseload when offline. `known` is the task being edited. */
export function StudentField({ known }) {
  const { t } = useTranslation('tasks');
  const [q, setQ] = useState('');
  const leads = useLeadList({ q });
  // A resumed draft may name a student who is not among the first results.
  const { value } = useFormField('lead_id');
  const { data: chosen } = useLeadFile(value === known?.lead_id ? null : value);
  return (
    <SelectField
      clearable
      name="lead_id"
      label={t('student')}
      placeholder={t('noStudent')}
      valueLabel={chosen ? fullName(chosen) : known?.lead_name}
      options={leads.items.map((lead) => ({ value: lead.id, label: fullName(lead), description: lead.phone ? formatPhone(lead.phone) : lead.email }))}
      query={leads}
      onSearch={setQ}
      empty={{ message: t('noStudents') }}
    />
  );
}
