import { join } from 'node:path';
import { node, root } from '../run.js';
import { inOutput } from './paths.js';

const user = { id: 'invented', role: 'counsellor', permissions: [], status: 'active', full_name: 'Invented', default_country: 'IN', muted_kinds: [] };
const session = { token: 'invented', user, savedData: { name: 'saved-data', key: 'invented' } };

const LAUNCHES = [
  { words: 'Choose your portal' },
  { portal: 'institution', words: 'Institution portal' },
  { session, words: 'Offline – showing saved data' },
  { session, link: 'admissions://lead-form', words: 'First name' },
];

export async function checkLaunches(platform) {
  for (const launch of LAUNCHES) {
    await node([join(root, 'scripts/native/launch.js'), JSON.stringify({ ...launch, bundle: inOutput(`${platform}.js`) })], { quiet: true });
  }
  return `${platform}: ${LAUNCHES.length} starts in Node, over stand-ins for the native side`;
}
