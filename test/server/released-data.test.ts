import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../../server/src/core/database/migrate.ts';
import { selectDrafts } from '../../src/store/draftsSlice.ts';
import { getDraftDetails } from '../../src/store/draftValues.ts';
import { publishDraft } from '../../src/store/publishDraft.ts';
import { getBody, TestUser } from '../support/api-client.ts';
import { HeadlessPhone } from '../support/headless-phone.ts';
import {
  getFixturePath,
  loadReleasedPhone,
  readFixture,
  RELEASE,
} from '../support/release-fixtures.ts';
import { createUpgradedServer } from '../support/released-server.ts';

/** Derived from other tables, so a release may regroup, rebuild or drop them. The responses below cover them. */
const DERIVED_TABLES = [
  'notifications',
  'project_needs',
  'project_search',
  'rate_limits',
];
const DERIVED_COLUMNS = ['kals.search_text'];

const server = await createUpgradedServer();
afterAll(server.close);

const { ids } = RELEASE;
const rowsByTable = readFixture('database.json');

async function signIn(username) {
  const user = Object.assign(new TestUser(server.url), { username });
  await user.startSession();
  return user;
}

describe('migrating the database of release 1.0.0', () => {
  // Drizzle skips a migration that is dated before the last one applied.
  test('applies every later migration', async () => {
    const { rows } = await server.database.execute(
      'select hash from drizzle.__drizzle_migrations order by id',
    );
    const files = readMigrationFiles({
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
    expect(rows).toEqual(files.map(({ hash }) => ({ hash })));
  });

  test.each(
    Object.keys(rowsByTable).filter(table => !DERIVED_TABLES.includes(table)),
  )('keeps every row and value of %s', async table => {
    const columns = Object.keys(rowsByTable[table][0])
      .filter(name => !DERIVED_COLUMNS.includes(`${table}.${name}`))
      .map(name => `"${name}"`);
    const { rows: lostRows } = await server.database.$client.query(
      `select ${columns} from json_populate_recordset(null::${table}, $1)
       except select ${columns} from ${table}`,
      [JSON.stringify(rowsByTable[table])],
    );
    expect(lostRows).toEqual([]);
  });
});

describe('the upgraded server', () => {
  let user;
  beforeAll(async () => {
    await server.runJobs();
    await server.runSweeps();
    await server.runJobs();
    user = await signIn('yarnfox');
  });

  test('finishes the jobs that were queued', async () => {
    const { rows } = await server.database.$client.query(
      'select task_identifier from graphile_worker.jobs where id <= $1',
      [readFixture('jobs.json').length],
    );
    expect(rows).toEqual([]);
  });

  test.each(['category=hat', 'q=toques', 'q=fernloop', 'palette=B0502B'])(
    'finds a released project by %s',
    async query => {
      const { items } = await getBody(user.get(`/projects?${query}`));
      expect(items.map(item => item.title)).toContain('Ember beanie');
    },
  );

  test('keeps the phone signed in', async () => {
    const { refreshToken } = JSON.parse(
      readFixture('phone-storage.json')['session#0'],
    ).value;
    const { body } = await server.guest.post('/auth/refresh', { refreshToken });
    expect(body.user.id).toBe(ids.users.yarnfox);
  });

  const { '/notifications': activity, ...responses } = readFixture(
    'responses.json',
    server.url,
  );

  test.each(Object.entries(responses))(
    'answers GET %s with all that the release did',
    async (path, expected) => {
      expect(await getBody(user.get(path))).toMatchObject(expected);
    },
  );

  // A grouped entry takes the time of its latest action, which is milliseconds before its own.
  test('lists the Activity that the release did', async () => {
    expect((await getBody(user.get('/notifications'))).items).toMatchObject(
      activity.items.map(item => ({
        ...item,
        createdAt: expect.stringContaining(item.createdAt.split('T')[0]),
      })),
    );
  });

  test('exports all that the release did', async () => {
    const expected = readFixture('account-export.json', server.url);
    expect(await getBody(user.get('/me/export'))).toMatchObject({
      ...expected,
      exportedAt: expect.any(String),
      sessions: expect.arrayContaining(
        expected.sessions.map(session => expect.objectContaining(session)),
      ),
    });
  });

  test('imports the release’s stash CSV without loss', async () => {
    const importer = await server.createUser();
    const csv = await readFile(getFixturePath('stash.csv'));
    const { rows } = await getBody(
      importer.uploadFile('/stash/import/preview', csv, 'stash.csv'),
    );
    await getBody(
      importer.post('/stash/import', { yarns: rows.map(row => row.yarn) }),
    );

    const { items } = readFixture('responses.json')['/stash/all'];
    expect((await getBody(importer.get('/stash/all'))).items).toEqual(
      expect.arrayContaining(
        items.map(yarn =>
          expect.objectContaining({
            ...yarn,
            id: expect.any(String),
            ownerId: importer.id,
            photoUrl: null,
            updatedAt: expect.any(String),
          }),
        ),
      ),
    );
  });

  test('keeps every media file but the originals of transcoded clips', async () => {
    const listFiles = async directory =>
      (await readdir(directory, { recursive: true }))
        .filter(path => !path.endsWith('.clip'))
        .map(path => basename(path));
    expect(await listFiles(server.mediaDirectory)).toEqual(
      expect.arrayContaining(await listFiles(getFixturePath('media'))),
    );
  });

  test('finds a KAL by a word of its name', async () => {
    const { items } = await getBody(user.get('/kals?scope=mine&q=midwinter'));
    expect(items).toMatchObject([{ id: ids.kals.mystery }]);
  });

  test('serves a project’s photos', async () => {
    const { cover } = await getBody(user.get(`/projects/${ids.projects.own}`));
    for (const url of [cover.url, cover.thumbUrl]) {
      expect((await server.guest.get(url)).status).toBe(200);
    }
  });

  test.each([
    ['a blocked member’s project', `/projects/${ids.projects.blocked}`],
    ['a suspended member', '/users/spambobbin'],
    ...['hiddenByReports', 'hiddenByModerator'].flatMap(state =>
      ['project', 'video', 'kal'].map(type => [
        `a ${type} that is ${state}`,
        `/${type}s/${ids[state][type]}`,
      ]),
    ),
  ])('still hides %s', async (_description, path) => {
    expect((await user.get(path)).status).toBe(404);
  });

  test.each([
    ['hiddenByReports', 'under_review'],
    ['hiddenByModerator', 'removed'],
  ])('opens every item that was %s as %s', async (fixtureName, state) => {
    for (const [type, id] of Object.entries(ids[fixtureName])) {
      expect(
        await getBody(
          user.get(`/content-status?targetType=${type}&targetId=${id}`),
        ),
      ).toMatchObject({ state });
    }
  });

  test('still lists for moderators what three reports hid', async () => {
    const moderator = await signIn('steekwarden');
    const { items } = await getBody(
      moderator.get('/moderation/reports?limit=100'),
    );
    expect(items.map(report => report.targetId)).toEqual(
      expect.arrayContaining(Object.values(ids.hiddenByReports)),
    );
  });
});

describe('the phone of release 1.0.0, on the upgraded server', () => {
  const phone = new HeadlessPhone(server.url);
  let user;
  beforeAll(async () => {
    user = await signIn('yarnfox');
    await loadReleasedPhone(phone.device, server.url);
    await phone.launchApp();
    return () => phone.closeApp();
  });

  function sendDraft(title) {
    const draft = selectDrafts(phone.state).find(item => item.title === title);
    return phone.dispatch(publishDraft(draft, getDraftDetails(draft)));
  }

  test('sends its counters to the notebook', async () => {
    await phone.waitForOutbox();
    const { items } = await getBody(user.get('/notebook?status=active'));
    expect(items).toMatchObject([{ counters: [{ count: 12 }, { count: 3 }] }]);
  });

  test('publishes its draft with both photos', async () => {
    expect((await sendDraft('Bracken shawl')).photos).toHaveLength(2);
  });

  test('saves its edit, and keeps a field that another phone has filled since', async () => {
    const credit = { patternName: 'Quayside' };
    await getBody(user.patch(`/projects/${ids.projects.own}`, credit));
    expect(await sendDraft('Harbor watch cap')).toMatchObject({
      id: ids.projects.own,
      title: 'Harbor watch cap',
      ...credit,
    });
  });

  test('deducts nothing more for a publish whose answer it had lost', async () => {
    const yarnPath = `/stash/${ids.stashYarns.drafted}`;
    const { skeins } = await getBody(user.get(yarnPath));
    await sendDraft('Rust mitts');
    expect(await getBody(user.get(yarnPath))).toMatchObject({ skeins });
  });
});
