import { afterAll, inject } from 'vitest';
import { createDeployment } from '../../support/deployment.ts';
import {
  RELEASE_ARGUMENTS,
  type ServerEntry,
} from '../../support/server-process.ts';
import { startNginx } from './nginx.ts';
import { startCluster } from './postgres-cluster.ts';

export function createReleaseEntry(path = 'server/dist/main.js'): ServerEntry {
  return {
    nodeArguments: [...RELEASE_ARGUMENTS, path],
    cwd: inject('releaseDirectory'),
  };
}

/**
 * Await this at the top level of a drill file, which gets a PostgreSQL cluster of its own until its last test. With
 * `isProxied`, each process is reached through the nginx example.
 */
export async function setUpDrill(
  entry = createReleaseEntry(),
  { isProxied = true } = {},
) {
  const cluster = await startCluster();
  const deployment = await createDeployment(
    entry,
    await cluster.createDatabase('woolgather'),
    isProxied
      ? port => startNginx(inject('releaseDirectory'), port)
      : undefined,
  );
  afterAll(async () => {
    await deployment.close();
    await cluster.destroy();
  });
  return { cluster, deployment };
}
