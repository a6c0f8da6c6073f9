// Runs before `npm start`, `npm pack` and an install from git, so that each works from a fresh clone.
import { buildBrowserVersion, install } from './workspace.js';

// npm builds a git dependency with the flags of the outer command, so a global one overwrites itself midway.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error('npm cannot build this from git with --global. Leave that flag out, or run `npm pack` in a clone and install the .tgz globally.');
  process.exit(1);
}

await install();
await buildBrowserVersion();
