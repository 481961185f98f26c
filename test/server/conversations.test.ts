import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { threads } from '../../server/src/chat/threads.table.ts';
import { getBody } from '../support/api-client.ts';
import {
  createChat,
  sendDirectMessage,
  startConversation,
} from '../support/conversation-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

describe('unread counts', () => {
  const markRead = (chat, sequence) =>
    chat.recipient.put(`/threads/${chat.conversationId}/read`, { sequence });

  test('only the other member’s messages after the read mark count', async () => {
    const chat = await createChat(server);
    await chat.sendMessages(3);
    await markRead(chat, 1);
    expect((await chat.getConversation(chat.recipient)).unreadCount).toBe(2);
    expect((await chat.getConversation(chat.sender)).unreadCount).toBe(0);
  });

  test('the reader’s other devices receive the read mark', async () => {
    const chat = await createChat(server);
    await chat.sendMessage('Hi');
    await markRead(chat, 1);
    expect(await chat.recipientSocket.waitForEvent('thread:read')).toEqual({
      kind: 'conversation',
      id: chat.conversationId,
      sequence: 1,
      unreadCount: 0,
    });
    expect(await chat.senderSocket.listEvents('thread:read')).toEqual([]);
  });

  test('the read mark never moves back', async () => {
    const chat = await createChat(server);
    await chat.sendMessages(3);
    await markRead(chat, 3);
    await markRead(chat, 1);
    expect((await chat.getConversation(chat.recipient)).unreadCount).toBe(0);
  });

  test('a read mark past the end does not cover later messages', async () => {
    const chat = await createChat(server);
    await markRead(chat, Number.MAX_SAFE_INTEGER);
    await chat.sendMessage('Later');
    expect((await chat.getConversation(chat.recipient)).unreadCount).toBe(1);
  });

  test('the total counts conversations that are not muted', async () => {
    const [recipient, first, second] = await server.createUsers(3);
    await sendDirectMessage(first, recipient, 'One');
    await sendDirectMessage(first, recipient, 'Two');
    const { threadId } = await sendDirectMessage(second, recipient, 'Three');
    await recipient.put(`/threads/${threadId}/mute`, { muted: true });
    expect((await recipient.get('/conversations/unread-count')).body).toEqual({
      unreadCount: 1,
    });
  });
});

describe('conversations', () => {
  test('two members who start one at the same moment share it', async () => {
    const [first, second] = await server.createUsers(2);
    const ids = await Promise.all([
      startConversation(first, second),
      startConversation(second, first),
    ]);
    expect(ids[0]).toBe(ids[1]);
  });

  test('a username is matched whole, in any case, with or without @', async () => {
    const [starter, recipient] = await server.createUsers(2);
    const found = await starter.post('/conversations', {
      username: ` @${recipient.username.toUpperCase()} `,
    });
    const partial = await starter.post('/conversations', {
      username: recipient.username.slice(0, -1),
    });
    expect(found.body.peer.id).toBe(recipient.id);
    expect(partial.status).toBe(404);
  });

  test('an unverified member cannot be messaged', async () => {
    const starter = await server.createUser();
    const { username } = await server.createUser({ verified: false });
    expect((await starter.post('/conversations', { username })).status).toBe(
      404,
    );
  });

  test('a member cannot message themselves', async () => {
    const user = await server.createUser();
    expect(
      (await user.post('/conversations', { username: user.username })).status,
    ).toBe(409);
  });

  test('an empty conversation is listed only for its starter', async () => {
    const { sender, recipient } = await createChat(server);
    expect((await sender.get('/conversations')).body.items).toHaveLength(1);
    expect((await recipient.get('/conversations')).body.items).toEqual([]);
  });

  test('the list pages by the latest message', async () => {
    const [recipient, first, second] = await server.createUsers(3);
    await sendDirectMessage(first, recipient, 'Oldest');
    await sendDirectMessage(second, recipient, 'Middle');
    await sendDirectMessage(first, recipient, 'Newest');
    const firstPage = (await recipient.get('/conversations?limit=1')).body;
    const secondPage = (
      await recipient.get(`/conversations?cursor=${firstPage.nextCursor}`)
    ).body;
    expect(
      [...firstPage.items, ...secondPage.items].map(
        item => item.lastMessage.body,
      ),
    ).toEqual(['Newest', 'Middle']);
  });

  test.each(['sender', 'recipient'])(
    'a block by the %s closes the conversation',
    async blockerRole => {
      const chat = await createChat(server);
      await chat.sendMessage('Before');
      const blocked = blockerRole === 'sender' ? chat.recipient : chat.sender;
      await chat[blockerRole].put(`/blocks/${blocked.id}`);
      expect((await chat.sendMessage('After')).error.code).toBe('not_found');
      expect((await chat.sender.get(chat.historyPath)).status).toBe(404);
      expect((await chat.sender.get('/conversations')).body.items).toEqual([]);
      expect(
        (
          await chat.sender.post('/conversations', {
            username: chat.recipient.username,
          })
        ).status,
      ).toBe(404);
      expect(
        (await chat.recipient.get('/conversations/unread-count')).body
          .unreadCount,
      ).toBe(0);
    },
  );
});

describe('after the other member deletes their account', () => {
  async function purgeAccount(user) {
    await getBody(user.delete('/me', { password: user.password }));
    await server.runJobs();
  }

  async function createOrphanedChat() {
    const chat = await createChat(server);
    await chat.sendMessage('Mine');
    await sendDirectMessage(chat.recipient, chat.sender, 'Theirs');
    await purgeAccount(chat.recipient);
    return chat;
  }

  test('the member’s own half stays under "Deleted member"', async () => {
    const chat = await createOrphanedChat();
    expect(await chat.listBodies(chat.sender)).toEqual(['Mine']);
    expect(await chat.getConversation(chat.sender)).toMatchObject({
      peer: { username: 'Deleted member' },
      peerDeleted: true,
    });
  });

  test('the conversation is read-only', async () => {
    const chat = await createOrphanedChat();
    expect((await chat.sendMessage('Hello?')).error.code).toBe('peer_deleted');
  });

  test('a second deleted member gets a conversation of their own', async () => {
    const { sender } = await createOrphanedChat();
    const secondPeer = await server.createUser();
    await sendDirectMessage(sender, secondPeer, 'Also mine');
    await purgeAccount(secondPeer);
    expect((await sender.get('/conversations')).body.items).toHaveLength(2);
  });

  test('the conversation goes with the second account', async () => {
    const { sender, conversationId } = await createOrphanedChat();
    await purgeAccount(sender);
    expect(
      await server.database.$count(threads, eq(threads.id, conversationId)),
    ).toBe(0);
  });
});
