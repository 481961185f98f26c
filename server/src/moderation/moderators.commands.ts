import type { UserRole } from '@woolgather/domain/users/records';
import { Command } from 'commander';
import type { RunWithApp } from '../core/commands.ts';
import { Database } from '../core/database/database.ts';
import { getUserArgument } from '../users/user-argument.ts';
import { updateUser } from '../users/users.queries.ts';

export function createModeratorsCommand(runWithApp: RunWithApp): Command {
  function setRole(username: string, role: UserRole): Promise<void> {
    return runWithApp(async app => {
      const database = app.get(Database);
      const user = await getUserArgument(database, username);
      await updateUser(database, user.id, { role });
      console.log(`${user.username} is now a ${role}`);
    });
  }

  const command = new Command('moderators').description(
    'manage who can moderate',
  );
  command
    .command('add <username>')
    .description('make a member a moderator')
    .action(username => setRole(username, 'moderator'));
  command
    .command('remove <username>')
    .description('make a moderator a member')
    .action(username => setRole(username, 'member'));
  return command;
}
