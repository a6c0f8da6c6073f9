// The API tests again, on a throwaway PostgreSQL cluster: SQL that the embedded database accepts can fail on PostgreSQL 15.
import { startCluster } from './postgres.js';
import { npm } from './run.js';

const cluster = await startCluster({ fsync: 'off' });
try {
  await npm(['run', 'test:api:postgres'], { env: { ...process.env, TEST_DATABASE_URL: cluster.url() } });
} finally {
  await cluster.remove();
}
