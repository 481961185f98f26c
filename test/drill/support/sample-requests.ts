import { randomInt, randomUUID } from 'node:crypto';
import { createBar } from '@woolgather/domain/readings/row-bar';
import { PLATFORM_REDIRECT_URL } from '@woolgather/domain/users/platform-sign-in';
import { systemClock } from '../../../server/src/core/clock.ts';
import { getBody } from '../../support/api-client.ts';
import { buildKalRequest, getDay } from '../../support/kal-fixtures.ts';
import { buildMark, uploadPattern } from '../../support/pattern-fixtures.ts';
import {
  authorizeApp,
  CODE_VERIFIER,
  obtainCredentials,
} from '../../support/platform-fixtures.ts';
import { buildProjectYarn } from '../../support/project-fixtures.ts';
import { publishDrawnProject } from '../../support/recolor-fixtures.ts';
import { buildStashYarn } from '../../support/stash-fixtures.ts';
import {
  buyProduct,
  createStoreTransaction,
} from '../../support/purchase-fixtures.ts';
import { publishClip, uploadClip } from '../../support/video-fixtures.ts';
import { waitUntil } from '../../support/wait-until.ts';
import { createClip } from './clips.ts';
import type { SampleRecords } from './sample-records.ts';

type Records = SampleRecords & { video: { id: string } };

const createUsername = () => `maker_${randomInt(1e9)}`;

/** Prepares a route that the sample records alone would not get past its rules. Returns values by field name. */
const ROUTE_SETUPS: Record<
  string,
  (records: Records) => Promise<object | void>
> = {
  'POST /auth/register': async () => ({ username: createUsername() }),
  'POST /me/archive': async () => ({ drafts: [{ title: 'Harbor' }] }),
  'POST /moderation/terms': async () => ({ text: 'buy followers' }),
  'POST /auth/code': async () => ({ keepEmail: false }),
  'POST /auth/platform': async ({ user }) => ({
    ...(await obtainCredentials({ url: user.baseUrl, guest: user })),
    username: createUsername(),
  }),
  'POST /auth/platform/token': ({ user }) =>
    authorizeApp({ url: user.baseUrl }),
  'POST /conversations': async ({ otherUser }) => ({
    username: otherUser.username,
  }),
  'POST /stash/import/preview': async () => ({ layout: '{}' }),
  'POST /stash/bulk-update': async ({ yarn }) => ({
    ids: [yarn.id],
    colorGuessed: false,
  }),
  'POST /stash/bulk-delete': async ({ yarn }) => ({ ids: [yarn.id] }),
  'POST /stash/import': async ({ yarn }) => ({
    updates: [{ id: yarn.id, changes: { skeins: 1 } }],
    yarns: [
      buildStashYarn({
        id: undefined,
        usedUp: false,
        colorGuessed: true,
        gramsPerSkein: 100,
        createdAt: new Date().toISOString(),
      }),
    ],
  }),
  'POST /purchases': async ({ user }) => ({
    transactionId: await createStoreTransaction(user, 'tokens_50'),
  }),
  'POST /videos': async ({ user }) =>
    getBody(uploadClip(user, await createClip())),
  'DELETE /videos/{id}': async ({ user }) =>
    publishClip(user, await createClip()),
  'POST /videos/{id}/gifts': async ({ user }) => {
    await buyProduct(user, 'tokens_600');
  },
  'POST /kals/{id}/draws': async ({ user, otherUser, kal }) => {
    await getBody(
      otherUser.post(`/kals/${kal.id}/milestones`, { percent: 100 }),
    );
    await getBody(user.post(`/kals/${kal.id}/close`));
  },
  'PATCH /kals/{id}': async () => ({ premiumOnly: false }),
  'DELETE /kals/{id}': async ({ otherUser, kal }) => {
    await getBody(otherUser.post(`/kals/${kal.id}/leave`));
  },
  'POST /kals/{id}/leave': async ({ user, otherUser, kal }) => {
    await getBody(user.put(`/kals/${kal.id}/host`, { userId: otherUser.id }));
  },
  'PUT /kals/{id}/finished-project': async ({ user, kal }) => {
    await getBody(user.post(`/kals/${kal.id}/milestones`, { percent: 100 }));
  },
  'GET /projects/{id}/recolor': async ({ user }) => {
    const { id } = await publishDrawnProject(user, ['#224F7A']);
    await waitUntil(
      async () => (await getBody(user.get(`/projects/${id}`))).recolorable,
    );
    return { id, colors: '#B5502D' };
  },
  'POST /error-reports': async () => ({
    appVersion: '1.1.0',
    positions: ['1:200'],
  }),
  'GET /notebook': async () => ({ status: 'queued' }),
  'GET /kals': async () => ({ status: 'active' }),
  'GET /projects': async () => ({ fiber: 'wool' }),
  'GET /stash/suggestions/best': async () => ({ fiber: 'wool' }),
  'GET /stash/suggestions': async () => ({ fiber: 'wool' }),
  'GET /open/{path}': async () => ({ path: 'home' }),
  'GET /legal/{name}': async () => ({ name: 'terms' }),
};

/** The record that `{id}` names. */
function getRecordId(path: string, records: Records) {
  const idsByPrefix = {
    '/projects': records.project.id,
    '/videos': records.video.id,
    '/comments': records.comment.id,
    '/stash': records.yarn.id,
    '/notebook': records.entry.id,
    '/counters': records.entry.counters[0].id,
    '/kals': records.kal.id,
    '/messages': records.message.id,
    '/conversations': records.message.conversationId,
    '/threads': records.message.conversationId,
    '/moderation/reports': records.report.id,
    '/moderation/actions': records.action.id,
    '/moderation/terms': records.action.id,
  };
  return path.includes('/{id}')
    ? idsByPrefix[path.split('/{id}')[0]]
    : undefined;
}

function getFieldValues({
  user,
  otherUser,
  project,
  yarn,
  step,
  milestone,
}: Records) {
  const photoUrl = project.photos[0].url;
  return {
    ...buildStashYarn(),
    ...buildProjectYarn(),
    ...buildKalRequest({ clock: systemClock }),
    username: user.username,
    password: user.password,
    currentPassword: user.password,
    newPassword: user.password,
    refreshToken: user.refreshToken,
    email: `${user.username}@example.com`,
    code: '123456',
    codeVerifier: CODE_VERIFIER,
    redirect_uri: PLATFORM_REDIRECT_URL,
    userId: otherUser.id,
    targetId: otherUser.id,
    ownerId: user.id,
    projectId: project.id,
    yarnId: yarn.id,
    stashYarnId: yarn.id,
    additionId: yarn.id,
    purchasedOn: '2026-05-01',
    requestId: user.id,
    stepId: step.id,
    milestoneId: milestone.id,
    itemId: 'button',
    giftItemId: 'button',
    key: photoUrl.split('/').at(-1),
    photoUrl,
    photoUrls: [photoUrl],
    coverUrl: photoUrl,
    avatarUrl: photoUrl,
    patternUrl: 'https://example.com/pattern',
    craft: 'knit',
    difficulty: 'easy',
    palette: yarn.colorHex,
    date: getDay({ clock: systemClock }, 2),
    finishByDate: getDay({ clock: systemClock }, 2),
    contrasts: [],
    extraColorHexes: [yarn.colorHex],
    finishedOn: getDay({ clock: systemClock }, -1),
    replyToId: undefined,
    signature: undefined,
    through: new Date().toISOString(),
    limit: 1,
    cursor: undefined,
  };
}

function getNotebookValues({ project, kal, entry, note }: Records) {
  const today = getDay({ clock: systemClock }, 0);
  return {
    notebookEntryId: entry.id,
    noteId: note.id,
    counterId: entry.counters[0].id,
    linkedCounterId: entry.counters[0].id,
    sourceProjectId: project.id,
    kalId: kal.id,
    changeId: undefined,
    removedYarnIds: [entry.id],
    removedCounterIds: [entry.id],
    startedOn: today,
    finishBy: today,
    createdAt: note.createdAt,
  };
}

/** Only the routes of a pattern file wait for one to be rendered. */
async function getPatternValues(path: string, { user, entry }: Records) {
  if (path.startsWith('/readings')) {
    const position = {
      page: 1,
      zoom: 2,
      x: 0.5,
      y: 0.5,
      savedAt: entry.createdAt,
    };
    const bar = createBar({ id: entry.id, page: 1 }, 0.5, []);
    return {
      documentId: entry.id,
      entryId: entry.id,
      position,
      savedMarks: [buildMark()],
      savedBars: [bar],
      removedIds: [user.id],
    };
  }
  if (!path.startsWith('/pattern-files/{id}')) {
    return { patternFileId: null };
  }
  const { id } = await getBody(uploadPattern(user));
  await waitUntil(
    async () => (await user.get(`/pattern-files/${id}/pages/1`)).status === 200,
  );
  return { id, number: '1' };
}

/** Fills every field of a JSON schema, from `values` where that has the field's name. */
function buildValue(name: string, schema, values: object) {
  if (name in values) {
    return values[name];
  }
  if (schema.anyOf) {
    return buildValue(name, schema.anyOf[0], values);
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([key, field]) => [
          key,
          buildValue(key, field, values),
        ]),
      );
    case 'array':
      return [buildValue('', schema.items, values)];
    case 'integer':
    case 'number':
      return 5;
    case 'boolean':
      return true;
    default:
      return schema.enum?.[0] ?? 'Harbor';
  }
}

/** Builds a valid request for an operation of the OpenAPI document. */
export async function buildSampleRequest(
  { method, path, operation },
  records: Records,
) {
  const values = {
    ...getNotebookValues(records),
    ...getFieldValues(records),
    id: getRecordId(path, records),
    ...(await getPatternValues(path, records)),
    ...(await ROUTE_SETUPS[`${method} ${path}`]?.(records)),
  };
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const queryParameters = operation.parameters.filter(
    parameter => parameter.in === 'query',
  );
  return {
    pathValues: Object.fromEntries(
      [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, values[name]]),
    ),
    query: Object.fromEntries(
      queryParameters.map(({ name, schema }) => [
        name,
        buildValue(name, schema, values),
      ]),
    ),
    // A body's `id` names a new record, not the one in the path.
    body:
      bodySchema &&
      buildValue('', bodySchema, { ...values, id: values.id && randomUUID() }),
  };
}
