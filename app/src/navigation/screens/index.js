// One list of screens an area, in alphabetical order.
export { accessScreens } from './access';
export { adminScreens } from './admin';
export { settingsScreens } from './settings';
export { unsentScreens } from './unsent';
