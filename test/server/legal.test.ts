import { PRIVACY_POLICY } from '@woolgather/domain/legal/privacy';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer({
  settings: { contactEmail: 'knit&purl@example.com' },
});

const getPage = name => server.guest.get(`/legal/${name}`);

test('every page in the navigation is served as HTML', async () => {
  const { body } = await getPage('terms');
  const names = [...body.matchAll(/href="([^"]+)"/g)].map(match => match[1]);
  expect(names).toEqual([
    'guidelines',
    'terms',
    'privacy',
    'contact',
    'delete-account',
  ]);
  for (const name of names) {
    expect((await getPage(name)).headers.get('content-type')).toBe(
      'text/html; charset=utf-8',
    );
  }
});

test('a page has the same text as the app', async () => {
  const { body } = await getPage('privacy');
  expect(
    PRIVACY_POLICY.sections.filter(section => !body.includes(section.body)),
  ).toEqual([]);
});

test.each(['contact', 'delete-account'])(
  'the %s page gives the configured address, escaped',
  async name => {
    expect((await getPage(name)).body).toContain('knit&amp;purl@example.com');
  },
);

test('an unknown page answers 404', async () => {
  expect((await getPage('constructor')).status).toBe(404);
});
