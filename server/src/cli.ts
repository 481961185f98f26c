import { Command } from 'commander';
import { createAccountsCommand } from './account/accounts.commands.ts';
import { createAdsCommand } from './ads/ads.commands.ts';
import {
  createPremiumCommand,
  createTokensCommand,
} from './billing/grants.commands.ts';
import type { RunWithApp } from './core/commands.ts';
import { ApiError } from './core/errors.ts';
import { readServerEnvironment } from './environment.ts';
import { createModeratorsCommand } from './moderation/moderators.commands.ts';
import { createReleaseServer } from './release-server.ts';

const runWithApp: RunWithApp = async work => {
  const environment = readServerEnvironment();
  const app = await createReleaseServer({ ...environment, LOG_LEVEL: 'error' });
  await work(app).finally(() => app.close());
};

const program: Command = new Command('operator')
  .description('Administers Woolgather. Reads the same settings as the server.')
  .addCommand(createAccountsCommand(runWithApp))
  .addCommand(createAdsCommand(runWithApp))
  .addCommand(createPremiumCommand(runWithApp))
  .addCommand(createTokensCommand(runWithApp))
  .addCommand(createModeratorsCommand(runWithApp));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof ApiError) {
    program.error(`error: ${error.message}`);
  }
  throw error;
}
