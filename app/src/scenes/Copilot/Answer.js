import { formatPhone, fullName, LIMITS } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Body, Button, Card, Chip, Heading, Inline, MenuRow, Stack } from '../../components';
import { useListOpeners } from '../Dashboard/useListOpeners';
import { filterInWords } from '../Leads/filterInWords';
import { LeadRow } from '../Leads/LeadRow';

const tellingDetails = ({ city, phone, email, owner_name }) => [city, phone ? formatPhone(phone) : email, owner_name].filter(Boolean).join(' · ');

function OpenList({ filter }) {
  const { t } = useTranslation('copilot');
  const open = useListOpeners();
  return <Button compact label={t('openList')} onPress={open.leads(filter)} />;
}

function ListAnswer({ answer: { filter, names, count, more } }) {
  const { t } = useTranslation('copilot');
  const inWords = (key) => (key === 'q' ? t('conditions.q', { value: filter.q }) : filterInWords(key, names[key] ?? filter[key]));
  const conditions = Object.keys(filter).map(inWords);
  return (
    <Card>
      <Stack gap={10}>
        <Heading>{t(more ? 'moreLeads' : 'leads', { count })}</Heading>
        <Inline wrap gap={6}>
          {(conditions.length > 0 ? conditions : [t('conditions.none')]).map((label) => (
            <Chip key={label} tone="primary" label={label} />
          ))}
        </Inline>
        <OpenList filter={filter} />
      </Stack>
    </Card>
  );
}

export function Answer({ answer, onAsk, disabledReason }) {
  const { t } = useTranslation('copilot');
  const navigation = useNavigation();
  const { type, card, explanation, lead_id, choices = [], choice_for, filter, not_understood } = answer;
  const openStudent = (id) => navigation.navigate('Student', { id });
  const choose = (lead) =>
    choice_for === 'explanation'
      ? { disabledReason, onPress: () => onAsk(fullName(lead).slice(0, LIMITS.shortText), lead.id) }
      : { onPress: () => openStudent(lead.id) };
  const quoted = not_understood.map((words) => t('quoted', { words })).join(', ');

  return (
    <>
      {Boolean(quoted) && <Banner tone="warning" message={t(answer.declined ? 'notUnderstood' : 'leftOut', { quoted })} />}
      {type === 'filter' && <ListAnswer answer={answer} />}
      {type === 'card' && <LeadRow lead={card} onPress={() => openStudent(card.id)} />}
      {type === 'explanation' && (
        <Card>
          <Stack gap={10}>
            {explanation.split('\n').map((paragraph) => (
              <Body key={paragraph}>{paragraph}</Body>
            ))}
            {Boolean(lead_id) && <Button compact label={t('openStudent')} onPress={() => openStudent(lead_id)} />}
            {filter && <OpenList filter={filter} />}
          </Stack>
        </Card>
      )}
      {choices.map((lead) => (
        <MenuRow key={lead.id} label={fullName(lead)} description={tellingDetails(lead)} {...choose(lead)} />
      ))}
    </>
  );
}
