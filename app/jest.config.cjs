const path = require('node:path');

const lucide = path.dirname(require.resolve('lucide-react-native'));

// These packages ship only ES modules or uncompiled source.
const COMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  '@notifee',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
  moduleNameMapper: { '^#viewer-page$': '<rootDir>/test/support/viewerPage.json', '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js` },
  transform: { '\\.js$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.cjs') }] },
  transformIgnorePatterns: [`node_modules/(?!(${COMPILED.join('|')})/)`],
  // Jest would leave one of two cores idle.
  maxWorkers: 2,
  // The first test of a file pays for compiling React Native.
  testTimeout: 60000,
};
