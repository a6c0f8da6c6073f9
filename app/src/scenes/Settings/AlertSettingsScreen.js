import { can } from '@admissions/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Divider, Screen, ScrollBody, showError, SwitchRow } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { wordFor } from '../../locales/words';

/** The kinds of notification that can reach this account. */
function kindsFor(user) {
  if (user.role === 'institution') return ['new_case', 'stage_change', 'shared_note'];
  if (user.role === 'counsellor') return ['reminder', 'assignment', 'stage_change', 'shared_note'];
  return [can(user, 'work_leads') && 'reminder', can(user, 'read_support') && 'support_request'].filter(Boolean);
}

export function AlertSettingsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const { write } = useWrite();
  const offlineReason = useOfflineReason();
  const [unsaved, setUnsaved] = useState(null);
  const lastSave = useRef(Promise.resolve());
  const { push_enabled, muted_kinds } = { ...user, ...unsaved };

  // A switch moves at once. Saves go one after another, so that the last tap wins.
  function change(changes) {
    const wanted = { ...unsaved, ...changes };
    setUnsaved(wanted);
    lastSave.current = lastSave.current
      .then(() => write('PATCH', '/me', wanted, { refresh: false }))
      .catch(showError)
      .then(() => setUnsaved((latest) => (latest === wanted ? null : latest)));
  }

  return (
    <Screen title={t('alerts.title')}>
      <ScrollBody>
        <SwitchRow
          label={t('alerts.all')}
          description={t('alerts.allHelp')}
          value={push_enabled}
          disabledReason={offlineReason}
          onChange={(on) => change({ push_enabled: on })}
        />
        <Divider />
        {kindsFor(user).map((kind) => (
          <SwitchRow
            key={kind}
            label={wordFor('notificationKind', kind)}
            value={push_enabled && !muted_kinds.includes(kind)}
            disabledReason={offlineReason || (!push_enabled && t('alerts.allOff'))}
            onChange={(on) => change({ muted_kinds: on ? muted_kinds.filter((muted) => muted !== kind) : [...muted_kinds, kind] })}
          />
        ))}
        <Caption>{t(user.role === 'counsellor' ? 'alerts.reachCounsellor' : 'alerts.reach')}</Caption>
      </ScrollBody>
    </Screen>
  );
}
