// Builds the document viewer into one page that needs no network: a phone gets it from page.json, a browser from viewer.html.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const here = (...parts) => path.join(path.dirname(fileURLToPath(import.meta.url)), ...parts);
const pdfjs = (...parts) => path.join(path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')), ...parts);
const sha256 = (...contents) => contents.reduce((hash, content) => hash.update(content), createHash('sha256')).digest('base64');

/** What pdf.js would fetch: decoders for scans, character maps for East Asian text, and the two fonts that no system has. */
const DATA_FILES = { wasm: /^(jbig2|openjpeg)\.wasm$/, cmaps: /\.bcmap$/, standard_fonts: /^Foxit(Symbol|Dingbats)\.pfb$/ };
const LICENCES = ['LICENSE', 'cmaps/LICENSE', 'standard_fonts/LICENSE_FOXIT', 'wasm/LICENSE_JBIG2', 'wasm/LICENSE_OPENJPEG'];

// ASCII halves what Hermes stores, and no tag inside the code may end its <script>.
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
const inlineable = (code) => code.replace(/[\u0080-\uffff]|<(?=\/script|!--)/gi, escaped);

async function bundle(entry) {
  const { build } = await import('vite');
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { write: false, target: ['safari15', 'chrome90'], lib: { entry, formats: ['iife'], name: 'viewer' } },
  });
  return inlineable(output[0].code);
}

function dataFiles() {
  const places = Object.entries(DATA_FILES).flatMap(([folder, wanted]) =>
    readdirSync(pdfjs(folder)).flatMap((name) => (wanted.test(name) ? [[name, readFileSync(pdfjs(folder, name), 'base64')]] : []))
  );
  return JSON.stringify(Object.fromEntries(places));
}

async function buildPage() {
  const [script, worker] = await Promise.all([bundle(here('page/main.js')), bundle(pdfjs('legacy/build/pdf.worker.min.mjs'))]);
  const licences = LICENCES.map((name) => readFileSync(pdfjs(name), 'utf8').replace(/[^\n -~]/g, '')).join('\n');
  const parts = { hash: sha256(script), script, worker, data: dataFiles(), licences };
  return readFileSync(here('page/index.html'), 'utf8').replace(/__(hash|script|worker|data|licences)__/g, (_, name) => parts[name]);
}

const sources = [here('build.js'), pdfjs('package.json'), ...readdirSync(here('page')).map((name) => here('page', name))];
const stamp = sha256(...sources.map((file) => readFileSync(file)));

if (!existsSync(here('dist/stamp')) || readFileSync(here('dist/stamp'), 'utf8') !== stamp) {
  const html = await buildPage();
  mkdirSync(here('dist/public'), { recursive: true });
  writeFileSync(here('dist/public/viewer.html'), html);
  writeFileSync(here('dist/page.json'), JSON.stringify({ html }));
  writeFileSync(here('dist/stamp'), stamp);
}
