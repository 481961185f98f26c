import { sql } from 'drizzle-orm';
import { RealtimeGateway } from '../../server/src/realtime/realtime.gateway.ts';
import {
  sendDirectMessage,
  startConversation,
} from '../support/conversation-fixtures.ts';
import { createVideo } from '../support/video-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

const FAILED_CAPTION = 'Failed to send · Tap to retry';

async function createConversation(server) {
  const viewer = await server.createUser({ username: 'yarnfox' });
  const peer = await server.createUser({ username: 'fernloop' });
  const id = await startConversation(viewer, peer);
  return {
    viewer,
    peer,
    id,
    listStoredBodies: async () =>
      (await peer.get(`/conversations/${id}/messages`)).body.items
        .map(item => item.body)
        .reverse(),
  };
}

async function sendMessage(phone, body) {
  await phone.getField('Message').fill(body);
  await phone.getButton('Send').click();
}

/** The list recycles its views, so their order on screen is not their order in the document. */
function listTextsTopToBottom(locator) {
  return locator.evaluateAll(elements =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map(element => element.textContent),
  );
}

test('two members find each other by username and chat live', async ({
  server,
  phone,
  addPhone,
}) => {
  const peerPhone = await addPhone();
  await phone.launchApp(await server.createUser({ username: 'yarnfox' }));
  await peerPhone.launchApp(await server.createUser({ username: 'fernloop' }));

  await phone.getButton('Messages').click();
  await phone.getButton('New message').click();
  await phone.getField('Username').fill('fern');
  await phone.getButton('Start conversation').click();
  await expect(
    phone.getText('No verified member has that username'),
  ).toBeVisible();
  await phone.getField('Username').fill('FernLoop');
  await phone.getButton('Start conversation').click();
  await sendMessage(phone, 'Which cast-on did you use?');

  await expect(peerPhone.getButton('Messages, 1 unread')).toBeVisible();
  await peerPhone
    .getButton('Notification: yarnfox. Which cast-on did you use?')
    .click();
  await expect(peerPhone.getText('Today · New messages')).toBeVisible();
  await sendMessage(peerPhone, 'German twisted');
  await expect(phone.getButton(/^German twisted/)).toBeVisible();

  await peerPhone.getButton('Back').click();
  await peerPhone.getButton('Messages').click();
  await expect(peerPhone.getText('You: German twisted')).toBeVisible();
});

test('acceptance check 11: a message sent in airplane mode fails, and retry sends it', async ({
  server,
  phone,
}) => {
  const { viewer, id, listStoredBodies } = await createConversation(server);
  await phone.page.clock.install();
  await phone.launchApp(viewer, `messages/${id}`);
  await expect(phone.getText('No messages yet')).toBeVisible();

  await phone.goOffline();
  await sendMessage(phone, 'On the plane with socks');
  await expect(phone.getText('Sending…')).toBeVisible();
  await phone.page.clock.fastForward(30_000);
  await expect(phone.getText(FAILED_CAPTION)).toBeVisible();
  await phone.expectAccessible();

  await phone.goOnline();
  await phone.getText(FAILED_CAPTION).click();
  await expect(
    phone.getButton(/^On the plane with socks \d+:\d\d/),
  ).toBeVisible();
  expect(await listStoredBodies()).toEqual(['On the plane with socks']);
});

test('after going offline mid-chat, the thread catches up in the server’s order', async ({
  server,
  phone,
}) => {
  const { viewer, peer, id } = await createConversation(server);
  await phone.launchApp(viewer, `messages/${id}`);
  await sendDirectMessage(peer, viewer, 'Row 1');
  await expect(phone.getText('Row 1')).toBeVisible();

  await phone.goOffline();
  await sendMessage(phone, 'Row 4');
  await sendDirectMessage(peer, viewer, 'Row 2');
  await sendDirectMessage(peer, viewer, 'Row 3');
  await phone.goOnline();

  await expect
    .poll(() => listTextsTopToBottom(phone.getText(/^Row \d$/)))
    .toEqual(['Row 1', 'Row 2', 'Row 3', 'Row 4']);
  await expect(phone.getText('Sending…')).toBeHidden();
});

test('the chat continues after the access token expires', async ({
  server,
  phone,
}) => {
  const { viewer, peer, id, listStoredBodies } =
    await createConversation(server);
  await phone.launchApp(viewer, `messages/${id}`);
  await sendMessage(phone, 'First');
  await expect.poll(listStoredBodies).toEqual(['First']);

  await server.advanceClock(15 * 60, peer);
  await sendMessage(phone, 'Second');
  await expect.poll(listStoredBodies).toEqual(['First', 'Second']);

  await server.advanceClock(15 * 60, peer);
  server.app.get(RealtimeGateway).disconnectExpiredSockets();
  await sendDirectMessage(peer, viewer, 'Third');
  await expect(phone.getText('Third')).toBeVisible();
});

test('the outbox, the draft and recent history survive a restart offline', async ({
  server,
  phone,
}) => {
  const { viewer, peer, listStoredBodies } = await createConversation(server);
  await sendDirectMessage(peer, viewer, 'How is the sleeve?');
  await phone.page.clock.install();
  await phone.launchApp(viewer, 'messages');
  await phone.getButton(/^fernloop/).click();
  await expect(phone.getText('Today · New messages')).toBeVisible();
  await phone.goOffline();
  await sendMessage(phone, 'Nearly done');
  await phone.getField('Message').fill('And the second');

  await phone.restartApp();
  await phone.page.clock.fastForward(30_000);
  await phone.getButton('Messages').click();
  await phone.getText('A message wasn’t sent').click();
  await expect(phone.getText('How is the sleeve?')).toBeVisible();
  await expect(phone.getField('Message')).toHaveValue('And the second');

  await phone.goOnline();
  await phone.getText(FAILED_CAPTION).click();
  await expect
    .poll(listStoredBodies)
    .toEqual(['How is the sleeve?', 'Nearly done']);
});

/** Opens a thread of 5,000 messages and scrolls back through at least five pages. */
async function scrollBackInLongThread(server, phone) {
  const { viewer, peer, id } = await createConversation(server);
  await server.database.execute(sql`
    insert into messages (thread_id, sequence, sender_id, body, created_at)
    select ${id}, sequence, ${viewer.id}, 'Row ' || sequence, now() - interval '1 hour'
    from generate_series(1, 5000) as sequence`);
  await server.database.execute(sql`update threads set last_sequence = 5000`);
  await server.database.execute(
    sql`update thread_members set last_read_sequence = 5000`,
  );
  await phone.launchApp(viewer, `messages/${id}`);
  await expect(phone.getText('Row 5000')).toBeInViewport();

  const rows = phone.getText(/^Row \d+$/);
  await phone.getText('Row 5000').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    expect(await rows.allTextContents()).toContainEqual(
      expect.stringMatching(/^Row 4[0-7]/),
    );
  }).toPass({ intervals: [50] });
  return { viewer, peer, rows };
}

test('a thread of 5,000 messages pages back with few mounted rows', async ({
  server,
  phone,
}) => {
  const { rows } = await scrollBackInLongThread(server, phone);
  expect(await rows.count()).toBeLessThan(60);

  await phone.getButton('Go to the latest message').click();
  await expect(phone.getText('Row 5000')).toBeInViewport();
});

test('after sending from far back in a thread, a reconnection refetches only the newest page', async ({
  server,
  phone,
}) => {
  const { viewer, peer } = await scrollBackInLongThread(server, phone);
  await sendMessage(phone, 'Found it');
  await expect(phone.getButton(/^Found it \d+:\d\d/)).toBeInViewport();

  await phone.goOffline();
  await sendDirectMessage(peer, viewer, 'Well done');
  const requestedUrls = new Set<string>();
  phone.page.on('request', request => requestedUrls.add(request.url()));
  await phone.goOnline();

  await expect(phone.getText('Well done')).toBeInViewport();
  expect(
    [...requestedUrls].filter(url => url.includes('/messages?')),
  ).toHaveLength(1);
});

test('acceptance check 10: a blocked member’s videos disappear, and they cannot start a conversation', async ({
  server,
  phone,
  addPhone,
}) => {
  const { viewer, peer } = await createConversation(server);
  await sendDirectMessage(peer, viewer, 'Buy my destash');
  await createVideo(server, await server.createUser(), 'Turning the heel');
  await createVideo(server, peer, 'Destash tour');
  await phone.launchApp(viewer, 'videos');
  await expect(phone.getText('Destash tour')).toBeInViewport();

  await phone.openLink('messages');
  await phone.getButton(/^fernloop/).click();
  await phone.getButton('Conversation options').click();
  await phone.getButton('Block fernloop').click();
  await phone.getButton('Block').click();
  await expect(phone.getText('No conversations yet')).toBeVisible();

  await phone.getButton('Back').click();
  await expect(phone.getText('Turning the heel')).toBeInViewport();
  await expect(phone.getText('Destash tour')).toHaveCount(0);

  const peerPhone = await addPhone();
  await peerPhone.launchApp(peer, 'messages');
  await peerPhone.getButton('Write a message').click();
  await peerPhone.getField('Username').fill('yarnfox');
  await peerPhone.getButton('Start conversation').click();
  await expect(
    peerPhone.getText('No verified member has that username'),
  ).toBeVisible();
});
