// The browser preview reads this file too, so it must import nothing from Node.

export const TEST_PASSWORD = 'knit-one-purl-two';

export const TEST_USERNAMES = {
  member: 'yarnfox',
  premium: 'fernloop',
  moderator: 'mod_maren',
  unverified: 'new_to_wool',
} as const;

export const TEST_LOGINS = [
  { username: TEST_USERNAMES.member, description: 'Member with a stash' },
  {
    username: TEST_USERNAMES.premium,
    description: 'Premium member who hosts KALs',
  },
  { username: TEST_USERNAMES.moderator, description: 'Moderator' },
  {
    username: TEST_USERNAMES.unverified,
    description: 'Newcomer, not yet verified',
  },
];
