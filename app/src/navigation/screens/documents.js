import { DocumentScreen } from '../../scenes/Documents/DocumentScreen';

export const documentScreens = [{ name: 'Document', component: DocumentScreen, path: 'documents/:id', allow: 'read_leads' }];
