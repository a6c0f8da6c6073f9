// `npm test`: works from a fresh clone, and runs every suite even when an earlier one fails.
import { ensureBrowser } from './browser.js';
import { npm } from './run.js';
import { buildBrowserVersion, install } from './workspace.js';

const SUITES = ['lint', 'test:rules', 'test:api', 'test:app', 'test:e2e'];

await install();
await Promise.all([ensureBrowser(), buildBrowserVersion()]);

const report = [];
for (const suite of SUITES) {
  const started = Date.now();
  const passed = await npm(['run', suite]).then(
    () => true,
    () => false
  );
  report.push(`${passed ? 'passed' : 'FAILED'}  ${suite}  ${Math.round((Date.now() - started) / 1000)} s`);
  if (!passed) process.exitCode = 1;
}
console.log(`\n${report.join('\n')}`);
