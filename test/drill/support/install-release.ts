import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { runDocumentedCommands } from './documented-commands.ts';
import { createCertificate } from './nginx.ts';

export const VENDOR_ENTRY_PATH = 'test/drill/support/vendor-entry.mjs';

declare module 'vitest' {
  interface ProvidedContext {
    releaseDirectory: string;
  }
}

let releaseDirectory: string;

/** Builds the release and installs it outside the checkout, where it cannot resolve a development dependency. */
export async function setup(project: TestProject) {
  releaseDirectory = await mkdtemp(join(tmpdir(), 'woolgather-release-'));
  const env = {
    ARCHIVE: join(releaseDirectory, 'release.tar.gz'),
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
  };
  await runDocumentedCommands('package', { env });
  await runDocumentedCommands('install', { env, cwd: releaseDirectory });
  await cp(VENDOR_ENTRY_PATH, join(releaseDirectory, VENDOR_ENTRY_PATH));
  // The processes that run the drill's files inherit it.
  process.env.NODE_EXTRA_CA_CERTS = await createCertificate(releaseDirectory);
  project.provide('releaseDirectory', releaseDirectory);
}

export function teardown() {
  return rm(releaseDirectory, { recursive: true, force: true });
}
