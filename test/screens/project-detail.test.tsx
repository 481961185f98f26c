import { beforeEach, expect, test } from '@jest/globals';
import { act, configure, screen } from '@testing-library/react-native';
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

test('a comment shows on the open project when its notification arrives', async () => {
  const realtime = new MemoryRealtime();
  const { id, createdAt } = await server.publishProject(session);
  await launchApp(server, { session, realtime, path: `projects/${id}` });
  await screen.findByText('Write the first comment');

  const author = server.createSession('fernloop').user;
  comments.push({ id: 'comment', author, createdAt, body: 'Lovely cables' });
  act(() => realtime.emit('notifications:changed'));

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
