import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const inside = (root, folders) => folders.map((folder) => `${root}/${folder}`);

/** Each layer may import only the layers that follow it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({ target: inside(root, layer), from: inside(root, layers.slice(0, index + 1).flat()) }));

const zones = [
  ...oneWay('app/src', [['navigation'], ['scenes'], ['hooks'], ['recoil'], ['services']]),
  ...oneWay('api/src', [['controllers', 'jobs'], ['middleware'], ['domain'], ['adapters'], ['db', 'models']]),
  { target: 'app/src/components', from: inside('app/src', ['navigation', 'scenes', 'hooks', 'recoil']) },
  { target: 'app/src/components', from: 'app/src/services', except: ['./device'] },
  { target: 'app/src/scenes', from: 'app/src/services', except: ['./device'] },
  { target: 'app', from: 'api' },
  { target: 'api', from: 'app' },
  { target: 'rules', from: ['api', 'app'] },
];

export default [
  { ignores: ['app/dist/', 'app/viewer/dist/', 'app/android/', 'app/ios/', 'build/', 'data/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: { 'import-x/ignore': ['node_modules'], 'import-x/extensions': ['.js'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { ignores: ['app/src/**', 'rules/src/**'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['e2e/**', 'bench/**', 'app/web/**', 'app/viewer/page/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: "Import each icon from 'lucide-react-native/icons/NAME', or Metro bundles them all." },
      ],
    },
  },
  { files: ['app/test/**', 'app/__mocks__/**', 'app/**/*.test.js'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
