import { UnsentScreen } from '../../scenes/Unsent/UnsentScreen';

export const unsentScreens = [{ name: 'Unsent', component: UnsentScreen, path: 'unsent', allow: 'signed_in' }];
