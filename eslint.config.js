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

const NOT_ON_PHONES = "Hermes or React Native lacks this, or cannot be relied on for it. Only the browser's tests would pass.";

const PHONE_GLOBALS = `AbortController AbortSignal Blob FormData URL URLSearchParams WebSocket
  clearInterval clearTimeout console fetch performance queueMicrotask setInterval setTimeout structuredClone`.split(/\s+/);

const MISSING_ON_PHONES = [
  'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="URL"][property.name=/^(canParse|parse)$/]',
  'MemberExpression[property.name=/^(toSorted|fromAsync|randomUUID|subtle|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)$/]',
  // Iterator helpers, as in map.values().filter(…).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]:not([property.name="next"])',
].map((selector) => ({ selector, message: NOT_ON_PHONES }));

const WORK_AT_LOAD = {
  selector: 'Program > ExpressionStatement',
  message: 'Metro loads a module only when an export is first used. Import this one in app/index.js and list it in eslint.config.js.',
};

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
  {
    files: ['app/src/**', 'rules/src/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...Object.keys(globals['shared-node-browser'])
          .filter((name) => !PHONE_GLOBALS.includes(name))
          .map((name) => ({ name, message: NOT_ON_PHONES })),
      ],
      'no-restricted-syntax': ['error', ...MISSING_ON_PHONES, WORK_AT_LOAD],
    },
  },
  {
    // app/index.js loads the first three. The work of the other two matters only once they are used.
    files: inside('app/src', [
      'locales/index.js',
      'services/device/alerts.js',
      'services/reminders/accountAlerts.js',
      'services/documentUploads.js',
      'recoil/recoil.js',
    ]),
    rules: { 'no-restricted-syntax': ['error', ...MISSING_ON_PHONES] },
  },
  { files: ['app/test/**', 'app/__mocks__/**', 'app/**/*.test.js'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
