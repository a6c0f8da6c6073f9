// Starts a release bundle in Node over stand-ins for the native side, and waits for the given words to be drawn.
// Jest and the browser load every module up front. Only this shows the app with Metro's lazy loading and choice of files.
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { systemGlobals } from './systemStandIn.js';

const GIVE_UP_MS = 60_000;
const { bundle, words, ...state } = JSON.parse(process.argv[2]);
const drawn = new Set();

function fail(reason) {
  console.error(reason, `\nDrawn so far: ${[...drawn].join(' | ')}`);
  process.exit(1);
}

function onText(text) {
  drawn.add(text);
  // Effects run after the drawing, and may still fail.
  if (text === words) setTimeout(() => process.exit(0), 500);
}

const phone = createContext(systemGlobals({ ...state, onText, onError: fail }));
// Hermes has none of these.
runInContext(
  `for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) delete Intl[name]`,
  phone
);
setTimeout(() => fail(`"${words}" was never drawn.`), GIVE_UP_MS);
runInContext(readFileSync(bundle, 'utf8'), phone, { filename: bundle });
phone.RN$AppRegistry.runApplication('Admissions', { rootTag: 1, initialProps: {}, fabric: true });
