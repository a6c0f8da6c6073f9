import { i18n } from './index';

/** The word for a value of one of the rules' enums: wordFor('stage', 'visa_stage') is "Visa stage". */
export const wordFor = (group, value) => i18n.t(`vocabulary:${group}.${value}`);

/** Enum values as the options of a field, a filter or a row of segments. */
export const optionsFor = (group, values) => values.map((value) => ({ value, label: wordFor(group, value) }));

export const inDigits = (count) => count.toLocaleString(i18n.language);

/** The sentence to show for a failed request. Only the data layer's errors carry a code, and a message meant for people. */
export const sentenceFor = (error) => (error?.code && error.message) || i18n.t('unexpectedError');
