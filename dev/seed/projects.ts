import {
  createProjectSchema,
  type CreateProjectRequest,
} from '@woolgather/domain/projects/requests';
import Joi from 'joi';
import pLimit from 'p-limit';
import { CommentsService } from '../../server/src/engagement/comments.service.ts';
import { LikesService } from '../../server/src/engagement/likes.service.ts';
import { ProjectsService } from '../../server/src/projects/projects.service.ts';
import { BLANKETS } from './content/blankets.ts';
import { CUSHIONS_AND_BAGS } from './content/cushions-and-bags.ts';
import { HATS } from './content/hats.ts';
import { USERNAMES } from './content/makers.ts';
import { MITTENS_AND_SOCKS } from './content/mittens-and-socks.ts';
import type { SampleProject } from './content/sample-project.ts';
import { SCARVES_AND_COWLS } from './content/scarves-and-cowls.ts';
import { SHAWLS } from './content/shawls.ts';
import { SWEATERS } from './content/sweaters.ts';
import { COLORWAYS, YARN_LINES, type Colorway } from './content/yarns.ts';
import { getNoise } from './pictures/noise.ts';
import { CROCHET_TEXTURES } from './pictures/crochet-textures.ts';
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
]
  .flat()
  .sort((first, second) => second.daysAgo - first.daysAgo);

function listColorways(sample: SampleProject): Colorway[] {
  return Object.keys(sample.yards) as Colorway[];
}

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

function buildRequest(
  sample: SampleProject,
  photoUrls: string[],
): CreateProjectRequest {
  const { brand, name, weight, fiber } = YARN_LINES[sample.yarnLine];
  const [, texture] = sample.picture;
  const [patternName, patternDesigner] = sample.pattern ?? [];
  return Joi.attempt(
    {
      title: sample.title,
      craft: texture in CROCHET_TEXTURES ? 'crochet' : 'knit',
      difficulty: sample.difficulty,
      needleMm: sample.needleMm,
      patternNotes: sample.notes.join('\n\n'),
      patternName,
      patternDesigner,
      photoUrls,
      yarns: listColorways(sample).map(colorName => ({
        name: `${brand} ${name}`,
        weight,
        fiber,
        colorName,
        colorHex: COLORWAYS[colorName],
        yardsNeeded: sample.yards[colorName],
      })),
    },
    createProjectSchema,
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
  for (const [index, [username, body]] of comments.entries()) {
    const viewer = await context.getViewer(username);
    await context.runDaysAgo(daysAgo * 0.9 ** (index + 1), () =>
      context.app.get(CommentsService).createComment(viewer, target, { body }),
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
}
