import { NotAvailableScreen } from '../../scenes/Access/NotAvailableScreen';
import { PortalChooserScreen } from '../../scenes/Access/PortalChooserScreen';
import { ResetPasswordScreen } from '../../scenes/Access/ResetPasswordScreen';
import { SetPasswordScreen } from '../../scenes/Access/SetPasswordScreen';
import { SignInScreen } from '../../scenes/Access/SignInScreen';

export const accessScreens = [
  { name: 'PortalChooser', component: PortalChooserScreen, path: 'portals', allow: 'signed_out' },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', allow: 'signed_out' },
  { name: 'ResetPassword', component: ResetPasswordScreen, path: 'reset-password', allow: 'signed_out' },
  { name: 'SetPassword', component: SetPasswordScreen, path: 'set-password', allow: 'anyone' },
  { name: 'NotAvailable', component: NotAvailableScreen, path: 'not-available', allow: 'signed_in' },
];
