import {
  addDaysToDay,
  getDayInTimeZone,
} from '@woolgather/domain/kals/calendar';
import { MessageSender } from '../../server/src/chat/message-sender.ts';
import { FinishersService } from '../../server/src/kals/finishers.service.ts';
import { HostingService } from '../../server/src/kals/hosting.service.ts';
import { KalLifecycle } from '../../server/src/kals/kal-lifecycle.ts';
import { KalsService } from '../../server/src/kals/kals.service.ts';
import { MembersService } from '../../server/src/kals/members.service.ts';
import { MilestoneReactionsService } from '../../server/src/kals/milestone-reactions.service.ts';
import { MilestonesService } from '../../server/src/kals/milestones.service.ts';
import { StepsService } from '../../server/src/kals/steps.service.ts';
import { ACTIVE_KALS } from './content/active-kals.ts';
import { INACTIVE_KALS } from './content/inactive-kals.ts';
import type { SampleKal } from './content/sample-kal.ts';
import { seedPurchase } from './premium.ts';
import type { SeedContext } from './seed-context.ts';

const SIGN_UP_DAY_COUNT = 7;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** Returns the id of the KAL, which has its steps and members. */
async function createKal(
  context: SeedContext,
  sample: SampleKal,
  today: string,
): Promise<string> {
  const { app } = context;
  const host = await context.getViewer(sample.host);
  const project = sample.projectTitle
    ? context.getProject(sample.projectTitle)
    : undefined;
  const kalId = await app.get(KalsService).createKal(host, {
    name: sample.name,
    description: sample.description,
    craft: project?.craft ?? 'knit',
    projectId: project?.id ?? null,
    coverUrl: null,
    startDate: addDaysToDay(today, sample.startDay),
    endDate: addDaysToDay(today, sample.endDay),
    timeZone,
    mystery: sample.mystery ?? false,
    premiumOnly: sample.premiumOnly ?? false,
  });
  for (const [day, targetPercent, title, notes] of sample.steps ?? []) {
    const date = addDaysToDay(today, day);
    await app
      .get(StepsService)
      .createSteps(host, kalId, [{ date, targetPercent, title, notes }]);
  }
  for (const username of sample.members) {
    await app
      .get(MembersService)
      .joinKal(await context.getViewer(username), kalId);
  }
  return kalId;
}

async function postMilestones(
  context: SeedContext,
  sample: SampleKal,
  kalId: string,
): Promise<void> {
  for (const [day, author, percent, note, picture] of sample.milestones ?? []) {
    const cheeringMembers = sample.members
      .filter(username => username !== author)
      .slice(-Math.ceil(percent / 20));
    await context.runDaysAgo(-day, async () => {
      const photoUrl = picture
        ? await context.uploadPicture(author, picture)
        : null;
      const { id } = await context.app
        .get(MilestonesService)
        .createMilestone(await context.getViewer(author), kalId, {
          percent,
          note,
          photoUrl,
        });
      for (const username of cheeringMembers) {
        await context.app
          .get(MilestoneReactionsService)
          .setCheered(await context.getViewer(username), kalId, id, true);
      }
    });
  }
}

async function seedKal(
  context: SeedContext,
  sample: SampleKal,
  today: string,
): Promise<void> {
  const { app } = context;
  const kalId = await context.runDaysAgo(
    SIGN_UP_DAY_COUNT - sample.startDay,
    () => createKal(context, sample, today),
  );
  await postMilestones(context, sample, kalId);
  for (const [day, username, body] of sample.messages ?? []) {
    const sender = await context.getViewer(username);
    await context.runDaysAgo(-day, () =>
      app.get(MessageSender).sendMessage(sender, { kalId, body }),
    );
  }
  for (const title of sample.galleryTitles ?? []) {
    const { id, owner } = context.getProject(title);
    await app
      .get(FinishersService)
      .setFinishedProject(await context.getViewer(owner.username), kalId, id);
  }
  const { announcement } = sample;
  if (announcement) {
    const host = await context.getViewer(sample.host);
    await context.runDaysAgo(1, () =>
      app.get(HostingService).setAnnouncement(host, kalId, announcement),
    );
  }
}

export async function seedKals(context: SeedContext): Promise<void> {
  const today = getDayInTimeZone(context.server.clock.now(), timeZone);
  const samples = [...INACTIVE_KALS, ...ACTIVE_KALS];
  await context.runDaysAgo(60, () =>
    seedPurchase(context, 'juniper_wren', 'premium_yearly'),
  );
  for (const sample of samples) {
    await seedKal(context, sample, today);
  }
  // Each start, step and end is announced on its own day, not all at once by the first sweep.
  for (
    let day = Math.min(...samples.map(sample => sample.startDay));
    day <= 0;
    day++
  ) {
    await context.runDaysAgo(-day, () =>
      context.app.get(KalLifecycle).announceDueDates(),
    );
  }
}
