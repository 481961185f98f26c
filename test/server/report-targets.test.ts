import { beforeAll, describe, expect, test } from 'vitest';
import { AdsService } from '../../server/src/ads/ads.service.ts';
import { findMatchingTerms } from '../../server/src/moderation/filter-terms.service.ts';
import { getBody, TEST_PASSWORD } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import { createKal } from '../support/kal-fixtures.ts';
import {
  postDecision,
  postReport,
  postUndo,
  reportTarget,
} from '../support/moderation-fixtures.ts';
import {
  buildProjectYarn,
  createPhoto,
  publishProject,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';
import { createVideo } from '../support/video-fixtures.ts';

const TEXT = 'Buy followers here';

const server = await startTestServer();
const moderator = await server.createUser({ moderator: true });
const reporters = await server.createUsers(3);

async function createKalWithReporters() {
  const kal = await createKal(server);
  await Promise.all(
    reporters.map(user => getBody(user.post(`${kal.path}/join`))),
  );
  return kal;
}

/** Each returns a target that contains `TEXT`, and the path of a list in which the reporters see it. */
const TARGET_FACTORIES = {
  async project() {
    const { id } = await publishProject(await server.createUser(), {
      title: TEXT,
    });
    return { id, listPath: '/projects' };
  },
  async video() {
    const { id } = await createVideo(server, await server.createUser(), TEXT);
    return { id, listPath: '/videos' };
  },
  async comment() {
    const author = await server.createUser();
    const listPath = `/projects/${(await publishProject(author)).id}/comments`;
    const { id } = await getBody(author.post(listPath, { body: TEXT }));
    return { id, listPath };
  },
  async message() {
    const kal = await createKalWithReporters();
    const socket = await connectSocket(kal.member);
    const { message } = await socket.sendMessage({ kalId: kal.id, body: TEXT });
    socket.close();
    return {
      id: message.id,
      listPath: `${kal.path}/messages`,
      owner: kal.member,
      kal,
    };
  },
  async kal() {
    const { id, host, path } = await createKal(server);
    await getBody(host.patch(path, { description: TEXT }));
    return {
      id,
      listPath: '/kals?scope=discover',
      owner: host,
      ownerListPath: '/kals?scope=mine',
    };
  },
  async milestone() {
    const kal = await createKalWithReporters();
    const { id } = await kal.postMilestone(kal.member, 20, { note: TEXT });
    return { id, listPath: `${kal.path}/milestones`, owner: kal.member };
  },
  async ad() {
    const id = await server.app
      .get(AdsService)
      .addSponsorAd(
        { sponsor: 'Yarn Deals', title: TEXT, linkUrl: 'https://example.com' },
        await createPhoto(),
      );
    return { id, listPath: '/ads' };
  },
};

async function createReportedTarget(type, reportCount) {
  const target = await TARGET_FACTORIES[type]();
  const report = await reportTarget(
    reporters.slice(0, reportCount),
    type,
    target,
  );
  return { ...target, report };
}

async function findInList(user, listPath, id) {
  return (await getBody(user.get(listPath))).items.find(item => item.id === id);
}

const isListed = async ({ id, listPath }) =>
  (await findInList(reporters[0], listPath, id)) !== undefined;

describe.each(Object.keys(TARGET_FACTORIES))('a reported %s', type => {
  test('shows its text in the queue', async () => {
    const { report } = await createReportedTarget(type, 1);
    const group = await findInList(
      moderator,
      '/moderation/reports?limit=100',
      report.id,
    );
    expect(group.content.text).toContain(TEXT);
  });

  test('is hidden by three reports until they are dismissed', async () => {
    const target = await createReportedTarget(type, 3);
    expect(await isListed(target)).toBe(false);
    await getBody(postDecision(moderator, target.report, 'dismiss'));
    expect(await isListed(target)).toBe(true);
  });

  test('is hidden by a moderator until that is undone', async () => {
    const target = await createReportedTarget(type, 1);
    const action = await getBody(
      postDecision(moderator, target.report, 'hide'),
    );
    expect(await isListed(target)).toBe(false);
    await getBody(postUndo(moderator, action));
    expect(await isListed(target)).toBe(true);
  });
});

test.each(['message', 'kal', 'milestone'])(
  'the owner of a hidden %s sees that it is under review',
  async type => {
    const {
      id,
      owner,
      listPath,
      ownerListPath = listPath,
    } = await createReportedTarget(type, 3);
    expect(await findInList(owner, ownerListPath, id)).toMatchObject({
      hidden: true,
    });
  },
);

test.each(['message', 'milestone'])(
  'a %s cannot be reported from outside its KAL',
  async type => {
    const response = await postReport(
      await server.createUser(),
      type,
      await TARGET_FACTORIES[type](),
    );
    expect(response.status).toBe(404);
  },
);

test('a member removed from a KAL can still report its messages', async () => {
  const target = await TARGET_FACTORIES.message();
  await getBody(
    target.kal.host.delete(`${target.kal.path}/members/${reporters[0].id}`),
  );
  expect((await postReport(reporters[0], 'message', target)).status).toBe(201);
});

test('a direct message can be reported after its sender blocks the recipient', async () => {
  const sender = await server.createUser();
  const message = await sendDirectMessage(sender, reporters[0], TEXT);
  await getBody(sender.put(`/blocks/${reporters[0].id}`));
  expect((await postReport(reporters[0], 'message', message)).status).toBe(201);
});

test('an ad has no member to suspend', async () => {
  const { report } = await createReportedTarget('ad', 1);
  expect((await postDecision(moderator, report, 'suspend')).body.code).toBe(
    'cannot_suspend',
  );
});

test('a hidden KAL can be restored after its host has deleted their account', async () => {
  const kal = await createKal(server);
  const report = await getBody(postReport(reporters[0], 'kal', kal));
  const action = await getBody(postDecision(moderator, report, 'hide'));
  await getBody(kal.host.delete('/me', { password: kal.host.password }));
  await server.runJobs();

  await getBody(postUndo(moderator, action));

  expect((await reporters[0].get(kal.path)).status).toBe(200);
});

async function getQueuedText(targetType, target) {
  const report = await getBody(postReport(reporters[0], targetType, target));
  return (
    await findInList(moderator, '/moderation/reports?limit=100', report.id)
  ).reportedText;
}

test('the queue shows a reported KAL’s steps', async () => {
  const kal = await createKal(server);
  await kal.addStep(1, { title: 'Clue 1', notes: TEXT });
  expect(await getQueuedText('kal', kal)).toContain(`Clue 1: ${TEXT}`);
});

test('the queue shows a reported project’s yarn names', async () => {
  const project = await publishProject(await server.createUser(), {
    yarns: [buildProjectYarn({ name: TEXT })],
  });
  expect(await getQueuedText('project', project)).toContain(TEXT);
});

test('suspending the host of a reported KAL hides it from its members', async () => {
  const kal = await createKal(server);
  const report = await getBody(postReport(kal.member, 'kal', kal));
  await getBody(postDecision(moderator, report, 'suspend'));
  expect((await kal.member.get(kal.path)).status).toBe(404);
});

test.each([
  ['kal', 'kal:updated'],
  ['milestone', 'milestone:deleted'],
])('hiding a %s tells the KAL’s open sockets', async (type, eventName) => {
  const kal = await createKal(server);
  const target = type === 'kal' ? kal : await kal.postMilestone(kal.host, 20);
  const report = await getBody(postReport(kal.member, type, target));
  const socket = await connectSocket(kal.member);
  await getBody(postDecision(moderator, report, 'hide'));
  expect(await socket.waitForEvent(eventName)).toMatchObject({
    kalId: kal.id,
  });
  socket.close();
});

describe('the term filter', () => {
  beforeAll(async () => {
    const terms = await Promise.all(
      ['buy followers', 'https://www.Spam.example/offer', '赌博'].map(text =>
        getBody(moderator.post('/moderation/terms', { text })),
      ),
    );
    return () =>
      Promise.all(
        terms.map(({ id }) => moderator.delete(`/moderation/terms/${id}`)),
      );
  });

  async function findHeldGroup(targetId) {
    const { items } = await getBody(
      moderator.get('/moderation/reports?limit=100'),
    );
    return items.find(group => group.targetId === targetId);
  }

  test.each([
    ['BÜY  follow\u200bers!', ['buy followers']],
    ['see shop.spam.example/a.', ['spam.example']],
    ['网上赌博网站', ['赌博']],
    ['rebuy followers', []],
    ['notspam.example, spam.example.org, a spam example', []],
  ])('matches %j with %j', async (text, expected) => {
    expect(await findMatchingTerms(server.database, text)).toEqual(expected);
  });

  test.each(['project', 'comment', 'message', 'kal', 'milestone'])(
    'holds a %s until a moderator lets it through',
    async type => {
      const target = await TARGET_FACTORIES[type]();
      expect(await isListed(target)).toBe(false);
      const group = await findHeldGroup(target.id);
      expect(group.reports).toMatchObject([{ matchedTerm: 'buy followers' }]);
      await getBody(postDecision(moderator, group, 'dismiss'));
      expect(await isListed(target)).toBe(true);
    },
  );

  test('holds an edit, and releases it when the term is edited out', async () => {
    const owner = await server.createUser();
    const path = `/projects/${(await publishProject(owner)).id}`;
    expect(
      (await owner.patch(path, { patternUrl: 'https://spam.example/hat' })).body
        .status,
    ).toBe('hidden');
    expect((await owner.patch(path, { patternUrl: '' })).body.status).toBe(
      'published',
    );
  });

  test('withholds a removed bio until it is rewritten', async () => {
    const user = await server.createUser();
    async function saveAndReadBio(bio) {
      await getBody(user.patch('/me', { bio }));
      return (await reporters[0].get(`/users/${user.username}`)).body.bio;
    }
    expect(await saveAndReadBio(TEXT)).toBe('');
    await getBody(
      postDecision(moderator, await findHeldGroup(user.id), 'hide'),
    );
    expect(await saveAndReadBio(`${TEXT}!`)).toBe('');
    expect(await saveAndReadBio('Socks, mostly')).toBe('Socks, mostly');
  });

  test('shows a held bio to its author', async () => {
    const user = await server.createUser();
    await getBody(user.patch('/me', { bio: TEXT }));
    expect((await user.get(`/users/${user.username}`)).body.bio).toBe(TEXT);
  });

  test('refuses a username', async () => {
    const { body } = await server.guest.post('/auth/register', {
      username: 'buy_followers9',
      password: TEST_PASSWORD,
    });
    expect(body.fields).toEqual({ username: 'Choose another username' });
  });

  test('leaves a direct message alone', async () => {
    const message = await sendDirectMessage(reporters[0], reporters[1], TEXT);
    expect(message.hidden).toBe(false);
  });
});
