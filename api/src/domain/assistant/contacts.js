/** An email address, or a run of digits long enough to be part of a phone number. A date like 2027-03-01 is neither. */
export const CONTACT = /[^\s@]+@[^\s@]*[\p{L}\p{N}]|(?<![\p{Nd}-])(?!\d{4}-\d\d-\d\d)\+?\(?\p{Nd}(?:[ ().\p{Pd}]{0,2}\p{Nd}){4,}/gu;

export const withoutContacts = (text) => text.replace(CONTACT, '…');
