import { Chip, Inline } from '../../components';
import { wordFor } from '../../locales/words';

const STATUS_TONES = { active: 'success', pending: 'warning', deactivated: 'neutral', deletion_requested: 'danger' };

export function AccountTags({ account: { role, status } }) {
  return (
    <Inline wrap gap={6}>
      <Chip label={wordFor('role', role)} tone={role === 'admin' ? 'info' : 'primary'} />
      <Chip label={wordFor('accountStatus', status)} tone={STATUS_TONES[status]} />
    </Inline>
  );
}
