import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip, Inline, SelectSheet } from '../../components';
import { useCounsellorChoices } from '../Handover/CounsellorPicker';
import { Question } from './Question';

/** The counsellors who share an admin's import. The first one settles the organisation. */
export function OwnersChoice({ value, onChange }) {
  const { t } = useTranslation('sheets');
  const [isAdding, setAdding] = useState(false);
  const { options, ...listing } = useCounsellorChoices({ active: true });
  const chosen = options.filter((option) => value.includes(option.value));
  const ids = chosen.map((option) => option.value);
  const others = options.filter((option) => !chosen.includes(option) && chosen.every((one) => one.counsellor.org_id === option.counsellor.org_id));

  return (
    <Question title={t('owners.title')} help={t('owners.help')} isOpen={ids.length === 0}>
      <Inline wrap>
        {chosen.map(({ value: id, label }) => (
          <ChoiceChip
            key={id}
            icon={X}
            label={label}
            aria-label={t('owners.remove', { name: label })}
            onPress={() => onChange(ids.filter((other) => other !== id))}
          />
        ))}
        {(others.length > 0 || ids.length === 0) && <ChoiceChip icon={UserRoundPlus} label={t('owners.add')} onPress={() => setAdding(true)} />}
      </Inline>
      {isAdding && (
        <SelectSheet
          {...listing}
          title={t('owners.add')}
          options={others}
          onSelect={(id) => onChange([...ids, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </Question>
  );
}
