const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's development server calls this, and Node has it only from version 22.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};

// Xcode, Gradle and the development server all load this file, so none of them can miss the viewer's page.
execFileSync(process.execPath, [path.join(__dirname, 'viewer/build.js')], { stdio: ['ignore', 'ignore', 'inherit'] });

const workspace = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Not the whole workspace, where the server's database changes all the time.
  watchFolders: ['node_modules', 'rules'].map((folder) => path.join(workspace, folder)),
});
