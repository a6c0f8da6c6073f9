import { closeDatabase, openDatabase } from '../db/connection.js';
import { hasEmbeddedDatabase } from '../db/embeddedFolder.js';
import { migrate } from '../db/migrate.js';
import { prepareDataDir } from '../disk.js';
import { applySettings, checkExposure, localUrl } from '../settings.js';
import { FolderInUseError, SetupError } from '../setupError.js';
import { askServer } from './channel.js';
import { DATABASE_WORK } from './index.js';

// Each try waits half a second for the lock, which covers a server that is starting or stopping.
const TRIES = 60;

export async function withDatabase(chosen, work) {
  applySettings({ ...chosen, publicUrl: chosen.publicUrl ?? localUrl(chosen) });
  await prepareDataDir(chosen.dataDir);
  try {
    await openDatabase(chosen);
    return await work();
  } finally {
    await closeDatabase();
  }
}

/** Does a command's work here, or has it done by the server that holds the embedded database. */
export async function runOnDatabase(chosen, name, input) {
  const { run, makesLink, startsDatabase } = DATABASE_WORK[name];
  if (!startsDatabase && !chosen.databaseUrl && !hasEmbeddedDatabase(chosen.dataDir)) {
    throw new SetupError(`DATA_DIR: there is no database in ${chosen.dataDir}. Give this command the server's DATA_DIR and DATABASE_URL.`);
  }
  if (makesLink) checkExposure(chosen, { sample: false });
  const work = () => (makesLink ? migrate().then(() => run(input)) : run(input));

  for (let tried = 1; ; tried++) {
    try {
      return await withDatabase(chosen, work);
    } catch (error) {
      if (!(error instanceof FolderInUseError) || tried === TRIES) throw error;
    }
    const answer = await askServer(chosen.dataDir, name, input);
    if (answer) return answer.result;
  }
}
