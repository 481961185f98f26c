import {
  addDaysToDay,
  getDayInTimeZone,
} from '@woolgather/domain/kals/calendar';
import type { CreateStepRequest } from '@woolgather/domain/kals/requests';
import { MessageSender } from '../../server/src/chat/message-sender.ts';
import { DrawsService } from '../../server/src/kals/draws.service.ts';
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
import { seedPatternFile } from './patterns/seed-pattern-file.ts';
import { seedPurchase } from './premium.ts';
import type { SeedContext } from './seed-context.ts';

const SIGN_UP_DAY_COUNT = 7;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** Returns the id of the KAL, which has its members. */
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
    finishByDate:
      sample.finishByDay === undefined
        ? null
        : addDaysToDay(today, sample.finishByDay),
    supplies: sample.supplies,
    timeZone,
    mystery: sample.mystery ?? false,
    premiumOnly: sample.premiumOnly ?? false,
  });
  for (const username of sample.members) {
    await app
      .get(MembersService)
      .joinKal(await context.getViewer(username), kalId);
  }
  return kalId;
}

/** Returns their ids. */
async function createSteps(
  context: SeedContext,
  sample: SampleKal,
  kalId: string,
  today: string,
): Promise<string[]> {
  const { host } = sample;
  const requests: CreateStepRequest[] = [];
  for (const [
    day,
    targetPercent,
    title,
    notes,
    { chart, picture } = {},
  ] of sample.steps ?? []) {
    const pages = [[{ heading: sample.name, paragraphs: [notes], chart }]];
    requests.push({
      title,
      notes,
      targetPercent,
      date: addDaysToDay(today, day),
      photoUrls: picture && [await context.uploadPicture(host, picture)],
      patternFileId:
        chart &&
        (await seedPatternFile(context, host, {
          title,
          designer: host,
          pages,
        })),
    });
  }
  return context.app
    .get(StepsService)
    .createSteps(await context.getViewer(host), kalId, requests);
}

async function sendMessages(
  context: SeedContext,
  sample: SampleKal,
  kalId: string,
  stepIds: string[],
): Promise<void> {
  let previousId: string | undefined;
  for (const [
    day,
    username,
    body,
    { stepIndex, picture, isReply } = {},
  ] of sample.messages ?? []) {
    const sender = await context.getViewer(username);
    const request = {
      kalId,
      body,
      photoUrl: picture && (await context.uploadPicture(username, picture)),
      stepId: stepIndex === undefined ? undefined : stepIds[stepIndex],
      replyToId: isReply ? previousId : undefined,
    };
    const message = await context.runDaysAgo(-day, () =>
      context.app.get(MessageSender).sendMessage(sender, request),
    );
    previousId = message.id;
  }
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
  const stepIds = await context.runDaysAgo(
    SIGN_UP_DAY_COUNT - sample.startDay,
    () => createSteps(context, sample, kalId, today),
  );
  await postMilestones(context, sample, kalId);
  await sendMessages(context, sample, kalId, stepIds);
  for (const title of sample.galleryTitles ?? []) {
    const { id, owner } = context.getProject(title);
    await app
      .get(FinishersService)
      .setFinishedProject(await context.getViewer(owner.username), kalId, id);
  }
  const { announcement, prize } = sample;
  const host = await context.getViewer(sample.host);
  if (prize) {
    await context.runDaysAgo(-sample.endDay - 1, () =>
      app.get(DrawsService).drawPrize(host, kalId, { prize }),
    );
  }
  if (announcement) {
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
