export * from './accounts.js';
export * from './activity.js';
export * from './casework.js';
export { bindModels } from './define.js';
export * from './leads.js';
