import { formatPhone } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { ReadValues } from '../../components';
import { wordFor } from '../../locales/words';
import { CaseBody } from '../Applications/CaseBody';

const FIELDS = ['programme', 'intake', 'level', 'student_email', 'student_phone', 'agency_name', 'counsellor_name'];
const FULL_WIDTH = ['programme', 'student_email'];

export function InstitutionCase({ application, user, onRefresh }) {
  const { t } = useTranslation('institution');
  const { level, student_phone } = application;
  const values = { ...application, level: level && wordFor('level', level), student_phone: student_phone && formatPhone(student_phone) };
  return (
    <CaseBody
      {...{ application, user, onRefresh }}
      reader={application.agency_name}
      title={application.student_name}
      subtitle={application.institution_name}>
      <ReadValues values={FIELDS.map((name) => ({ label: t(`fields.${name}`), value: values[name], isWide: FULL_WIDTH.includes(name) }))} />
    </CaseBody>
  );
}
