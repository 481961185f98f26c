import { countSchema } from '@woolgather/domain/validation/scalars';
import { Command } from 'commander';
import { createArgumentParser, type RunWithApp } from '../core/commands.ts';
import { Database } from '../core/database/database.ts';
import { getUserArgument } from '../users/user-argument.ts';
import { GrantsService } from './grants.service.ts';

const parseDayCount = createArgumentParser(countSchema.min(1).max(3660));
const parseTokenCount = createArgumentParser(countSchema.min(1).max(100_000));

/** Runs `action` for the account named `username`, and prints what it returns. */
function runForUser(
  runWithApp: RunWithApp,
  username: string,
  action: (grants: GrantsService, userId: string) => Promise<string>,
): Promise<void> {
  return runWithApp(async app => {
    const user = await getUserArgument(app.get(Database), username);
    console.log(await action(app.get(GrantsService), user.id));
  });
}

export function createPremiumCommand(runWithApp: RunWithApp): Command {
  const command = new Command('premium').description(
    'give Premium without a store',
  );
  command
    .command('grant <username>')
    .description('add days of Premium')
    .option('--days <count>', 'how many', parseDayCount, 30)
    .action((username, { days }) =>
      runForUser(runWithApp, username, async (grants, userId) => {
        const end = await grants.grantPremium(userId, days);
        return `${username} has Premium until ${end.toISOString()}.`;
      }),
    );
  command
    .command('revoke <username>')
    .description('end granted Premium, and leave a subscription as it is')
    .action(username =>
      runForUser(runWithApp, username, async (grants, userId) => {
        await grants.revokePremium(userId);
        return `The Premium granted to ${username} has ended.`;
      }),
    );
  return command;
}

export function createTokensCommand(runWithApp: RunWithApp): Command {
  const command = new Command('tokens').description(
    'give gift tokens without a store',
  );
  command
    .command('grant <username>')
    .description('add tokens')
    .argument('<count>', 'how many', parseTokenCount)
    .action((username, count) =>
      runForUser(runWithApp, username, async (grants, userId) => {
        await grants.grantTokens(userId, count);
        return `Granted ${count} tokens to ${username}.`;
      }),
    );
  command
    .command('revoke <username>')
    .description('take back the latest grant, as far as it is unspent')
    .action(username =>
      runForUser(runWithApp, username, async (grants, userId) => {
        const count = await grants.revokeTokens(userId);
        return `Took ${count} tokens back from ${username}.`;
      }),
    );
  return command;
}
