import type { Comment } from '@woolgather/domain/engagement/records';
import pLimit from 'p-limit';
import { CommentsService } from '../../server/src/engagement/comments.service.ts';
import { LikesService } from '../../server/src/engagement/likes.service.ts';
import { ProjectsService } from '../../server/src/projects/projects.service.ts';
import { MaskMaker } from '../../server/src/recolor/mask-maker.ts';
import { BABIES_AND_TOYS } from './content/babies-and-toys.ts';
import { BLANKETS } from './content/blankets.ts';
import { CUSHIONS_AND_BAGS } from './content/cushions-and-bags.ts';
import { HATS } from './content/hats.ts';
import { USERNAMES } from './content/makers.ts';
import { MITTENS_AND_SOCKS } from './content/mittens-and-socks.ts';
import type { SampleProject } from './content/sample-project.ts';
import { SCARVES_AND_COWLS } from './content/scarves-and-cowls.ts';
import { SHARED_PATTERNS } from './content/shared-patterns.ts';
import { SHAWLS } from './content/shawls.ts';
import { SWEATERS } from './content/sweaters.ts';
import { COLORWAYS } from './content/yarns.ts';
import { getNoise } from './pictures/noise.ts';
import { buildRequest, listColorways } from './project-requests.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_USERNAMES } from './test-logins.ts';

const SAMPLE_PROJECTS = [
  SWEATERS,
  HATS,
  MITTENS_AND_SOCKS,
  SHAWLS,
  SCARVES_AND_COWLS,
  BLANKETS,
  CUSHIONS_AND_BAGS,
  BABIES_AND_TOYS,
  SHARED_PATTERNS,
]
  .flat()
  .sort((first, second) => second.daysAgo - first.daysAgo);

const RECOLORED_TITLES = ['Harbor yoke', 'Ember beanie'];

function uploadPhotos(
  context: SeedContext,
  sample: SampleProject,
): Promise<string[]> {
  const [coverGarment, texture, motif, backdrop] = sample.picture;
  const colors = listColorways(sample).map(colorway => COLORWAYS[colorway]);
  return Promise.all(
    [coverGarment, 'closeUp' as const].map(garment =>
      context.uploadPicture(sample.maker, {
        garment,
        texture,
        motif,
        backdrop,
        colors,
      }),
    ),
  );
}

async function addEngagement(
  context: SeedContext,
  sample: SampleProject,
): Promise<void> {
  const { comments = [], daysAgo } = sample;
  const target = {
    type: 'project' as const,
    id: context.getProject(sample.title).id,
  };
  const popularity = 0.3 + 0.15 * comments.length;
  const admirers = USERNAMES.filter(
    (username, index) =>
      username !== sample.maker &&
      username !== TEST_USERNAMES.unverified &&
      getNoise(index, daysAgo) < popularity,
  );
  for (const [index, username] of admirers.entries()) {
    const viewer = await context.getViewer(username);
    await context.runDaysAgo(daysAgo * 0.97 ** (index + 1), () =>
      context.app.get(LikesService).addLike(viewer, target),
    );
  }
  let previousComment: Comment | undefined;
  for (const [index, [username, body]] of comments.entries()) {
    const viewer = await context.getViewer(username);
    const replyToId =
      username === sample.maker ? previousComment?.id : undefined;
    previousComment = await context.runDaysAgo(
      daysAgo * 0.9 ** (index + 1),
      () =>
        context.app
          .get(CommentsService)
          .createComment(viewer, target, { body, replyToId }),
    );
  }
}

async function publishSample(
  context: SeedContext,
  sample: SampleProject,
  photoUrls: string[],
): Promise<void> {
  const viewer = await context.getViewer(sample.maker);
  const project = await context.runDaysAgo(sample.daysAgo, () =>
    context.app
      .get(ProjectsService)
      .publishProject(viewer, buildRequest(sample, photoUrls)),
  );
  context.projectsByTitle.set(project.title, project);
  await addEngagement(context, sample);
}

export async function seedProjects(context: SeedContext): Promise<void> {
  const limitDrawing = pLimit(3);
  const runInSequence = pLimit(1);
  await Promise.all(
    SAMPLE_PROJECTS.map(async sample => {
      const photoUrls = await limitDrawing(uploadPhotos, context, sample);
      await runInSequence(publishSample, context, sample, photoUrls);
    }),
  );
  // The sweep analyzes the other covers within minutes.
  for (const title of RECOLORED_TITLES) {
    await context.app.get(MaskMaker).makeMask(context.getProject(title).id);
  }
}
