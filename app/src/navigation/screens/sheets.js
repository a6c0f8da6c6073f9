import { ImportScreen } from '../../scenes/Sheets/ImportScreen';
import { ImportsScreen } from '../../scenes/Sheets/ImportsScreen';

export const sheetScreens = [
  { name: 'Imports', component: ImportsScreen, path: 'imports', allow: 'import_leads' },
  { name: 'Import', component: ImportScreen, path: 'imports/:id', allow: 'import_leads' },
];
