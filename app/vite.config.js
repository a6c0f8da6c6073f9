import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

const SHIPS_JSX = /\/(app\/(src|web)|react-native-(toast-message|gesture-handler|reanimated))\/.*\.js$/;
const MAY_HOLD_WORKLETS = /\/(app\/src|react-native-gesture-handler)\/.*\.js$/;

/** React Native keeps JSX in .js files, where Vite does not look for it. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: SHIPS_JSX, code: /<\/|\/>/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' }, sourcemap: false }),
  },
};

/** Reanimated learns what an animation depends on from Babel. Babel is slow, so it sees only the files that animate. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: { id: MAY_HOLD_WORKLETS, code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/ },
    async handler(source, filename) {
      const { code } = await transformAsync(source, { filename, babelrc: false, configFile: false, plugins: ['react-native-worklets/plugin'] });
      return { code, map: null };
    },
  },
};

export default defineConfig({
  root: 'web',
  base: '/app/',
  publicDir: '../viewer/dist/public',
  plugins: [jsxInJs, worklets],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // react-native-svg falls back to this package only beside an older react-native-web.
      external: ['@react-native/assets-registry/registry'],
      // Libraries probe for optional exports and carry "use client" marks. Only warnings about our own code are shown.
      onLog: (level, log, show) => log.id?.includes('/node_modules/') || show(level, log),
    },
  },
});
