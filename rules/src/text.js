const DIGIT = /\p{Nd}/u;
const PLAIN_ASCII = /^[\w @.,+-]*$/;
const LETTERS_WITHOUT_DECOMPOSITION = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ς: 'σ' };

/** Unicode keeps every script's digits in runs from zero to nine. */
function digitValue(digit) {
  let distance = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - distance - 1))) distance += 1;
  return distance % 10;
}

export const asciiDigits = (text) => text.replace(/(?![0-9])\p{Nd}/gu, digitValue);

export const withoutInvisibleMarks = (text) => text.replace(/\p{Cf}/gu, '');

/** Lower case without accents or apostrophes. Vowel signs, which spell a word in Indic scripts, stay. */
export function fold(text) {
  // Most text has nothing else to take off, and an import folds half a million values.
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return asciiDigits(withoutInvisibleMarks(text.replace(/['’‘ʼ`´]/g, '')).normalize('NFKD'))
    .toLowerCase()
    .replace(/(?=\p{M})\p{Diacritic}/gu, '')
    .replace(/[ßæœøłđðþıħς]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter])
    .normalize('NFC');
}

export const foldedWords = (text) => fold(text ?? '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

// Folding can spell one character out as many, and an index holds no key past 2,700 bytes.
const AS_MUCH_AS_FITS = /^.{0,500}/su;

/** What two spellings of one place, source or intake have in common. Null for a blank value. */
export const matchKey = (text) => foldedWords(text).join(' ').match(AS_MUCH_AS_FITS)[0] || text?.trim() || null;

export const fullName = ({ first_name, last_name }) => (last_name ? `${first_name} ${last_name}` : first_name);
