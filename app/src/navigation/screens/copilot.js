import { CopilotScreen } from '../../scenes/Copilot/CopilotScreen';

export const copilotScreens = [{ name: 'Copilot', component: CopilotScreen, path: 'copilot', allow: 'use_copilot' }];
