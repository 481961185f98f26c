import { randomUUID } from 'node:crypto';
import { secondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { messages } from '../../server/src/chat/messages.table.ts';
import {
  sendDirectMessage,
  startConversation,
} from '../support/conversation-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

/** The sockets connect before the conversation exists, as those of two open apps do. */
async function createChat() {
  const [sender, recipient] = await server.createUsers(2);
  const senderSocket = await connectSocket(sender);
  const recipientSocket = await connectSocket(recipient);
  const conversationId = await startConversation(sender, recipient);
  const historyPath = `/conversations/${conversationId}/messages`;
  return {
    sender,
    recipient,
    senderSocket,
    recipientSocket,
    conversationId,
    historyPath,
    sendMessage: (body, fields = {}) =>
      senderSocket.sendMessage({ conversationId, body, ...fields }),
    listBodies: async user =>
      (await user.get(`${historyPath}?limit=100`)).body.items.map(
        item => item.body,
      ),
    getConversation: async user =>
      (await user.get(`/conversations/${conversationId}`)).body,
  };
}

const sendMessages = (chat, count) =>
  Promise.all(
    Array.from({ length: count }, (_value, index) =>
      chat.sendMessage(`Row ${index + 1}`),
    ),
  );

describe('sending', () => {
  test('the recipient receives the acknowledged message without subscribing', async () => {
    const chat = await createChat();
    const { message } = await chat.sendMessage('  Which cast-on?  ');
    expect(message).toMatchObject({
      conversationId: chat.conversationId,
      senderId: chat.sender.id,
      body: 'Which cast-on?',
      sequence: 1,
    });
    expect(await chat.recipientSocket.waitForEvent('message:new')).toEqual(
      message,
    );
  });

  test('one socket’s messages keep the order of sending', async () => {
    const chat = await createChat();
    await sendMessages(chat, 4);
    expect(await chat.listBodies(chat.recipient)).toEqual([
      'Row 4',
      'Row 3',
      'Row 2',
      'Row 1',
    ]);
  });

  test('simultaneous senders get consecutive sequences', async () => {
    const { senderSocket, recipientSocket, conversationId } =
      await createChat();
    const results = await Promise.all(
      Array.from({ length: 20 }, (_value, index) =>
        (index % 2 ? senderSocket : recipientSocket).sendMessage({
          conversationId,
          body: 'Hi',
        }),
      ),
    );
    expect(
      results
        .map(result => result.message.sequence)
        .sort((first, second) => first - second),
    ).toEqual(Array.from({ length: 20 }, (_value, index) => index + 1));
  });

  test('one id sent from two sockets at once is stored once', async () => {
    const chat = await createChat();
    const secondSocket = await connectSocket(chat.sender);
    const request = {
      id: randomUUID(),
      conversationId: chat.conversationId,
      body: 'Once',
    };
    const [first, second] = await Promise.all([
      chat.senderSocket.sendMessage(request),
      secondSocket.sendMessage(request),
    ]);
    expect(second).toEqual(first);
    expect(await chat.listBodies(chat.recipient)).toEqual(['Once']);
  });

  test('another user’s message id is refused and leaves no gap', async () => {
    const chat = await createChat();
    const { id } = await sendDirectMessage(chat.recipient, chat.sender, 'Mine');
    expect((await chat.sendMessage('Copy', { id })).error.code).toBe(
      'id_conflict',
    );
    expect((await chat.sendMessage('Next')).message.sequence).toBe(2);
  });

  test('2,000 emoji arrive whole', async () => {
    const chat = await createChat();
    const body = '👩‍👩‍👧'.repeat(2000);
    await chat.sendMessage(body);
    expect((await chat.recipientSocket.waitForEvent('message:new')).body).toBe(
      body,
    );
  });

  test('invalid payloads are refused with a message', async () => {
    const { senderSocket, conversationId } = await createChat();
    const payloads = [
      null,
      'text',
      [],
      { body: 'No thread' },
      { conversationId, kalId: conversationId, body: 'Two threads' },
      { conversationId, body: '   ' },
      { conversationId, body: 'k'.repeat(2001) },
      { conversationId, body: 'nul\0' },
      { conversationId, body: 'Hi', id: 'not-a-uuid' },
    ];
    for (const payload of payloads) {
      expect(
        await senderSocket.socket.emitWithAck('message:send', payload),
      ).toMatchObject({
        error: { code: 'invalid', message: expect.any(String) },
      });
    }
  });

  test('a conversation cannot be addressed as a KAL', async () => {
    const { senderSocket, conversationId } = await createChat();
    const { error } = await senderSocket.sendMessage({
      kalId: conversationId,
      body: 'Hi',
    });
    expect(error.code).toBe('not_found');
  });

  test('an outsider finds no trace of the thread', async () => {
    const { conversationId, historyPath, sendMessage } = await createChat();
    const { message } = await sendMessage('Private');
    const outsider = await server.createUser();
    const socket = await connectSocket(outsider);
    const responses = await Promise.all([
      outsider.get(historyPath),
      outsider.get(`/conversations/${conversationId}`),
      outsider.delete(`/messages/${message.id}`),
      outsider.put(`/threads/${conversationId}/read`, { sequence: 1 }),
      outsider.put(`/threads/${conversationId}/mute`, { muted: true }),
    ]);
    expect(responses.map(response => response.status)).toEqual(
      Array(5).fill(404),
    );
    expect(
      (await socket.sendMessage({ conversationId, body: 'Hi' })).error.code,
    ).toBe('not_found');
  });
});

describe('the rate limit', () => {
  test('the 31st message in a minute waits for the next minute', async () => {
    const chat = await createChat();
    await sendMessages(chat, 30);
    expect((await chat.sendMessage('31')).error).toEqual({
      code: 'rate_limited',
      message: 'Try again later',
    });
    await server.advanceClock(60);
    expect((await chat.sendMessage('31')).message.sequence).toBe(31);
  });

  test('a retry is answered at the limit', async () => {
    const chat = await createChat();
    const [{ message }] = await sendMessages(chat, 30);
    expect(await chat.sendMessage(message.body, { id: message.id })).toEqual({
      message,
    });
  });
});

describe('history', () => {
  test('paging is not shifted by a new message', async () => {
    const chat = await createChat();
    await sendMessages(chat, 4);
    const firstPage = (await chat.recipient.get(`${chat.historyPath}?limit=2`))
      .body;
    await chat.sendMessage('Newer');
    const secondPage = (
      await chat.recipient.get(
        `${chat.historyPath}?limit=2&cursor=${firstPage.nextCursor}`,
      )
    ).body;
    expect(secondPage).toMatchObject({
      items: [{ body: 'Row 2' }, { body: 'Row 1' }],
      nextCursor: null,
    });
  });

  test('a deleted message leaves both histories, live', async () => {
    const chat = await createChat();
    const { message } = await chat.sendMessage('Oops');
    await chat.sender.delete(`/messages/${message.id}`);
    expect(
      (await chat.recipientSocket.waitForEvent('message:deleted')).id,
    ).toBe(message.id);
    expect(await chat.listBodies(chat.recipient)).toEqual([]);
  });

  test('a retry does not restore a deleted message', async () => {
    const chat = await createChat();
    const { message } = await chat.sendMessage('Oops');
    await chat.sender.delete(`/messages/${message.id}`);
    await chat.sendMessage('Oops', { id: message.id });
    expect(await chat.listBodies(chat.recipient)).toEqual([]);
  });

  test('the recipient cannot delete the sender’s message', async () => {
    const chat = await createChat();
    const { message } = await chat.sendMessage('Mine');
    expect(
      (await chat.recipient.delete(`/messages/${message.id}`)).status,
    ).toBe(403);
  });

  test('a hidden message is seen only by its sender', async () => {
    const chat = await createChat();
    const { message } = await chat.sendMessage('Reported');
    await server.database
      .update(messages)
      .set({ hidden: true })
      .where(eq(messages.id, message.id));
    expect((await chat.sender.get(chat.historyPath)).body.items).toMatchObject([
      { hidden: true },
    ]);
    expect(await chat.listBodies(chat.recipient)).toEqual([]);
    expect(await chat.getConversation(chat.recipient)).toMatchObject({
      unreadCount: 0,
      lastMessage: null,
    });
  });
});

describe('unread counts', () => {
  const markRead = (chat, sequence) =>
    chat.recipient.put(`/threads/${chat.conversationId}/read`, { sequence });

  test('only the other member’s messages after the read mark count', async () => {
    const chat = await createChat();
    await sendMessages(chat, 3);
    await markRead(chat, 1);
    expect((await chat.getConversation(chat.recipient)).unreadCount).toBe(2);
    expect((await chat.getConversation(chat.sender)).unreadCount).toBe(0);
  });

  test('the reader’s other devices receive the read mark', async () => {
    const chat = await createChat();
    await chat.sendMessage('Hi');
    await markRead(chat, 1);
    expect(await chat.recipientSocket.waitForEvent('thread:read')).toEqual({
      kind: 'conversation',
      id: chat.conversationId,
    });
    expect(await chat.senderSocket.listEvents('thread:read')).toEqual([]);
  });

  test('the read mark never moves back', async () => {
    const chat = await createChat();
    await sendMessages(chat, 3);
    await markRead(chat, 3);
    await markRead(chat, 1);
    expect((await chat.getConversation(chat.recipient)).unreadCount).toBe(0);
  });

  test('a read mark past the end does not cover later messages', async () => {
    const chat = await createChat();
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
    const { sender, recipient } = await createChat();
    expect((await sender.get('/conversations')).body.items).toHaveLength(1);
    expect((await recipient.get('/conversations')).body.items).toEqual([]);
  });

  test('deleting an account removes its conversations with both sides’ messages', async () => {
    const chat = await createChat();
    await chat.sendMessage('Goodbye');
    await chat.recipient.delete('/me', { password: chat.recipient.password });
    await server.advanceClock(30 * secondsInDay);
    await server.runSweeps();
    expect(
      await server.database.$count(
        messages,
        eq(messages.threadId, chat.conversationId),
      ),
    ).toBe(0);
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
      const chat = await createChat();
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
