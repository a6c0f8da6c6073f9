import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ChoiceChip, Fill, Inline } from '../../components';
import { CounsellorSelect } from '../Handover/CounsellorPicker';

/** Narrows the team's tasks to one counsellor. An organisation comes only from a dashboard's figure, and can be taken off. */
export function TeamFilter({ assignee, org_id, onChange }) {
  const { t } = useTranslation('tasks');
  return (
    <Bar>
      <Fill>
        <CounsellorSelect
          clearable
          label={t('assignee')}
          placeholder={t('filter.everyone')}
          valueLabel={t('filter.chosen')}
          org_id={org_id}
          value={assignee ?? null}
          onChange={(id) => onChange({ assignee: id ?? undefined })}
        />
      </Fill>
      {Boolean(org_id) && <ChoiceChip icon={X} label={t('filter.organisation')} onPress={() => onChange({ org_id: undefined })} />}
    </Bar>
  );
}

const Bar = styled(Inline)`
  padding: ${({ theme }) => theme.gutter}px ${({ theme }) => theme.gutter}px 0px;
`;
