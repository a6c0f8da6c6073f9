import { foldedWords } from '#rules';
import { CONTACT } from './contacts.js';

const WORD = new RegExp(`(?<contact>${CONTACT.source})|(?<unequal>!=|<>|≠)|[\\p{L}\\p{M}\\p{N}\\p{Cf}]+(?:['’][\\p{L}]+)*`, 'gu');
const POSSESSIVE = /['’]s$/i;

/** The words of a question. `key` is folded like a stored key. */
export function wordsOf(question) {
  const keyOf = (text) => foldedWords(text).join('');
  return [...question.matchAll(WORD)]
    .map(({ 0: text, index, groups }) => ({
      text,
      from: index,
      to: index + text.length,
      key: groups.unequal ? 'not' : keyOf(text),
      isContact: Boolean(groups.contact),
    }))
    .filter(({ key }) => key);
}

export const keyOfWords = (words) => words.map(({ key }) => key).join(' ');

export const isCapitalised = (word) => /^\p{Lu}/u.test(word.text);

export const isPossessive = (word) => POSSESSIVE.test(word.text);

/** These words as they were typed. */
export const typedText = (question, words) => question.slice(words[0].from, words.at(-1).to);

export const withoutPossessive = (text) => text.replace(POSSESSIVE, '');

const MOST_WORDS_IN_A_NAME = 6;

/** Every run of words that starts at `start`, the longest first. */
export function runsFrom(words, start) {
  const longest = Math.min(MOST_WORDS_IN_A_NAME, words.length - start);
  return Array.from({ length: longest }, (_, shorter) => words.slice(start, start + longest - shorter));
}

/** The stored keys that a run of words may stand for: itself, then "Referral" for "referrals" and "North" for "northern". */
export function spellingsOf(run) {
  const key = keyOfWords(run);
  return [
    ...new Set([
      key,
      key.replace(/(?<=\p{L}{2})s$/u, ''),
      key.replace(/(?<=north|south|east|west)ern\b/, ''),
      key.replace(/^referred$/, 'referral'),
      key.replaceAll(' ', ''),
    ]),
  ];
}
