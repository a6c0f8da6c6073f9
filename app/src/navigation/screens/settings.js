import { AlertSettingsScreen } from '../../scenes/Settings/AlertSettingsScreen';
import { ChangePasswordScreen } from '../../scenes/Settings/ChangePasswordScreen';
import { ProfileScreen } from '../../scenes/Settings/ProfileScreen';
import { SettingsScreen } from '../../scenes/Settings/SettingsScreen';
import { SupportRequestScreen, SupportRequestsScreen } from '../../scenes/Settings/SupportRequestScreens';
import { SupportScreen } from '../../scenes/Settings/SupportScreen';
import { AboutScreen, HelpScreen, PrivacyScreen } from '../../scenes/Settings/TextPages';

export const settingsScreens = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', allow: 'signed_in' },
  { name: 'Profile', component: ProfileScreen, path: 'profile', allow: 'signed_in' },
  { name: 'ChangePassword', component: ChangePasswordScreen, path: 'change-password', allow: 'signed_in' },
  { name: 'AlertSettings', component: AlertSettingsScreen, path: 'notification-settings', allow: 'signed_in' },
  { name: 'Support', component: SupportScreen, path: 'support', allow: 'signed_in' },
  { name: 'SupportRequests', component: SupportRequestsScreen, path: 'support-requests', allow: 'read_support' },
  { name: 'SupportRequest', component: SupportRequestScreen, path: 'support-requests/:id', allow: 'read_support' },
  { name: 'Help', component: HelpScreen, path: 'help', allow: 'anyone' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy', allow: 'anyone' },
  { name: 'About', component: AboutScreen, path: 'about', allow: 'anyone' },
];
