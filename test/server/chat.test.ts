import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { messages } from '../../server/src/chat/messages.table.ts';
import {
  createChat,
  sendDirectMessage,
} from '../support/conversation-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();

describe('sending', () => {
  test('the recipient receives the acknowledged message without subscribing', async () => {
    const chat = await createChat(server);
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
    const chat = await createChat(server);
    await chat.sendMessages(4);
    expect(await chat.listBodies(chat.recipient)).toEqual([
      'Row 4',
      'Row 3',
      'Row 2',
      'Row 1',
    ]);
  });

  test('simultaneous senders get consecutive sequences', async () => {
    const { senderSocket, recipientSocket, conversationId } =
      await createChat(server);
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
    const chat = await createChat(server);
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
    const chat = await createChat(server);
    const { id } = await sendDirectMessage(chat.recipient, chat.sender, 'Mine');
    expect((await chat.sendMessage('Copy', { id })).error.code).toBe(
      'id_conflict',
    );
    expect((await chat.sendMessage('Next')).message.sequence).toBe(2);
  });

  test('2,000 emoji arrive whole', async () => {
    const chat = await createChat(server);
    const body = '👩‍👩‍👧'.repeat(2000);
    await chat.sendMessage(body);
    expect((await chat.recipientSocket.waitForEvent('message:new')).body).toBe(
      body,
    );
  });

  test('invalid payloads are refused with a message', async () => {
    const { senderSocket, conversationId } = await createChat(server);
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
    const { senderSocket, conversationId } = await createChat(server);
    const { error } = await senderSocket.sendMessage({
      kalId: conversationId,
      body: 'Hi',
    });
    expect(error.code).toBe('not_found');
  });

  test('an outsider finds no trace of the thread', async () => {
    const { conversationId, historyPath, sendMessage } =
      await createChat(server);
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
    const chat = await createChat(server);
    await chat.sendMessages(30);
    expect((await chat.sendMessage('31')).error).toEqual({
      code: 'rate_limited',
      message: 'Try again later',
    });
    await server.advanceClock(60);
    expect((await chat.sendMessage('31')).message.sequence).toBe(31);
  });

  test('a retry is answered at the limit', async () => {
    const chat = await createChat(server);
    const [{ message }] = await chat.sendMessages(30);
    expect(await chat.sendMessage(message.body, { id: message.id })).toEqual({
      message,
    });
  });
});

describe('history', () => {
  test('paging is not shifted by a new message', async () => {
    const chat = await createChat(server);
    await chat.sendMessages(4);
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
    const chat = await createChat(server);
    const { message } = await chat.sendMessage('Oops');
    await chat.sender.delete(`/messages/${message.id}`);
    expect(
      (await chat.recipientSocket.waitForEvent('message:deleted')).id,
    ).toBe(message.id);
    expect(await chat.listBodies(chat.recipient)).toEqual([]);
  });

  test('a retry does not restore a deleted message', async () => {
    const chat = await createChat(server);
    const { message } = await chat.sendMessage('Oops');
    await chat.sender.delete(`/messages/${message.id}`);
    await chat.sendMessage('Oops', { id: message.id });
    expect(await chat.listBodies(chat.recipient)).toEqual([]);
  });

  test('the recipient cannot delete the sender’s message', async () => {
    const chat = await createChat(server);
    const { message } = await chat.sendMessage('Mine');
    expect(
      (await chat.recipient.delete(`/messages/${message.id}`)).status,
    ).toBe(403);
  });

  test('a hidden message is seen only by its sender', async () => {
    const chat = await createChat(server);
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
