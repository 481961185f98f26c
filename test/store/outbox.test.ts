import { subDays } from 'date-fns/subDays';
import { describe, test } from 'vitest';
import { createLocalBilling } from '../../dev/device/localBilling.ts';
import { accountEndpoints } from '../../src/services/accountEndpoints.ts';
import { queryWallet } from '../../src/services/billingEndpoints.ts';
import { queryConversations } from '../../src/services/chatEndpoints.ts';
import { UNKNOWN_ERROR_CODE } from '../../src/services/errors.ts';
import { queryKal } from '../../src/services/kalEndpoints.ts';
import {
  projectEndpoints,
  queryProject,
} from '../../src/services/projectEndpoints.ts';
import { markThreadRead } from '../../src/store/chatThunks.ts';
import { writeRetried } from '../../src/store/outbox/outboxSlice.ts';
import { queueWrite, sendWrite } from '../../src/store/outbox/outboxThunks.ts';
import { refreshPremium } from '../../src/store/premiumThunks.ts';
import { signedOut, viewerUpdated } from '../../src/store/sessionSlice.ts';
import { readStoredSession } from '../../src/store/storage/storedSession.ts';
import { getBody } from '../support/api-client.ts';
import {
  sendDirectMessage,
  startConversation,
} from '../support/conversation-fixtures.ts';
import { createKal } from '../support/kal-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import {
  buyProduct,
  createStoreTransaction,
  getBalance,
  sendStoreEvent,
} from '../support/purchase-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';
import { createVideo } from '../support/video-fixtures.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

const listStatuses = phone =>
  phone.state.outbox.writes.map(write => write.status);

describe.concurrent('messages', () => {
  /** An offline phone whose three messages have timed out. */
  async function failThreeMessages() {
    const [sender, recipient] = await server.createUsers(2);
    const id = await startConversation(sender, recipient);
    const phone = await launchPhone(sender);
    const queueMessage = (body, ageMs = 0) => {
      const action = queueWrite('message', {
        thread: { kind: 'conversation', id },
        body,
      });
      action.payload.createdAt = new Date(Date.now() - ageMs).toISOString();
      phone.dispatch(action);
    };
    phone.setOnline(false);
    ['1', '2', '3'].forEach(body => queueMessage(body, 32_000));
    const listStoredBodies = async () =>
      (await getBody(recipient.get(`/conversations/${id}/messages`))).items
        .map(item => item.body)
        .reverse();
    return { phone, queueMessage, listStoredBodies };
  }

  test('a new one leaves after those that timed out', async ({ expect }) => {
    const { phone, queueMessage, listStoredBodies } = await failThreeMessages();
    queueMessage('4');
    phone.setOnline(true);
    await phone.waitForOutbox();

    expect(await listStoredBodies()).toEqual(['1', '2', '3', '4']);
  });

  test('those that timed out wait for a tap, also after a restart', async ({
    expect,
  }) => {
    const { phone } = await failThreeMessages();
    phone.setOnline(true);
    await phone.restartApp();

    expect(listStatuses(phone)).toEqual(['failed', 'failed', 'failed']);
  });

  test('a tap on the last sends them all in order', async ({ expect }) => {
    const { phone, listStoredBodies } = await failThreeMessages();
    phone.setOnline(true);
    phone.dispatch(writeRetried(phone.state.outbox.writes[2]));
    await phone.waitForOutbox();

    expect(await listStoredBodies()).toEqual(['1', '2', '3']);
  });

  test('one read offline stays read, on the phone and then on the server', async ({
    expect,
  }) => {
    const [sender, recipient] = await server.createUsers(2);
    const { threadId, sequence } = await sendDirectMessage(
      sender,
      recipient,
      'Hello',
    );
    const phone = await launchPhone(recipient);
    await phone.openQueries(queryConversations());
    phone.setOnline(false);
    phone.dispatch(markThreadRead(threadId, sequence));
    await phone.restartApp();
    expect(phone.getData(queryConversations()).items).toMatchObject([
      { unreadCount: 0 },
    ]);

    phone.setOnline(true);
    await phone.waitForOutbox();
    expect(await getBody(recipient.get('/conversations/unread-count'))).toEqual(
      { unreadCount: 0 },
    );
  });
});

describe.concurrent('likes and comments', () => {
  async function openProject() {
    const [maker, visitor] = await server.createUsers(2);
    const { id } = await publishProject(maker);
    const phone = await launchPhone(visitor);
    await phone.openQueries(queryProject(id));
    return {
      maker,
      phone,
      target: { type: 'project', id },
      getShownProject: () => phone.getData(queryProject(id)),
      getStoredProject: () => getBody(visitor.get(`/projects/${id}`)),
    };
  }

  test('made offline, they show at once and are sent after a restart', async ({
    expect,
  }) => {
    const { phone, target, getShownProject, getStoredProject } =
      await openProject();
    const expected = { liked: true, likeCount: 1, commentCount: 1 };
    phone.setOnline(false);
    phone.dispatch(queueWrite('like', { target, liked: true }));
    phone.dispatch(queueWrite('comment', { target, body: 'Lovely' }));
    expect(getShownProject()).toMatchObject(expected);

    await phone.restartApp();
    phone.setOnline(true);
    await phone.waitForOutbox();
    expect(await getStoredProject()).toMatchObject(expected);
  });

  test('many presses of one heart offline make one request', async ({
    expect,
  }) => {
    const { phone, target } = await openProject();
    phone.setOnline(false);
    [true, false, true].forEach(liked =>
      phone.dispatch(queueWrite('like', { target, liked })),
    );
    phone.setOnline(true);
    await phone.waitForOutbox();

    expect(phone.requestLog.filter(name => name.endsWith('/like'))).toEqual([
      `PUT /projects/${target.id}/like`,
    ]);
  });

  test('a refused like is rolled back', async ({ expect }) => {
    const { phone, target, getShownProject } = await openProject();
    phone.failRequests('PUT', {
      failure: { status: 403, code: 'forbidden', message: 'No' },
    });
    phone.dispatch(queueWrite('like', { target, liked: true }));
    await phone.waitForOutbox();

    expect(getShownProject()).toMatchObject({ liked: false, likeCount: 0 });
  });

  test.for([
    ['a lost answer', { isDelivered: true }],
    [
      'a proxy’s error page',
      { failure: { code: UNKNOWN_ERROR_CODE, message: '502' } },
    ],
    [
      'a rate limit',
      { failure: { status: 429, code: 'rate_limited', message: 'Later' } },
    ],
  ])('a comment is stored once after %s', async ([, fault], { expect }) => {
    const { phone, target, getShownProject, getStoredProject } =
      await openProject();
    phone.failRequests('POST', fault);
    phone.dispatch(queueWrite('comment', { target, body: 'Lovely' }));
    await phone.waitForOutbox();

    expect([getShownProject(), await getStoredProject()]).toMatchObject([
      { commentCount: 1 },
      { commentCount: 1 },
    ]);
  });

  test('a refused comment keeps its text and the reason', async ({
    expect,
  }) => {
    const { maker, phone, target } = await openProject();
    await maker.delete(`/projects/${target.id}`);
    phone.dispatch(queueWrite('comment', { target, body: 'Lovely' }));
    await phone.waitForOutbox();
    await phone.restartApp();

    expect(phone.state.outbox.writes).toMatchObject([
      { payload: { body: 'Lovely' }, failure: { code: 'not_found' } },
    ]);
  });
});

describe.concurrent('milestones', () => {
  test('posted offline, they move the member’s progress at once and arrive in order', async ({
    expect,
  }) => {
    const kal = await createKal(server);
    const phone = await launchPhone(kal.member);
    await phone.openQueries(queryKal(kal.id));
    phone.setOnline(false);
    for (const percent of [20, 60, 100]) {
      phone.dispatch(queueWrite('milestone', { kalId: kal.id, percent }));
    }
    expect(phone.getData(queryKal(kal.id)).membership.progress).toBe(100);

    phone.failRequests('POST');
    phone.setOnline(true);
    await phone.waitForOutbox();
    expect(await kal.listItems(kal.host, 'milestones')).toMatchObject([
      { percent: 100 },
      { percent: 60 },
      { percent: 20 },
    ]);
  });
});

describe.concurrent('paying', () => {
  test('a purchase whose request is dropped is credited with no restart or reconnection', async ({
    expect,
  }) => {
    const user = await server.createUser();
    const billing = createLocalBilling(server.url, async () => undefined);
    const phone = await launchPhone(user, { billing });
    await phone.openQueries(queryWallet());
    const transactionId = await createStoreTransaction(user, 'tokens_50');
    phone.failRequests('POST /purchases');

    expect(
      await phone.dispatch(sendWrite('purchase', { transactionId })),
    ).toMatchObject({ status: 'waiting' });
    await phone.waitForOutbox();
    expect(phone.getData(queryWallet())).toMatchObject({ balance: 50 });
    expect(await billing.getUnfinished(user.id)).toEqual([]);
  });

  test('a gift whose answer is lost stays pending across a restart, and is charged once', async ({
    expect,
  }) => {
    const [maker, giver] = await server.createUsers(2);
    const video = await createVideo(server, maker);
    await buyProduct(giver, 'tokens_50');
    const phone = await launchPhone(giver);
    phone.failRequests('POST /videos', { isDelivered: true });
    await phone.dispatch(
      sendWrite('gift', { videoId: video.id, giftItemId: 'yarn-ball' }),
    );
    phone.setOnline(false);
    await phone.restartApp();
    expect(listStatuses(phone)).toEqual(['sending']);

    phone.setOnline(true);
    await phone.waitForOutbox();
    expect(await getBalance(giver)).toBe(40);
  });

  /** A phone that restarts offline two days after its plan's date. */
  async function restartPastExpiry({ isCancelled }) {
    const user = await server.createUser();
    const transactionId = await buyProduct(user, 'premium_monthly');
    if (isCancelled) {
      await sendStoreEvent(user, transactionId, 'cancel');
    }
    const phone = await launchPhone(user);
    await phone.dispatch(refreshPremium());
    phone.setOnline(false);
    await phone.restartApp();
    const premiumUntil = subDays(new Date(), 2).toISOString();
    phone.dispatch(
      viewerUpdated({ ...phone.state.session.viewer, premiumUntil }),
    );
    await phone.dispatch(refreshPremium());
    return phone.state;
  }

  test('offline, a cancelled plan ends on its date and is still known not to renew', async ({
    expect,
  }) => {
    const { session, billing } = await restartPastExpiry({ isCancelled: true });
    expect(session.viewer.premium).toBe(false);
    expect(billing.membership.subscription.renewalPlanId).toBeNull();
  });

  test('offline, a renewing plan lasts past its date', async ({ expect }) => {
    const { session } = await restartPastExpiry({ isCancelled: false });
    expect(session.viewer.premium).toBe(true);
  });
});

describe.concurrent('the account', () => {
  const waitForSignOut = phone =>
    phone.waitUntil(() => !phone.state.session.viewer);
  const hasAccountData = ({ device }, user) =>
    [...device.storage.rows.keys()].some(key => key.includes(user.id));

  test('signing out offline ends the session once the phone is back online', async ({
    expect,
  }) => {
    const phone = await launchPhone(await server.createUser());
    const { refreshToken } = await readStoredSession(phone.device.storage);
    phone.setOnline(false);
    phone.dispatch(signedOut());
    await waitForSignOut(phone);
    await phone.restartApp();
    phone.setOnline(true);
    await phone.waitForOutbox();

    expect(
      await server.guest.post('/auth/refresh', { refreshToken }),
    ).toMatchObject({ status: 401 });
  });

  test('a deletion whose answer is lost erases the phone’s data and says so', async ({
    expect,
  }) => {
    const user = await server.createUser();
    const phone = await launchPhone(user);
    phone.failRequests('DELETE /me', { isDelivered: true });
    await phone.runMutation(accountEndpoints.endpoints.deleteAccount, {
      password: user.password,
    });
    await waitForSignOut(phone);

    expect(phone.state.session.revocation.code).toBe('account_deleted');
    expect(hasAccountData(phone, user)).toBe(false);
  });

  test('a deletion elsewhere erases this phone’s data', async ({ expect }) => {
    const user = await server.createUser();
    const phone = await launchPhone(user);
    await phone.device.files.writeText(`${user.id}/drafts/photo.jpg`, 'bytes');
    await user.delete('/me', { password: user.password });
    await waitForSignOut(phone);

    expect(hasAccountData(phone, user)).toBe(false);
    expect(phone.device.files.contents.size).toBe(0);
  });

  test('an expired sign-in keeps unsent writes for the next one', async ({
    expect,
  }) => {
    const user = await server.createUser();
    const { id } = await publishProject(user);
    const phone = await launchPhone(user);
    phone.setOnline(false);
    phone.dispatch(
      queueWrite('like', { target: { type: 'project', id }, liked: true }),
    );
    const { refreshToken } = await readStoredSession(phone.device.storage);
    await server.guest.post('/auth/logout', { refreshToken });
    phone.setOnline(true);
    await waitForSignOut(phone);

    const signedInPhone = await launchPhone(user, {
      storage: phone.device.storage,
    });
    await signedInPhone.waitForOutbox();
    expect(await getBody(user.get(`/projects/${id}`))).toMatchObject({
      liked: true,
    });
  });

  test('deleting a project succeeds although its answer is lost', async ({
    expect,
  }) => {
    const user = await server.createUser();
    const { id } = await publishProject(user);
    const phone = await launchPhone(user);
    await phone.visitQueries(queryProject(id));
    phone.failRequests('DELETE', { isDelivered: true });
    await phone.runMutation(projectEndpoints.endpoints.deleteProject, id);

    expect(phone.getData(queryProject(id))).toBeUndefined();
  });
});
