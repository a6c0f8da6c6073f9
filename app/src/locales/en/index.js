// One namespace a file, in alphabetical order.
export { default as access } from './access.json';
export { default as common } from './common.json';
export { default as more } from './more.json';
export { default as reminders } from './reminders.json';
export { default as settings } from './settings.json';
export { default as unsent } from './unsent.json';
export { default as vocabulary } from './vocabulary.json';
