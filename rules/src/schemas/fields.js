import isByteLength from 'validator/lib/isByteLength.js';
import isEmail from 'validator/lib/isEmail.js';
import { z } from 'zod';
import { normalisePhone, PHONE_COUNTRIES, phoneExample } from '../phone.js';
import { withoutInvisibleMarks } from '../text.js';
import { millis } from '../time.js';
import { LIMITS } from '../vocabulary.js';

// PostgreSQL cannot store NUL, and would turn half a surrogate pair into another character.
const UNSTORABLE = /[\0\p{Cs}]/u;
const [EARLIEST, LATEST] = ['1900-01-01', '2200-01-01'];
const PASSWORD = { characters: 10, bytes: 72 };

const isBlank = (value) => typeof value === 'string' && !withoutInvisibleMarks(value).trim();
const whenMissing = (missing, wrong) => ({ error: ({ input }) => (input == null || input === '' ? missing : wrong) });

const storableText = (missing) =>
  z.string(whenMissing(missing, 'This must be text.')).refine((value) => !UNSTORABLE.test(value), 'This contains a character that cannot be saved.');

const boundedText = (missing, most) =>
  storableText(missing)
    .trim()
    .max(most, `Use at most ${most.toLocaleString('en')} characters.`)
    .refine((value) => !isBlank(value), missing);

export const shortText = (missing = 'Fill this in.') => boundedText(missing, LIMITS.shortText).overwrite((value) => value.replace(/\s+/g, ' '));

export const longText = (missing = 'Write something first.') => boundedText(missing, LIMITS.longText);

/** A field that may be left out or cleared. A form's empty text clears it. */
export const optional = (field) => z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).optional();

/** What any field can have held, as an edit reports it. */
export function earlierValue() {
  const text = storableText().max(LIMITS.longText, 'This is too long to be an earlier value.');
  return z.union([text, z.array(text), z.number(), z.boolean(), z.null()], 'Send the value that this field had.');
}

export const choice = (values, missing = 'Choose one.') => z.enum(values, whenMissing(missing, `Choose one of: ${values.join(', ')}.`));

export const flag = () => z.boolean('This must be true or false.');

export const recordId = (missing = 'Choose one.') => z.guid(whenMissing(missing, 'This is not a valid id.')).toLowerCase();

export const emailAddress = (missing = 'Enter an email address.') =>
  boundedText(missing, LIMITS.shortText)
    .overwrite((value) => withoutInvisibleMarks(value).trim().toLowerCase())
    .pipe(z.string().refine((value) => isEmail(value), 'Enter an email address like name@example.com.'));

export const phoneNumber = (country) =>
  boundedText('Enter a phone number.', LIMITS.shortText).transform((typed, context) => {
    const phone = normalisePhone(typed, country);
    if (!phone) context.issues.push({ code: 'custom', input: typed, message: `Enter the whole number, like ${phoneExample(country)}.` });
    return phone ?? typed;
  });

const BAD_COUNTRY = 'Give the country as two letters, like IN or GB.';

export const phoneCountry = () => z.string(BAD_COUNTRY).trim().toUpperCase().pipe(z.enum(PHONE_COUNTRIES, BAD_COUNTRY));

export const calendarDate = (missing = 'Choose a date.') =>
  z.iso
    .date(whenMissing(missing, 'Enter a date like 2027-03-01.'))
    .refine((date) => date >= EARLIEST && date < LATEST, 'Enter a date between 1900 and 2199.');

// ISO 8601 lets the seconds, and an offset's colon or minutes, be left out. In a query string a bare plus arrives as a space.
const SHORTENED_TIME = /^(.{10}T\d\d:\d\d)(:[\d.]+)?(?:Z|([+ -]\d\d)(?::?(\d\d))?)$/;

const timeInFull = (time) =>
  time.replace(
    SHORTENED_TIME,
    (_all, start, seconds = ':00', hours = '+00', minutes = '00') => `${start}${seconds}${hours.replace(' ', '+')}:${minutes}`
  );

const BAD_TIME = 'Enter a time like 2027-03-01T09:00:00Z.';

/** Takes ISO 8601 with an offset, and gives the same instant in UTC. */
export const instant = (missing = 'Choose a date and time.') =>
  z
    .string(whenMissing(missing, BAD_TIME))
    .overwrite(timeInFull)
    .check(z.iso.datetime({ offset: true, ...whenMissing(missing, BAD_TIME) }))
    .refine((time) => millis(time) >= millis(EARLIEST) && millis(time) < millis(LATEST), 'Enter a time between 1900 and 2199.')
    .transform((time) => new Date(time).toISOString());

export const typedPassword = (missing = 'Enter your password.') =>
  storableText(missing).min(1, missing).max(LIMITS.shortText, `Use at most ${LIMITS.shortText} characters.`);

/** bcrypt reads only the first 72 bytes, so a longer password is refused rather than cut. */
export const newPassword = () =>
  storableText('Choose a password.')
    .min(PASSWORD.characters, `Use at least ${PASSWORD.characters} characters.`)
    .refine(
      (value) => !UNSTORABLE.test(value) && isByteLength(value, { max: PASSWORD.bytes }),
      `This is too long. Use at most ${PASSWORD.bytes} plain characters.`
    );

/** The first problem of each field, keyed by the field's name. */
export function issuesByField(issues) {
  const named = issues.flatMap(({ path, keys, message }) =>
    (keys ?? [null]).map((key) => [[...path, ...(key ? [key] : [])].join('.') || 'body', message])
  );
  return Object.fromEntries(named.reverse());
}

export const fieldErrors = (schema, values) => issuesByField(schema.safeParse(values).error?.issues ?? []);
