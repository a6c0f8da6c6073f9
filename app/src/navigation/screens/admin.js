import { MoreScreen } from '../../scenes/More/MoreScreen';

export const adminScreens = [{ name: 'More', component: MoreScreen, path: 'more', allow: (user) => user.role === 'admin' }];
