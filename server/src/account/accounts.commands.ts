import { Command } from 'commander';
import type { RunWithApp } from '../core/commands.ts';
import { Database } from '../core/database/database.ts';
import { getUserArgument } from '../users/user-argument.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

export function createAccountsCommand(runWithApp: RunWithApp): Command {
  const command = new Command('accounts').description(
    'act on a member’s request',
  );
  command
    .command('delete <username>')
    .description(
      'show an account’s recovery address, or delete the account for good',
    )
    .option('--confirm', 'delete it')
    .action((username, { confirm }) =>
      runWithApp(async app => {
        const user = await getUserArgument(app.get(Database), username);
        if (!confirm) {
          console.log(
            `${user.username} has the recovery address: ${user.email ?? 'none'}. Add --confirm to delete the account.`,
          );
          return;
        }
        await app.get(AccountDeletionService).deleteAccount(user.id);
        console.log(
          `${user.username} is deleted. The worker will erase the records and files.`,
        );
      }),
    );
  return command;
}
