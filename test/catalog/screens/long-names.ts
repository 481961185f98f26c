import { randomInt } from 'node:crypto';
import { getBody, type TestUser } from '../../support/api-client.ts';
import {
  sendDirectMessage,
  startConversation,
} from '../../support/conversation-fixtures.ts';
import { buildKalRequest, getDay } from '../../support/kal-fixtures.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../../support/project-fixtures.ts';
import { createEntry } from '../../support/notebook-fixtures.ts';
import { createStashYarn } from '../../support/stash-fixtures.ts';
import { pressButton, type CatalogScreen } from '../catalog-screen.ts';
import type { Community } from '../community.ts';
import { savePattern } from './premium.ts';

const TITLE =
  'Great-grandmother Wilhelmina’s extraordinarily complicated Orenburg bridal shawl';
const KAL_NAME = 'The international midwinter stranded colorwork extravaganza!';
const COLOR_NAME = 'Thunderstorm over the Outer Hebrides at midnight';
const YARN_NAME = 'Hand-dyed superwash Bluefaced Leicester and mulberry silk';
const SENTENCE =
  'I ripped back the whole edging twice and would happily do it again: https://example.com/patterns/shetland-wedding-shawl';

function createLongNamedUser({ server }: Community) {
  return server.createUser({
    username: `woolly_mammoth_${randomInt(10_000, 100_000)}`,
    premium: true,
  });
}

async function createKal(
  { server }: Community,
  host: TestUser,
  projectId: string,
) {
  const { id } = await getBody(
    host.post('/kals', buildKalRequest(server, { name: KAL_NAME, projectId })),
  );
  await getBody(
    host.post(`/kals/${id}/steps`, {
      title: TITLE,
      notes: SENTENCE,
      date: getDay(server, 2),
      targetPercent: 50,
    }),
  );
  await getBody(
    host.post(`/kals/${id}/milestones`, { percent: 45, note: SENTENCE }),
  );
  return id;
}

/** Creates a subscriber whose screens show names at or near their length limits. */
export async function createLongNamesSession(community: Community) {
  const [user, maker, blockedUser] = await Promise.all(
    [1, 2, 3].map(() => createLongNamedUser(community)),
  );
  const yarnNames = { colorName: COLOR_NAME, name: YARN_NAME };
  const { id: projectId } = await publishProject(maker, {
    title: TITLE,
    difficulty: 'intermediate',
    yarns: [
      buildProjectYarn({
        ...yarnNames,
        colorHex: '#1F4E79',
        yardsNeeded: 12_450,
      }),
    ],
    patternName: TITLE,
    patternNotes: SENTENCE,
  });
  const { id: yarnId } = await createStashYarn(user, {
    ...yarnNames,
    skeins: 128.5,
    location: TITLE,
  });
  const { id: entryId } = await createEntry(user, {
    title: TITLE,
    sourceProjectId: projectId,
    counters: [
      {
        name: TITLE.slice(0, 40),
        count: 99_999,
        reminders: [{ text: TITLE, firstCount: 99_999 }],
      },
    ],
  });
  const kalId = await createKal(community, maker, projectId);
  await getBody(user.post(`/kals/${kalId}/join`));
  await getBody(
    maker.post(`/projects/${projectId}/comments`, { body: SENTENCE }),
  );
  await getBody(user.put(`/blocks/${blockedUser.id}`));
  await sendDirectMessage(maker, user, SENTENCE);
  const conversationId = await startConversation(user, maker);

  const screens: CatalogScreen[] = [
    { name: 'profile', route: 'Profile', params: { username: maker.username } },
    { name: 'project', route: 'ProjectDetail', params: { projectId } },
    {
      name: 'project-comments',
      route: 'ProjectDetail',
      params: { projectId },
      steps: [pressButton('1 comment')],
    },
    { name: 'kals', route: 'Kals' },
    { name: 'kal', route: 'KalDetail', params: { kalId } },
    {
      name: 'kal-schedule',
      route: 'KalDetail',
      params: { kalId, section: 'schedule' },
    },
    { name: 'entry', route: 'NotebookEntry', params: { entryId } },
    { name: 'stash', route: 'Stash' },
    { name: 'yarn', route: 'StashYarn', params: { yarnId } },
    { name: 'suggestions', route: 'Suggestions', params: { yarnId } },
    { name: 'messages', route: 'Messages' },
    { name: 'conversation', route: 'Conversation', params: { conversationId } },
    { name: 'blocked-members', route: 'BlockedMembers' },
    {
      name: 'saved-patterns',
      route: 'SavedPatterns',
      startRoute: 'ProjectDetail',
      params: { projectId },
      steps: [savePattern, phone => phone.openLink('saved')],
    },
  ];
  return { user, screens };
}
