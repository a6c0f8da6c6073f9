import { formatPhone, LEVELS, LIMITS, localDate, normalisePhone } from '@admissions/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  DateField,
  EmailField,
  Fill,
  Inline,
  MultilineField,
  PhoneField,
  SectionHeading,
  Stack,
  SuggestField,
  SwitchField,
  TextField,
  useFormField,
  useRoom,
} from '../../components';
import { useLeadSuggestions } from '../../hooks/useLeadList';
import { optionsFor } from '../../locales/words';
import { fieldLabel } from './profile';

const named = (name) => ({ name, label: fieldLabel(name) });
const NAME = { autoCapitalize: 'words', autoCorrect: false };
const FOLDED_FIELDS = ['date_of_birth', 'nationality', 'second_phone', 'guardian_name', 'guardian_phone', 'education', 'consent'];

/** Shows how a number typed without its country code will be saved. */
function LeadPhoneField({ name, country, hint, ...rest }) {
  const { t } = useTranslation('leads');
  const { value } = useFormField(name);
  const phone = !value.trim().startsWith('+') && normalisePhone(value, country);
  return <PhoneField {...named(name)} hint={phone ? t('form.savedAs', { phone: formatPhone(phone) }) : hint} {...rest} />;
}

function FullerProfile({ country }) {
  const { t } = useTranslation('leads');
  const consent = useFormField('consent');
  const consentDate = useFormField('consent_on');
  return (
    <>
      <SectionHeading title={t('groups.personal')} />
      <DateField {...named('date_of_birth')} clearable />
      <TextField {...named('nationality')} autoCapitalize="words" />
      <LeadPhoneField name="second_phone" country={country} />
      <TextField {...named('guardian_name')} {...NAME} />
      <LeadPhoneField name="guardian_phone" country={country} />
      <MultilineField {...named('education')} limit={LIMITS.longText} />
      <SwitchField {...named('consent')} onChange={(isGiven) => consentDate.setValue(isGiven ? localDate(new Date()) : '')} />
      {consent.value && <DateField {...named('consent_on')} />}
    </>
  );
}

/** What a walk-in needs comes first, and the return key leads through it. `children` go between the phone and the email, where the keyboard cannot hide them. */
export function LeadFields({ values, country, isNew, children }) {
  const { t } = useTranslation('leads');
  const inUse = useLeadSuggestions();
  const [isUnfolded, setUnfolded] = useState(!isNew || FOLDED_FIELDS.some((name) => values[name]));
  const [lastName, phone, email] = [useRef(null), useRef(null), useRef(null)];
  const leadsTo = (next) => ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => next.current.focus() });
  const [Names, Name] = useRoom().isCramped ? [Stack, Stack] : [Inline, Fill];
  const suggested = (name) => <SuggestField {...named(name)} suggestions={inUse[name]} />;

  return (
    <>
      <Names top gap={12}>
        <Name>
          <TextField {...named('first_name')} {...NAME} autoFocus={isNew} {...leadsTo(lastName)} />
        </Name>
        <Name>
          <TextField {...named('last_name')} {...NAME} ref={lastName} {...leadsTo(phone)} />
        </Name>
      </Names>
      <LeadPhoneField name="phone" country={country} hint={isNew ? t('form.needs') : undefined} ref={phone} {...leadsTo(email)} />
      {children}
      <EmailField {...named('email')} ref={email} />
      <SectionHeading title={t('groups.plan')} />
      {suggested('country_interest')}
      <ChoiceField {...named('level')} options={optionsFor('level', LEVELS)} clearable />
      {suggested('intake')}
      <SectionHeading title={t('groups.origin')} />
      {suggested('source')}
      {suggested('city')}
      {suggested('state')}
      {suggested('region')}
      {isUnfolded ? <FullerProfile country={country} /> : <Button icon={ChevronDown} label={t('form.more')} onPress={() => setUnfolded(true)} />}
    </>
  );
}
