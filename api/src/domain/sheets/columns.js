import { matchKey } from '#rules';

// Read in order, on a header's folded words: the first pattern that fits decides. Null marks columns that are about someone or something else.
const PATTERNS = [
  ['guardian_phone', /\b(guardian|parent|father|mother)s?\b.*\b(phone|mobile|contact|number|whatsapp)\b/],
  ['guardian_name', /^(name of )?(guardian|parent|father|mother)s?( guardian)?( full)?( name)?$/],
  ['consent_on', /\bconsent (date|on|given on)\b|\bdate of consent\b/],
  ['consent', /^consent( to be contacted| given)?$/],
  [
    null,
    /\b(guardian|parent|father|mother|owner|counsell?or|agent|referr(er|ed)|emergency|ad|adset|campaign|form|company|user|status|opt|code)s?\b|^(?!e ?mail).*\bid$/,
  ],
  ['email', /\b(e ?mail|mail id|correo|courriel)\b/],
  ['second_phone', /\b(second|secondary|alternate|alternative|alt|other)\b.*\b(phone|mobile|number|no)\b|\b(phone|mobile) ?2$/],
  ['phone', /\b(phone|telephone|mobile|cell|whats ?app|tel|mob|ph|telefon[eo]?|contact (no|number))\b|^(contact|number|phonenumber)$/],
  ['first_name', /\b(first|given|fore) ?names?\b|^(first|fname|prenom|vorname)$/],
  ['last_name', /\b(last|family|sur) ?name\b|^(last|lname|nachname|apellidos?)$/],
  [
    'full_name',
    /\bfull ?name\b|^((what is )?your |students? |applicants? |candidates? |lead |contact )?name( of( the)? (student|applicant|candidate))?$|^student$/,
  ],
  ['date_of_birth', /\b(date of birth|birth ?date|birthday|dob|d o b)\b/],
  ['created_at', /\b(timestamp|created|(enquiry|inquiry|lead|submission) date|date (of enquiry|of inquiry|added)|submitted (at|on))\b|^date$/],
  ['nationality', /\b(nationality|citizenship)\b/],
  ['country_interest', /\bdestination\b|\bcountry\b.*\b(interest|interested|study|preference)\b|\b(preferred|study|interested|target) country\b/],
  ['level', /^(intended |study |course |degree |programme |program )?level( of study)?$/],
  ['intake', /\bintake\b/],
  ['source', /^(lead |enquiry |inquiry )?source$|\bhear about\b/],
  ['education', /\b(education|qualification)\b/],
  ['city', /^(?!.*\b(preferred|study|birth)\b).*\b(city|town)\b/],
  ['state', /\b(state|province|county)\b/],
  ['region', /\bregion\b|^zone$/],
];

function fieldOf(header) {
  // An address is data, however much of it looks like a header.
  const words = header.includes('@') ? '' : (matchKey(header.replace(/([a-z])([A-Z])/g, '$1 $2')) ?? '');
  return PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** The field of each column, or null. Exports often hold the number in either of two columns, so only the phone may have several. */
export const matchColumns = (headers) =>
  headers.map(fieldOf).map((field, index, all) => (field === 'phone' || all.indexOf(field) === index ? field : null));
