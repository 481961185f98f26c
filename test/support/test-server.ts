import { afterAll } from 'vitest';
import type { DependencyOverrides } from '../../dev/server/create-dev-server.ts';
import { createTestServer } from './create-test-server.ts';

export type { TestServer } from './create-test-server.ts';

/** Await this at the top level of a Vitest file, which closes the server after its last test. */
export async function startTestServer(overrides: DependencyOverrides = {}) {
  const server = await createTestServer(overrides);
  afterAll(server.close);
  return server;
}
