// `npm run openapi`: writes docs/openapi.json from the route declarations.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { routes } from '../api/src/controllers/index.js';
import { describeApi } from './openapi/describe.js';
import { root } from './run.js';

const filepath = path.join(root, 'docs', 'openapi.json');
const { version } = JSON.parse(await readFile(path.join(root, 'package.json')));
await writeFile(filepath, await format(JSON.stringify(describeApi(routes, version)), { ...(await resolveConfig(filepath)), filepath }));
