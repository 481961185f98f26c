import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ApiError, NETWORK_ERROR_CODE } from '../../src/services/errors';
import { MemoryRealtime } from '../memory-api/memory-realtime';
import { MemoryServer } from '../memory-api/memory-server';
import { throwError } from '../memory-api/state';
import { fillField, launchApp, pressControl } from './support/launch-app';

const FAILED_CAPTION = 'Failed to send · Tap to retry';

const conversationId = randomUUID();
let server;
let session;
let peer;
let realtime;

beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
  peer = server.createSession('fernloop').user;
  realtime = new MemoryRealtime(session.user);
  Object.assign(server.routes, {
    [`GET /conversations/${conversationId}`]: () => ({
      id: conversationId,
      peer,
    }),
    'GET /conversations/:id/messages': ({ id }) => realtime.getMessagePage(id),
    'PUT /threads/:id/read': jest.fn(),
  });
});

const openConversation = () =>
  launchApp(server, { session, realtime, path: `messages/${conversationId}` });
const storePeerMessage = body =>
  realtime.storeMessage(peer, { conversationId, body });
const emitEvent = (name, payload?) =>
  act(async () => realtime.emit(name, payload));
const advanceSeconds = seconds =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function sendMessage(body) {
  await fillField('Message', body);
  await pressControl('Send');
}

function dropAcknowledgements() {
  return jest
    .spyOn(realtime, 'handleSend')
    .mockImplementation(async request => {
      realtime.storeMessage(session.user, request);
      throw new ApiError({ code: NETWORK_ERROR_CODE, message: 'Timeout' });
    });
}

test('a message that arrives is shown and marked as read', async () => {
  await openConversation();
  await screen.findByText('No messages yet');
  await emitEvent('message:new', storePeerMessage('Cast on yet?'));

  expect(await screen.findByText('Cast on yet?')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.routes['PUT /threads/:id/read']).toHaveBeenCalledWith(
      expect.objectContaining({ body: { sequence: 1 } }),
    ),
  );
});

test('a gap in the sequence fetches the missed message', async () => {
  await openConversation();
  await screen.findByText('No messages yet');
  storePeerMessage('Missed');
  await emitEvent('message:new', storePeerMessage('Heard'));

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('a message that arrives while the history loads is kept', async () => {
  const stalePage = realtime.getMessagePage(conversationId);
  let sendResponse;
  server.routes['GET /conversations/:id/messages'] = () =>
    new Promise(resolve => (sendResponse = resolve));
  await openConversation();
  await waitFor(() => expect(sendResponse).toBeDefined());
  await emitEvent('message:new', storePeerMessage('In between'));
  await act(async () => sendResponse(stalePage));

  expect(await screen.findByText('In between')).toBeOnTheScreen();
});

test('an unacknowledged message fails after 30 seconds, not before', async () => {
  dropAcknowledgements();
  await openConversation();
  await sendMessage('Hello');

  await advanceSeconds(29);
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await advanceSeconds(1);
  expect(screen.getByText(FAILED_CAPTION)).toBeOnTheScreen();
});

test('a retry after a lost acknowledgement does not double the message', async () => {
  const handleSend = dropAcknowledgements();
  await openConversation();
  await sendMessage('Hello');
  await advanceSeconds(30);
  handleSend.mockRestore();
  await pressControl(/Tap to retry/);

  await waitFor(() =>
    expect(screen.queryByText(/Sending…|Tap to retry/)).toBeNull(),
  );
  expect(realtime.messages).toHaveLength(1);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('catching up clears a failed message that the server did store', async () => {
  dropAcknowledgements();
  await openConversation();
  await sendMessage('Hello');
  await advanceSeconds(30);
  await emitEvent('connect');

  await waitFor(() => expect(screen.queryByText(FAILED_CAPTION)).toBeNull());
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a refused message keeps its text and shows the reason', async () => {
  realtime.handleSend = async () =>
    throwError(429, 'rate_limited', 'Try again later');
  await openConversation();
  await sendMessage('Hello');

  expect(
    await screen.findByText(/^Failed to send: Try again later/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a message over the length limit cannot be sent', async () => {
  await openConversation();
  await fillField('Message', 'k'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
