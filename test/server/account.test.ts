import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createAccountsCommand } from '../../server/src/account/accounts.commands.ts';
import { LIST_SECTIONS } from '../../server/src/account/export-sections.ts';
import {
  createActiveMember,
  listUserReferences,
} from '../support/account-fixtures.ts';
import { ApiClient, getBody } from '../support/api-client.ts';
import { runCommand } from '../support/operator.ts';
import { obtainCredentials } from '../support/platform-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { buildStashYarn } from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function selectRows(query, parameters = []) {
  return (await server.database.$client.query(query, parameters)).rows;
}

const deleteAccount = user =>
  getBody(user.delete('/me', { password: user.password }));

describe('the export', () => {
  let activity;
  let data;
  beforeAll(async () => {
    activity = await createActiveMember(server);
    data = await getBody(activity.member.get('/me/export'));
  });

  test('omits only bookkeeping and what other people did', async () => {
    const exportedReferences = Object.values(LIST_SECTIONS).map(
      ({ parentColumn }) =>
        `${getTableName(parentColumn.table)}.${toSnakeCase(parentColumn.name)}`,
    );
    const omittedReferences = (await listUserReferences(server)).filter(
      name =>
        !exportedReferences.includes(name) &&
        !/_receipts\.|^moderation_|^notifications\./.test(name),
    );
    expect(omittedReferences).toEqual([
      'blocks.blocked_id',
      'codes.user_id',
      'conversations.recipient_id',
      'conversations.starter_id',
      'follows.followed_id',
      'kal_removals.user_id',
      'kal_step_readers.user_id',
      'message_reveals.user_id',
      'milestone_reveals.user_id',
      'uploads.owner_id',
      'wallets.user_id',
    ]);
  });

  test('fills every section that the member has used', () => {
    expect(Object.keys(data).filter(name => data[name].length === 0)).toEqual([
      'appleIdentities',
    ]);
  });

  test('nests a project’s photos in order, and its yarns', () => {
    const { title, photos, yarns } = activity.project;
    expect(data.projects).toMatchObject([
      {
        title,
        photos: photos.map(({ url }) => ({ url })),
        yarns: yarns.map(({ fiber }) => ({ fiber })),
      },
    ]);
  });

  test('links to all of the member’s media', () => {
    const json = JSON.stringify(data);
    expect(activity.mediaUrls.filter(url => !json.includes(url))).toEqual([]);
  });

  test('holds nothing that another member wrote or did, but for titles', () => {
    const json = JSON.stringify(data, (key, value) =>
      /(Title|Name|Caption)$/.test(key) ? undefined : value,
    );
    expect(json).not.toContain(activity.otherText);
    expect(json).not.toContain(activity.blocker.id);
  });

  test('names what its ids refer to', () => {
    const { other, otherText } = activity;
    expect(data).toMatchObject({
      likes: [{ targetTitle: otherText }],
      comments: [{ targetTitle: otherText }],
      sentGifts: [
        { videoCaption: otherText, videoMakerUsername: other.username },
      ],
      cheers: [{ username: other.username, kalName: expect.any(String) }],
      blocks: [{ blockedUsername: expect.any(String) }],
    });
    expect(data.sentMessages).toContainEqual(
      expect.objectContaining({ threadName: other.username }),
    );
  });

  test('comes as an archive with the drafts and every file that it links to', async () => {
    const drafts = [{ title: 'Half-written hat' }];
    const response = await fetch(`${server.url}/me/archive`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${activity.member.accessToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ drafts }),
    });
    const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
    const mediaPaths = activity.mediaUrls
      .map(url => `media/${parse(url).base}`)
      .sort();
    const linkedPaths = strFromU8(files['woolgather-export.json']).match(
      /(?<=")media\/[\w.]+/g,
    );
    expect(
      Object.keys(files)
        .filter(path => path.startsWith('media/'))
        .sort(),
    ).toEqual(mediaPaths);
    expect([...new Set(linkedPaths)].sort()).toEqual(mediaPaths);
    expect(JSON.parse(strFromU8(files['drafts.json']))).toEqual(drafts);
  });

  test('holds no credential', () => {
    expect(JSON.stringify(data)).not.toContain('$argon2');
    expect(JSON.stringify(data)).not.toContain(activity.pushToken);
  });

  test('holds every row of a list longer than a batch', async () => {
    const user = await server.createUser();
    const yarns = Array.from({ length: 1001 }, (_, index) =>
      buildStashYarn({ name: `Yarn "${index}"` }),
    );
    await getBody(user.post('/stash/import', { yarns }));
    expect((await getBody(user.get('/me/export'))).stash).toHaveLength(1001);
  });

  test('is refused the sixth time in an hour', async () => {
    const user = await server.createUser();
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => getBody(user.get('/me/export'))),
    );
    expect((await user.get('/me/export')).status).toBe(429);
  });
});

describe('a deletion request', () => {
  test.each([undefined, 'wrong'])(
    'with the password %s deletes nothing',
    async password => {
      const user = await server.createUser();
      expect(
        (await user.delete('/me', { password })).body.fields,
      ).toHaveProperty('password');
      expect((await user.get('/me')).status).toBe(200);
    },
  );

  test('ends sign-ins before any job runs', async () => {
    const user = await server.createUser();
    await deleteAccount(user);
    expect((await user.get('/me')).status).toBe(401);
    expect(
      (await user.post('/auth/refresh', { refreshToken: user.refreshToken }))
        .status,
    ).toBe(401);
    await expect(user.startSession()).rejects.toThrow('401');
  });

  test('hides the member before any job runs', async () => {
    const [user, visitor] = await server.createUsers(2);
    const project = await publishProject(user);
    await deleteAccount(user);
    expect((await visitor.get(`/users/${user.username}`)).status).toBe(404);
    expect((await visitor.get(`/projects/${project.id}`)).status).toBe(404);
  });

  test('revokes the platform token of an account that has no password', async () => {
    const handleRevoke = vi.fn();
    server.identityService.once('beforeRevoke', handleRevoke);
    const { accessToken } = await getBody(
      server.guest.post('/auth/platform', {
        ...(await obtainCredentials(server)),
        username: 'private_purl',
      }),
    );
    await getBody(new ApiClient(server.url, accessToken).delete('/me'));
    await server.runJobs();
    expect(handleRevoke).toHaveBeenCalledOnce();
  });

  test.each([
    [[], 200],
    [['--confirm'], 401],
  ])(
    'by the operator with the options %j leaves the member with status %i',
    async (options, status) => {
      const user = await server.createUser();
      await runCommand(server, createAccountsCommand, [
        'delete',
        user.username,
        ...options,
      ]);
      expect((await user.get('/me')).status).toBe(status);
    },
  );
});

describe('after the purge', () => {
  let activity;
  const unusedReferences = [];

  beforeAll(async () => {
    activity = await createActiveMember(server);
    for (const reference of await listUserReferences(server)) {
      const rows = await selectRows(
        `select from ${reference.split('.')[0]} where ${reference} = $1`,
        [activity.member.id],
      );
      if (rows.length === 0) {
        unusedReferences.push(reference);
      }
    }
    await deleteAccount(activity.member);
    await server.runJobs();
    await server.runSweeps();
    await server.runJobs();
  });

  function createTracePattern() {
    const { member, email, pushToken, ownText, project, mediaUrls } = activity;
    return [
      member.id,
      member.username,
      email,
      pushToken,
      ownText,
      project.id,
      ...mediaUrls.map(url => parse(url).name),
    ].join('|');
  }

  test('the member had a row under every reference to users', () => {
    // An account has either a password or a platform identity.
    expect(unusedReferences).toEqual(['platform_identities.user_id']);
  });

  test('no row of any table holds a trace of the member', async () => {
    // local_store stands in for the App Store, whose records are its own.
    const tables = await selectRows(`
      select format('%I.%I', schemaname, tablename) as name
      from pg_tables where schemaname not in ('pg_catalog', 'information_schema', 'local_store')`);
    for (const { name } of tables) {
      const rows = await selectRows(
        `select * from ${name} record where record::text ~* $1`,
        [createTracePattern()],
      );
      expect({ name, rows }).toEqual({ name, rows: [] });
    }
  });

  test('the media directory has lost the member’s files and kept the others', async () => {
    const listing = (
      await readdir(server.mediaDirectory, { recursive: true })
    ).join('\n');
    expect(listing).not.toMatch(new RegExp(createTracePattern()));
    expect(listing).toContain(parse(activity.otherProject.cover.url).name);
  });

  test('another member’s counts no longer include the member', async () => {
    const { other, otherProject, otherKal } = activity;
    expect(
      await getBody(other.get(`/projects/${otherProject.id}`)),
    ).toMatchObject({ likeCount: 0, commentCount: 0 });
    expect(await otherKal.getDetail(other)).toMatchObject({ memberCount: 2 });
  });

  test('the member’s KAL has passed to its remaining member', async () => {
    const { other, hostedKal } = activity;
    expect(await getBody(other.get(`/kals/${hostedKal.id}`))).toMatchObject({
      hostId: other.id,
      status: 'active',
    });
  });
});
