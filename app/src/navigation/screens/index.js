// One list of screens an area, in alphabetical order.
export { accessScreens } from './access';
export { adminScreens } from './admin';
export { leadScreens } from './leads';
export { settingsScreens } from './settings';
export { unsentScreens } from './unsent';
