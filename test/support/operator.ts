import { devNull } from 'node:os';
import type { Command } from 'commander';
import { execaNode } from 'execa';
import { vi } from 'vitest';
import type { RunWithApp } from '../../server/src/core/commands.ts';
import type { TestServer } from './create-test-server.ts';
import { TYPESCRIPT_ARGUMENTS } from './server-process.ts';

/** The settings of a release server that shares the database and media of `server`. */
export function getReleaseEnvironment(server: TestServer) {
  return {
    SETTINGS_FILE: devNull,
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIR: server.mediaDirectory,
    PUBLIC_URL: server.url,
    SIGNING_SECRET: 'test-signing-secret-of-32-or-more-characters',
    // Required to start. Nothing here sends mail.
    SMTP_URL: server.url.replace('http', 'smtp'),
    MAIL_FROM: 'hello@example.com',
  };
}

/** Runs the operator's command line in a child process. A failure is returned, not thrown. */
export function runOperator(server: TestServer, commandArguments: string[]) {
  return execaNode('server/src/cli.ts', commandArguments, {
    nodeOptions: TYPESCRIPT_ARGUMENTS,
    env: getReleaseEnvironment(server),
    reject: false,
  });
}

/** Runs one of the operator's commands on `server` itself, which saves starting a process. A usage error is thrown. */
export async function runCommand(
  server: TestServer,
  createCommand: (runWithApp: RunWithApp) => Command,
  commandArguments: string[],
) {
  vi.spyOn(console, 'log').mockReturnValue();
  const command = createCommand(work => work(server.app));
  for (const subcommand of command.commands) {
    subcommand.exitOverride().configureOutput({ writeErr() {} });
  }
  await command.parseAsync(commandArguments, { from: 'user' });
}
