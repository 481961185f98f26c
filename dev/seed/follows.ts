import { FollowsService } from '../../server/src/follows/follows.service.ts';
import { USERNAMES } from './content/makers.ts';
import { getNoise } from './pictures/noise.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_USERNAMES } from './test-logins.ts';

const FOLLOW_PROBABILITY = 0.35;

export async function seedFollows(context: SeedContext): Promise<void> {
  const viewers = await Promise.all(
    USERNAMES.filter(username => username !== TEST_USERNAMES.unverified).map(
      username => context.getViewer(username),
    ),
  );
  for (const [index, viewer] of viewers.entries()) {
    const followedUsers = viewers.filter(
      (other, otherIndex) =>
        other !== viewer && getNoise(index, otherIndex) < FOLLOW_PROBABILITY,
    );
    for (const { id } of followedUsers) {
      await context.app.get(FollowsService).followUser(viewer, id);
    }
  }
}
