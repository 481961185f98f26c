import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { launchApp } from './support/launch-app';

let server;
let session;
beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
});

test('pulling to refresh shows a project published since', async () => {
  await server.publishProject(session, { title: 'Ember beanie' });
  await launchApp(server, { session });
  await screen.findByText('Ember beanie');
  await server.publishProject(session, { title: 'Harbor yoke' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Harbor yoke')).toBeOnTheScreen();
});

test('the next page loads at the end, without repeating a project', async () => {
  const first = await server.publishProject(session, { title: 'Ember beanie' });
  const second = await server.publishProject(session, { title: 'Harbor yoke' });
  server.routes['GET /projects'] = ({ query }) =>
    query.cursor === 'next'
      ? { items: [first, second], nextCursor: null }
      : { items: [first], nextCursor: 'next' };

  await launchApp(server, { session });

  await screen.findByText('Harbor yoke');
  expect(screen.getAllByText('Ember beanie')).toHaveLength(1);
});
