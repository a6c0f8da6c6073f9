import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, PagedList, Screen, showError } from '../../components';
import { useOnline } from '../../hooks/useOnline';
import { useUnsent } from '../../hooks/useUnsent';
import { UnsentCard } from './UnsentCard';
import { UnsentEditor } from './UnsentEditor';

export function UnsentScreen() {
  const { t } = useTranslation('unsent');
  const online = useOnline();
  const { items, retry, discard, countDependants, sendNow } = useUnsent();
  const [editing, setEditing] = useState(null);
  const refusedFirst = useMemo(() => [...items].sort((a, b) => Boolean(b.refusal) - Boolean(a.refusal)), [items]);

  async function askToDiscard(item) {
    const count = countDependants(item.id);
    const warnings = [t(item.attempted ? 'discard.mayHaveArrived' : 'discard.onlyCopy'), count > 0 && t('discard.dependants', { count })];
    const question = { title: t('discard.title'), message: warnings.filter(Boolean).join(' '), confirmLabel: t('common:discard'), danger: true };
    if (await confirm(question)) await discard(item.id).catch(showError);
  }

  const canSend = items.some(({ state }) => state === 'waiting');
  const notice = canSend && (
    <Banner message={t(online ? 'notice.sending' : 'notice.offline')} action={{ label: t('notice.sendNow'), onPress: sendNow }} />
  );

  return (
    <Screen title={t('title')} hideUnsent>
      <PagedList
        query={{ refresh: sendNow }}
        items={refusedFirst}
        header={notice}
        empty={{ icon: CloudCheck, title: t('empty.title'), message: t('empty.message') }}
        renderItem={(item) => (
          <UnsentCard
            item={item}
            onRetry={() => retry(item.id).catch(showError)}
            onEdit={() => setEditing(item)}
            onDiscard={() => askToDiscard(item)}
          />
        )}
      />
      {editing && <UnsentEditor item={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
