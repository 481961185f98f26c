import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import { buildKalRequest } from '../support/kal-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const members = await server.createUsers(3);

const pairs = members.flatMap(blocker =>
  members
    .filter(member => member !== blocker)
    .map(blocked => ({ blocker, blocked })),
);

/** Every member joins, chats and reaches their own one of `percents`. Returns the paths that show the KAL. */
async function createSharedKal(host, percents) {
  const { id } = await getBody(host.post('/kals', buildKalRequest(server)));
  const path = `/kals/${id}`;
  for (const [index, member] of members.entries()) {
    await getBody(member.post(`${path}/join`));
    await getBody(
      member.post(`${path}/milestones`, { percent: percents[index] }),
    );
    const socket = await connectSocket(member);
    await socket.sendMessage({ kalId: id, body: `From ${member.username}` });
    socket.close();
  }
  return ['', '/members', '/finishers', '/milestones', '/messages'].map(
    suffix => path + suffix,
  );
}

/** Gives the members a closed KAL, two active ones, conversations and a project. Returns the paths that show them. */
async function createSharedHistory() {
  const paths = [
    ...(await createSharedKal(members[0], [40, 100, 100])),
    ...(await createSharedKal(members[1], [100, 20, 60])),
    ...(await createSharedKal(members[2], [10, 30, 100])),
  ];
  await getBody(members[0].post(`${paths[0]}/close`));
  const projectPath = `/projects/${(await publishProject(members[0])).id}`;
  for (const { blocker: sender, blocked: recipient } of pairs) {
    const { conversationId } = await sendDirectMessage(
      sender,
      recipient,
      `To ${recipient.username}`,
    );
    paths.push(`/conversations/${conversationId}/messages`);
    await getBody(sender.put(`${projectPath}/like`));
    await getBody(sender.post(`${projectPath}/comments`, { body: 'Lovely' }));
  }
  return [
    ...new Set([
      ...paths,
      projectPath,
      '/kals?scope=mine',
      '/conversations',
      '/conversations/unread-count',
    ]),
  ];
}

/** Returns what each member is shown at each path. */
async function readViews(paths) {
  await server.runJobs();
  const readView = async (member, path) => [
    `${member.username} ${path}`,
    (await member.get(path)).body,
  ];
  return Object.fromEntries(
    await Promise.all(
      members.flatMap(member => paths.map(path => readView(member, path))),
    ),
  );
}

function setBlock({ pairIndex, isBlocked }) {
  const { blocker, blocked } = pairs[pairIndex];
  return getBody(
    blocker.sendRequest(isBlocked ? 'PUT' : 'DELETE', `/blocks/${blocked.id}`),
  );
}

test('any run of blocks and unblocks, once all are lifted, leaves every member’s views as they were', async () => {
  const paths = await createSharedHistory();
  const expectedViews = await readViews(paths);
  const stepArbitrary = fc.record({
    pairIndex: fc.nat(pairs.length - 1),
    isBlocked: fc.constantFrom(true, true, false),
  });
  // The steps of one batch are concurrent.
  const batchArbitrary = fc.array(stepArbitrary, {
    minLength: 1,
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(batchArbitrary, { minLength: 1, maxLength: 5 }),
      async batches => {
        // Starts a new window of the rate limit on blocks.
        await server.advanceClock(60);
        for (const batch of batches) {
          await Promise.all(batch.map(setBlock));
        }
        await server.runJobs();
        await Promise.all(
          pairs.map((_pair, pairIndex) =>
            setBlock({ pairIndex, isBlocked: false }),
          ),
        );
        expect(await readViews(paths)).toEqual(expectedViews);
      },
    ),
    { numRuns: 12 },
  );
}, 120_000);
