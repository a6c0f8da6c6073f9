import { SettingsScreen } from '../../scenes/Settings/SettingsScreen';

export const settingsScreens = [{ name: 'Settings', component: SettingsScreen, path: 'settings', allow: 'signed_in' }];
