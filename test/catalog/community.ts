import { drawPicture } from '../../dev/seed/pictures/draw-picture.ts';
import { seedDatabase } from '../../dev/seed/seed-database.ts';
import { TEST_PASSWORD, TEST_USERNAMES } from '../../dev/seed/test-logins.ts';
import { kals } from '../../server/src/kals/kals.table.ts';
import { projects } from '../../server/src/projects/projects.table.ts';
import { getBody, TestUser } from '../support/api-client.ts';
import { createTestServer } from '../support/create-test-server.ts';
import { listStashYarns } from '../support/stash-fixtures.ts';

function createIdLookup(rows: { id: string }[], getName: (row) => string) {
  return (name: string) => {
    const row = rows.find(candidate => getName(candidate) === name);
    if (!row) {
      throw new Error(`The seed has no record named "${name}"`);
    }
    return row.id;
  };
}

/** Starts a server with the sample community. The ids are those that the `member` test login sees. */
export async function createCommunity() {
  const server = await createTestServer();
  await seedDatabase(server, 'sample');

  async function signIn(login: keyof typeof TEST_USERNAMES) {
    const user = new TestUser(server.url);
    user.username = TEST_USERNAMES[login];
    user.password = TEST_PASSWORD;
    await user.startSession();
    return user;
  }

  const member = await signIn('member');
  const getProjectId = createIdLookup(
    await server.database.select().from(projects),
    project => project.title,
  );
  const { photos } = await getBody(
    member.get(`/projects/${getProjectId('Harbor yoke')}`),
  );
  return {
    server,
    signIn,
    getProjectId,
    getKalId: createIdLookup(
      await server.database.select().from(kals),
      kal => kal.name,
    ),
    getYarnId: createIdLookup(
      await listStashYarns(member),
      yarn => yarn.colorName,
    ),
    getConversationId: createIdLookup(
      (await getBody(member.get('/conversations'))).items,
      conversation => conversation.peer.username,
    ),
    video: (await getBody(member.get('/videos'))).items[0],
    photoUrls: photos.map(photo => photo.url),
    photoFile: {
      name: 'mittens.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawPicture({
        garment: 'mittens',
        texture: 'stockinette',
        motif: 'stars',
        colors: ['#A0283C', '#ECE4D1', '#2A5544'],
      }),
    },
  };
}

export type Community = Awaited<ReturnType<typeof createCommunity>>;
