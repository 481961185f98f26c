import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { createLink } from '../../src/navigation/links';
import { MemoryRealtime } from '../memory-api/memory-realtime';
import { MemoryServer } from '../memory-api/memory-server';
import { launchApp, pressControl } from './support/launch-app';

// The bottom sheet's mock has no portal, so a sheet renders inside the screen that it hides.
configure({ defaultIncludeHiddenElements: true });

let server;
let session;
let comments;
beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
  comments = [];
  server.routes['GET /projects/:id/comments'] = () => ({
    items: comments,
    nextCursor: null,
  });
});

test('a card opens its project before the server answers', async () => {
  await server.publishProject(session);
  server.routes['GET /projects/:id'] = () => new Promise(() => {});
  await launchApp(server, { session });

  await pressControl(/^Ember beanie by/);

  expect(
    await screen.findByRole('heading', { name: 'Ember beanie' }),
  ).toBeOnTheScreen();
});

test('Share offers the project’s web link with its picture', async () => {
  const { id } = await server.publishProject(session);
  const { device } = await launchApp(server, {
    session,
    path: `projects/${id}`,
  });

  await pressControl('Share');
  await screen.findByText('Attach this picture');
  screen.UNSAFE_getAllByType(Image).forEach(image => fireEvent(image, 'load'));
  await pressControl('Share');

  expect(device.sharing.shareLink).toHaveBeenCalledWith({
    title: `Ember beanie by ${session.user.username}`,
    url: `https://wool.example/open/projects/${id}`,
    imageUri: 'data:image/jpeg',
  });
});

test('a comment can be copied', async () => {
  const { id, createdAt } = await server.publishProject(session);
  const author = server.createSession('fernloop').user;
  comments.push({ id: 'comment', author, createdAt, body: 'Lovely cables' });
  const { device } = await launchApp(server, {
    session,
    path: `projects/${id}`,
  });

  await pressControl('Options for fernloop’s comment');
  await pressControl('Copy text');

  expect(device.sharing.copyText).toHaveBeenCalledWith('Lovely cables');
});

test('a tap on a photo opens it full screen', async () => {
  const { id } = await server.publishProject(session);
  await launchApp(server, { session, path: `projects/${id}` });

  await pressControl('Photo 1 of 1');

  expect(
    await screen.findByRole('button', { name: 'Close' }),
  ).toBeOnTheScreen();
});

test('a comment shows on the open project when its notification arrives', async () => {
  const realtime = new MemoryRealtime();
  const { id, createdAt } = await server.publishProject(session);
  await launchApp(server, { session, realtime, path: `projects/${id}` });
  await screen.findByText('Write the first comment');

  const author = server.createSession('fernloop').user;
  comments.push({ id: 'comment', author, createdAt, body: 'Lovely cables' });
  act(() =>
    realtime.emit('notifications:changed', { type: 'added', key: 'comment:1' }),
  );

  expect(await screen.findByText('Lovely cables')).toBeOnTheScreen();
});

test('a second link to the comments opens them again', async () => {
  const { id } = await server.publishProject(session);
  const path = `projects/${id}/comments`;
  const { device } = await launchApp(server, { session, path });
  await pressControl('Close');

  act(() => device.incomingLinks.emit(createLink(path)));

  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
});

async function openProjectWithNotes(patternNotes) {
  const { id } = await server.publishProject(session, { patternNotes });
  await launchApp(server, { session, path: `projects/${id}` });
}

test('a web link in the notes opens without the punctuation after it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openProjectWithNotes('Tubular cast-on (https://example.com/a?b=1).');

  await pressControl('https://example.com/a?b=1', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/a?b=1');
});

test('a shared link in the notes opens in the app', async () => {
  server.createSession('fernloop');
  await openProjectWithNotes('Dyed by woolgather://users/fernloop');

  await pressControl('woolgather://users/fernloop', 'link');

  expect(
    await screen.findByRole('heading', { name: 'fernloop' }),
  ).toBeOnTheScreen();
});

test('a photo that failed to load is requested again on reconnecting', async () => {
  const realtime = new MemoryRealtime();
  await server.publishProject(session);
  await launchApp(server, { session, realtime });
  await screen.findByText('Ember beanie');
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);

  await act(async () => realtime.connect());

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});
