import { join } from 'node:path';
import { root } from '../run.js';

export const inApp = (...parts) => join(root, 'app', ...parts);
export const inPackages = (...parts) => join(root, 'node_modules', ...parts);
export const inOutput = (...parts) => join(root, 'build', 'native', ...parts);
