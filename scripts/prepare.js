// Runs before `npm start`, `npm pack` and an install from git, so that each works from a fresh clone.
import { buildBrowserVersion, install } from './workspace.js';

await install();
await buildBrowserVersion();
