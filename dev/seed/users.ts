import { hashPassword } from '../../server/src/auth/password-hashing.ts';
import { Database } from '../../server/src/core/database/database.ts';
import { ProfilesService } from '../../server/src/profiles/profiles.service.ts';
import { insertUser } from '../../server/src/users/users.queries.ts';
import { subDays } from 'date-fns/subDays';
import { MAKER_BIOS, USERNAMES, type Username } from './content/makers.ts';
import { COLORWAYS, type Colorway } from './content/yarns.ts';
import type { MotifName } from './pictures/motifs.ts';
import type { TextureName } from './pictures/textures.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_PASSWORD, TEST_USERNAMES } from './test-logins.ts';

const AVATARS: [Username, TextureName, MotifName, Colorway[]][] = [
  ['yarnfox', 'stockinette', 'stars', ['Ember', 'Natural']],
  ['fernloop', 'stockinette', 'trees', ['Spruce', 'Sage', 'Gorse']],
  ['oddskein', 'ripple', 'narrowStripes', ['Slate', 'Natural', 'Coral']],
  ['hook_and_hazel', 'shells', 'narrowStripes', ['Gorse', 'Peat']],
  ['tomas_knits', 'cables', 'solid', ['Deep harbor']],
  ['amara_makes', 'stockinette', 'hearts', ['Rowanberry', 'Petal']],
  ['juniper_wren', 'lace', 'solid', ['Damson']],
];

export async function seedUsers(context: SeedContext): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const [index, username] of USERNAMES.entries()) {
    const isNewcomer = username === TEST_USERNAMES.unverified;
    await insertUser(context.app.get(Database), {
      username,
      passwordHash,
      bio: MAKER_BIOS[username],
      verified: !isNewcomer,
      email: isNewcomer ? null : `${username}@example.com`,
      role: username === TEST_USERNAMES.moderator ? 'moderator' : 'member',
      createdAt: subDays(
        context.server.clock.now(),
        isNewcomer ? 0 : 420 - 23 * index,
      ),
    });
  }
  await Promise.all(
    AVATARS.map(async ([username, texture, motif, colorways]) => {
      const colors = colorways.map(colorway => COLORWAYS[colorway]);
      const avatarUrl = await context.uploadPicture(username, {
        garment: 'closeUp',
        texture,
        motif,
        colors,
      });
      await context.app
        .get(ProfilesService)
        .updateProfile(await context.getViewer(username), { avatarUrl });
    }),
  );
}
