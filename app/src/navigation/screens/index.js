// One list of screens an area, in alphabetical order.
export { accessScreens } from './access';
export { adminScreens } from './admin';
export { applicationScreens } from './applications';
export { copilotScreens } from './copilot';
export { documentScreens } from './documents';
export { leadScreens } from './leads';
export { noteScreens } from './notes';
export { notificationScreens } from './notifications';
export { settingsScreens } from './settings';
export { sheetScreens } from './sheets';
export { taskScreens } from './tasks';
export { unsentScreens } from './unsent';
