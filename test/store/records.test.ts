import { describe, test } from 'vitest';
import {
  cacheChanged,
  expireAllQueries,
} from '../../src/services/cache/changes.ts';
import {
  queryConversation,
  queryConversations,
  queryMessages,
} from '../../src/services/chatEndpoints.ts';
import { queryComments } from '../../src/services/engagementEndpoints.ts';
import {
  queryKal,
  queryKalFinishers,
  queryKalMembers,
} from '../../src/services/kalEndpoints.ts';
import { queryMilestones } from '../../src/services/milestoneEndpoints.ts';
import {
  queryNotifications,
  queryUnreadNotifications,
} from '../../src/services/notificationEndpoints.ts';
import {
  queryProject,
  queryProjects,
  queryRelatedProjects,
} from '../../src/services/projectEndpoints.ts';
import { safetyEndpoints } from '../../src/services/safetyEndpoints.ts';
import { userEndpoints } from '../../src/services/userEndpoints.ts';
import {
  queryVideo,
  queryVideos,
  videoEndpoints,
} from '../../src/services/videoEndpoints.ts';
import { fetchQuery } from '../../src/store/cache/queryThunks.ts';
import { queueWrite } from '../../src/store/outbox/outboxThunks.ts';
import { getBody } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import { createKal } from '../support/kal-fixtures.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createVideo,
  shouldSkipUploadTests,
  uploadClip,
} from '../support/video-fixtures.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();
const skipsUploads = await shouldSkipUploadTests();

const FEED = queryProjects({ sort: 'newest' });
const UNAVAILABLE = {
  status: 503,
  code: 'unavailable',
  message: 'Try again soon',
};

function findItem(phone, query, id) {
  return phone.getData(query)?.items.find(item => item.id === id);
}

/** A project, and a phone that has it on Home and on its maker's profile. */
async function openProjectCards({ isMakersPhone = false } = {}) {
  const [maker, visitor] = await server.createUsers(2);
  const { id } = await publishProject(maker);
  const phone = await launchPhone(isMakersPhone ? maker : visitor);
  const portfolio = queryProjects({ ownerId: maker.id, sort: 'newest' });
  await phone.visitQueries(FEED, portfolio);
  return {
    maker,
    visitor,
    phone,
    path: `/projects/${id}`,
    target: { type: 'project', id },
    detail: queryProject(id),
    listCards: () => [FEED, portfolio].map(query => findItem(phone, query, id)),
  };
}

describe.concurrent('a project', () => {
  test('its like count is the same on its page and its cards', async ({
    expect,
  }) => {
    const { visitor, phone, path, target, detail, listCards } =
      await openProjectCards({ isMakersPhone: true });
    await visitor.put(`${path}/like`);
    await phone.openQueries(detail);
    phone.dispatch(queueWrite('like', { target, liked: true }));
    await phone.waitForOutbox();

    const expected = { liked: true, likeCount: 2 };
    expect([phone.getData(detail), ...listCards()]).toMatchObject([
      expected,
      expected,
      expected,
    ]);
  });

  test('an edit seen on its page reaches its cards', async ({ expect }) => {
    const { maker, phone, path, detail, listCards } = await openProjectCards();
    const { url } = await uploadPhoto(maker, { color: '#B5502D' });
    await maker.patch(path, { title: 'Ember hat', photoUrls: [url] });
    await phone.openQueries(detail);

    const expected = { title: 'Ember hat', cover: { url } };
    expect(listCards()).toMatchObject([expected, expected]);
  });

  test('a 404 on its page removes its cards', async ({ expect }) => {
    const { maker, phone, path, detail, listCards } = await openProjectCards();
    await maker.delete(path);
    await phone.openQueries(detail);

    expect(phone.getQueryState(detail).error.status).toBe(404);
    expect(listCards()).toEqual([undefined, undefined]);
  });

  test('a 404 for its related projects removes its cards and no list', async ({
    expect,
  }) => {
    const { maker, phone, path, target, listCards } = await openProjectCards();
    const related = queryRelatedProjects(target.id);
    await phone.openQueries(related);
    await maker.delete(path);
    await phone.dispatch(fetchQuery(related, 'background'));

    expect(listCards()).toEqual([undefined, undefined]);
    expect(phone.getData(FEED)).toBeDefined();
  });

  test('its comment count is the same on all its cards', async ({ expect }) => {
    const { maker, phone, path, listCards } = await openProjectCards();
    await getBody(maker.post(`${path}/comments`, { body: 'Blocked at last' }));
    await phone.dispatch(
      fetchQuery(
        queryProjects({ ownerId: maker.id, sort: 'newest' }),
        'refresh',
      ),
    );

    expect(listCards().map(card => card.commentCount)).toEqual([1, 1]);
  });

  test('a reply to the viewer joins its open comments', async ({ expect }) => {
    const { maker, visitor, phone, path, target } = await openProjectCards();
    const { id } = await getBody(
      visitor.post(`${path}/comments`, { body: 'Which yarn?' }),
    );
    const comments = queryComments(target);
    await phone.openQueries(comments);
    await getBody(
      maker.post(`${path}/comments`, { body: 'Harbor', replyToId: id }),
    );

    await expect.poll(() => phone.getData(comments).items).toHaveLength(2);
  });

  test('a response that predates a like does not undo it', async ({
    expect,
  }) => {
    const { phone, target, listCards } = await openProjectCards();
    phone.intercept = async (name, send) => {
      const response = await send();
      if (name === 'GET /projects') {
        phone.dispatch(queueWrite('like', { target, liked: true }));
        await phone.waitForOutbox();
      }
      return response;
    };
    await phone.dispatch(fetchQuery(FEED, 'refresh'));

    expect(listCards()).toMatchObject([{ likeCount: 1 }, { likeCount: 1 }]);
  });

  test('a like shows after an offline restart', async ({ expect }) => {
    const { phone, target, listCards } = await openProjectCards();
    phone.dispatch(queueWrite('like', { target, liked: true }));
    await phone.waitForOutbox();
    phone.setOnline(false);
    await phone.restartApp();

    expect(listCards()).toMatchObject([{ liked: true }, { liked: true }]);
  });

  test('reopened at once, its comments and their count agree with the server', async ({
    expect,
  }) => {
    const { maker, phone, path, target, detail } = await openProjectCards();
    const postComment = body =>
      getBody(maker.post(`${path}/comments`, { body }));
    const deleted = await postComment('First');
    await phone.visitQueries(detail, queryComments(target));
    await postComment('Second');
    await postComment('Third');
    await maker.delete(`/comments/${deleted.id}`);
    await phone.openQueries(detail, queryComments(target));

    expect(phone.getData(queryComments(target)).items).toMatchObject([
      { body: 'Third' },
      { body: 'Second' },
    ]);
    expect(phone.getData(detail).commentCount).toBe(2);
  });

  test('its maker’s new photo reaches its cards with no request for them', async ({
    expect,
  }) => {
    const { maker, phone, listCards } = await openProjectCards({
      isMakersPhone: true,
    });
    await phone.openQueries(FEED);
    const requestCount = phone.countRequests('GET /projects');
    const { url: avatarUrl } = await uploadPhoto(maker);
    await phone.runMutation(userEndpoints.endpoints.updateProfile, {
      bio: 'Socks',
      avatarUrl,
    });
    await phone.waitUntilSettled();

    expect(listCards()).toMatchObject([
      { owner: { avatarUrl } },
      { owner: { avatarUrl } },
    ]);
    expect(phone.countRequests('GET /projects')).toBe(requestCount);
  });
});

describe.concurrent('a video', () => {
  async function openPager() {
    const [maker, visitor] = await server.createUsers(2);
    const { id } = await createVideo(server, maker);
    const phone = await launchPhone(visitor);
    await phone.visitQueries(queryVideos(), queryVideo(id));
    return { maker, phone, id };
  }

  test('a 404 removes it from the pager', async ({ expect }) => {
    const { maker, phone, id } = await openPager();
    await maker.delete(`/videos/${id}`);
    await phone.openQueries(queryVideo(id));

    expect(findItem(phone, queryVideos(), id)).toBeUndefined();
  });

  test('refreshing the list updates its counts everywhere', async ({
    expect,
  }) => {
    const { maker, phone, id } = await openPager();
    await maker.put(`/videos/${id}/like`);
    await maker.post(`/videos/${id}/comments`, { body: 'Thanks' });
    await phone.dispatch(fetchQuery(queryVideos(), 'refresh'));

    expect(phone.getData(queryVideo(id))).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
  });

  test.skipIf(skipsUploads)(
    'one’s own joins the pager when its processing ends out of view',
    async ({ expect }) => {
      const maker = await server.createUser();
      const phone = await launchPhone(maker);
      await phone.visitQueries(queryVideos());
      const { url } = await getBody(uploadClip(maker));
      const { id } = await phone.runMutation(
        videoEndpoints.endpoints.createVideo,
        { url },
      );
      await server.runJobs();
      await phone.openQueries(queryVideos());

      await expect
        .poll(() => findItem(phone, queryVideos(), id))
        .toMatchObject({ status: 'published' });
    },
  );
});

describe.concurrent('another member', () => {
  async function openThread() {
    const context = await openProjectCards();
    const { threadId: id } = await sendDirectMessage(
      context.maker,
      context.visitor,
      'Hello',
    );
    const history = queryMessages({ kind: 'conversation', id });
    await context.phone.visitQueries(
      queryConversations(),
      queryConversation(id),
      history,
    );
    return { ...context, history, conversation: queryConversation(id) };
  }

  test('who blocks the viewer leaves the viewer’s cards and conversations, also offline', async ({
    expect,
  }) => {
    const { maker, visitor, phone, history, conversation, listCards } =
      await openThread();
    await maker.put(`/blocks/${visitor.id}`);
    await phone.waitUntil(() => !phone.getData(conversation));
    phone.setOnline(false);
    await phone.restartApp();

    expect(listCards()[0]).toBeUndefined();
    expect(phone.getData(queryConversations()).items).toEqual([]);
    expect(phone.getData(history).items).toEqual([]);
  });

  test('who is unblocked returns', async ({ expect }) => {
    const { maker, phone, history } = await openThread();
    await phone.openQueries(history);
    await phone.runMutation(safetyEndpoints.endpoints.blockUser, maker.id);
    await phone.runMutation(safetyEndpoints.endpoints.unblockUser, maker.id);
    await phone.waitUntilSettled();

    expect(phone.getData(history).items).toMatchObject([{ body: 'Hello' }]);
  });

  test('who deletes their account leaves the open thread', async ({
    expect,
  }) => {
    const { maker, phone, history, conversation } = await openThread();
    await phone.openQueries(history, conversation);
    await maker.delete('/me', { password: maker.password });

    await expect
      .poll(() =>
        JSON.stringify([phone.getData(history), phone.getData(conversation)]),
      )
      .not.toContain(maker.username);
  });

  test('whose message arrives on Home can be read after an offline restart', async ({
    expect,
  }) => {
    const [sender, recipient] = await server.createUsers(2);
    const phone = await launchPhone(recipient);
    const { threadId: id } = await sendDirectMessage(
      sender,
      recipient,
      'Cast on yet?',
    );
    const history = queryMessages({ kind: 'conversation', id });
    await phone.waitUntil(() => phone.getData(history));
    phone.setOnline(false);
    await phone.restartApp();

    expect(phone.getData(history).items).toMatchObject([
      { body: 'Cast on yet?' },
    ]);
  });
});

test('a deleted finish leaves other members’ timeline, gallery, Activity and badge', async ({
  expect,
}) => {
  const kal = await createKal(server);
  const { id } = await kal.postMilestone(kal.host, 100);
  await server.runJobs();
  const phone = await launchPhone(kal.member);
  const lists = [
    queryMilestones(kal.id),
    queryKalFinishers(kal.id),
    queryNotifications(),
  ];
  const listCounts = () => [
    ...lists.map(list => phone.getData(list).items.length),
    phone.getData(queryKal(kal.id)).finisherCount,
    phone.getData(queryUnreadNotifications()).unreadKeys.length,
  ];
  await phone.openQueries(
    ...lists,
    queryKal(kal.id),
    queryUnreadNotifications(),
  );
  expect(listCounts()).toEqual([1, 1, 1, 1, 1]);

  await kal.host.delete(`${kal.path}/milestones/${id}`);
  await server.runJobs();

  await expect.poll(listCounts).toEqual([0, 0, 0, 0, 0]);
});

test('members with equal progress are in the server’s order', async ({
  expect,
}) => {
  const kal = await createKal(server);
  const phone = await launchPhone(kal.member);
  const members = queryKalMembers(kal.id);
  await phone.openQueries(members);
  const usersById = [kal.host, kal.member].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  for (const user of usersById) {
    await kal.postMilestone(user, 10);
  }

  await expect
    .poll(() => phone.getData(members).items)
    .toEqual(await kal.listItems(kal.member, 'members'));
});

describe.concurrent('a paged list', () => {
  /** A portfolio of three pages, of which the first is loaded. */
  async function openPortfolio() {
    const maker = await server.createUser();
    const photoUrls = [(await uploadPhoto(maker)).url];
    for (const title of ['First', 'Second', 'Third']) {
      await publishProject(maker, { title, photoUrls });
    }
    const phone = await launchPhone(maker);
    const list = queryProjects({ ownerId: maker.id, sort: 'newest', limit: 1 });
    await phone.openQueries(list);
    return {
      phone,
      list,
      loadNextPage: () => phone.dispatch(fetchQuery(list, 'nextPage')),
      listTitles: () => phone.getData(list).items.map(item => item.title),
    };
  }

  test('a background refresh requests the first page and keeps the others', async ({
    expect,
  }) => {
    const { phone, list, loadNextPage, listTitles } = await openPortfolio();
    await loadNextPage();
    await loadNextPage();
    await phone.dispatch(fetchQuery(list, 'background'));

    expect(phone.countRequests('GET /projects')).toBe(4);
    expect(listTitles()).toEqual(['Third', 'Second', 'First']);
  });

  test('after hours out of view, a background refresh drops the later pages', async ({
    expect,
  }) => {
    const { phone, list, loadNextPage, listTitles } = await openPortfolio();
    await loadNextPage();
    const fetchedAtMs = Date.now() - 2 * 3_600_000;
    phone.dispatch(cacheChanged([entry => ({ ...entry, fetchedAtMs })]));
    await phone.dispatch(fetchQuery(list, 'background'));

    expect(listTitles()).toEqual(['Third']);
  });

  test('a failed page is loaded again by itself', async ({ expect }) => {
    const { phone, list, loadNextPage, listTitles } = await openPortfolio();
    phone.failRequests('GET /projects');
    await loadNextPage();

    await expect.poll(listTitles).toEqual(['Third', 'Second']);
    expect(phone.getQueryState(list).error).toBeUndefined();
  });

  test('after a 503 at launch it shows its saved copy with the error, and recovers', async ({
    expect,
  }) => {
    const { phone } = await openProjectCards();
    await phone.restartApp();
    phone.failRequests('GET /projects', { failure: UNAVAILABLE });
    await phone.openQueries(FEED);
    expect(phone.getQueryState(FEED)).toMatchObject({
      isSavedCopy: true,
      error: UNAVAILABLE,
    });

    await expect
      .poll(() => phone.getQueryState(FEED))
      .toMatchObject({ isSavedCopy: false, error: undefined });
  });
});

describe.concurrent('an expired query', () => {
  test('is not fetched while out of view', async ({ expect }) => {
    const { phone } = await openProjectCards();
    const requestCount = phone.countRequests('GET /projects');
    phone.dispatch(cacheChanged([expireAllQueries]));
    await phone.waitUntil(() => phone.countRequests('GET /me') > 1);

    expect(phone.countRequests('GET /projects')).toBe(requestCount);
  });

  test('is fetched once for a burst of events', async ({ expect }) => {
    const { phone } = await openProjectCards();
    await phone.openQueries(FEED);
    const requestCount = phone.countRequests('GET /projects');
    for (let index = 0; index < 50; index++) {
      phone.dispatch(cacheChanged([expireAllQueries]));
    }
    await phone.waitUntilSettled();

    expect(phone.countRequests('GET /projects')).toBe(requestCount + 1);
  });
});
