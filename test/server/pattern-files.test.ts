import { patternFileSchema } from '@woolgather/domain/pattern-files/records';
import { eq } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawPatternPdf } from '../../dev/seed/patterns/draw-pattern-pdf.ts';
import { HARBOR_LIGHTS } from '../../dev/seed/patterns/harbor-lights.ts';
import { uploads } from '../../server/src/media/uploads.table.ts';
import { patternFiles } from '../../server/src/pattern-files/pattern-files.table.ts';
import {
  RENDER_LEASE_SECONDS,
  RenderQueue,
} from '../../server/src/pattern-files/rendering/render-queue.ts';
import { RenderWorker } from '../../server/src/pattern-files/rendering/render-worker.ts';
import { getBody } from '../support/api-client.ts';
import {
  addPattern,
  createPdf,
  downloadBytes,
  uploadPattern,
} from '../support/pattern-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.createUser({ premium: true });
const pdf = await drawPatternPdf(HARBOR_LIGHTS);
const file = await addPattern(server, owner, pdf, 'Harbor_Lights.pdf');
const path = `/pattern-files/${file.id}`;

const getFile = (user, { id }) => getBody(user.get(`/pattern-files/${id}`));

const listUploads = user =>
  server.database.select().from(uploads).where(eq(uploads.ownerId, user.id));

async function searchTitles(user, query) {
  const { items } = await getBody(
    user.get(`/pattern-files?q=${encodeURIComponent(query)}`),
  );
  return items.map(item => item.title);
}

function createPhoto(background) {
  return sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

function fillLibrary(user, fileCount, byteCount = 1) {
  return server.database.insert(patternFiles).values(
    Array.from({ length: fileCount }, (_value, index) => ({
      ownerId: user.id,
      title: 'Hat',
      kind: 'pdf' as const,
      status: 'ready' as const,
      checksum: String(index),
      byteCount,
      pageCount: 1,
      createdAt: new Date(),
    })),
  );
}

describe('a PDF', () => {
  test('becomes ready, titled after its file name', () => {
    expect(patternFileSchema.validate(file).error).toBeUndefined();
    expect(file).toMatchObject({
      title: 'Harbor Lights',
      status: 'ready',
      pageCount: 3,
    });
  });

  test('has page images of 216 dots per inch', async () => {
    const image = await downloadBytes(owner, `${path}/pages/3`);
    expect(await sharp(image).metadata()).toMatchObject({ width: 1259 });
  });

  test.each(['0', '4', 'one', '99999999999'])('has no page %s', async page => {
    expect((await owner.get(`${path}/pages/${page}`)).status).toBe(404);
  });

  test('has its chart’s rows measured', async () => {
    const { charts } = await getBody(owner.get(`${path}/pages/2/content`));
    expect(charts).toMatchObject([{ rowCount: 14 }]);
    expect((charts[0].area.height * 595.28) / 14).toBeCloseTo(19, 1);
  });

  test('has its numbers for each size located', async () => {
    const { sizeGroups } = await getBody(owner.get(`${path}/pages/2/content`));
    expect(sizeGroups.map(group => group.length)).toEqual([4, 4]);
  });

  test('comes back byte for byte', async () => {
    expect(await downloadBytes(owner, `${path}/original`)).toEqual(pdf);
  });

  test('is in the account’s archive', async () => {
    const archive = await downloadBytes(owner, '/me/archive');
    expect(
      unzipSync(new Uint8Array(archive))['patterns/1 Harbor Lights.pdf'],
    ).toEqual(new Uint8Array(pdf));
  });

  test('is kept once when added twice at the same instant', async () => {
    const bytes = await createPdf();
    const [first, second] = await Promise.all(
      [1, 2].map(() => getBody(uploadPattern(owner, bytes))),
    );
    await server.runJobs();
    expect(second.id).toBe(first.id);
  });

  test('leaves no stored file once it is deleted', async () => {
    const user = await server.createUser();
    const { id } = await addPattern(server, user);
    await getBody(user.delete(`/pattern-files/${id}`));
    await server.runSweeps();
    await server.runSweeps();
    expect(await listUploads(user)).toEqual([]);
  });
});

describe('privacy', async () => {
  const member = await server.createUser({ premium: true });
  const moderator = await server.createUser({ moderator: true });

  test.each([
    '',
    '/pages/1',
    '/pages/1/thumbnail',
    '/pages/1/content',
    '/original',
  ])('only the owner gets %j', async suffix => {
    const responses = await Promise.all(
      [owner, member, moderator, server.guest].map(user =>
        user.get(path + suffix),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404, 401]);
    expect(responses[0].headers.get('cache-control')).toBe('no-store');
  });

  test('no one else can change the file', async () => {
    const responses = [
      await moderator.patch(path, { title: 'Mine' }),
      await moderator.post(`${path}/password`, { password: 'purl' }),
      await moderator.delete(path),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  test('no one else finds the file', async () => {
    expect(await searchTitles(member, 'harbor')).toEqual([]);
  });

  test('no stored file has a public address', async () => {
    const responses = await Promise.all(
      (await listUploads(owner)).map(({ key }) => owner.get(`/media/${key}`)),
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(
      new Set([404]),
    );
  });
});

describe('search', () => {
  test.each(['harb', 'LANTERNS', 'underarm yoke'])(
    'finds the file by %j',
    async query => {
      expect(await searchTitles(owner, query)).toEqual(['Harbor Lights']);
    },
  );

  test.each(['yoke brioche', '%'])('finds nothing by %j', async query => {
    expect(await searchTitles(owner, query)).toEqual([]);
  });

  test('follows a new title', async () => {
    const { id } = await addPattern(server, owner);
    await getBody(owner.patch(`/pattern-files/${id}`, { title: 'Sølje' }));
    expect(await searchTitles(owner, 'solje')).toEqual(['Sølje']);
  });
});

describe('a protected PDF', async () => {
  const locked = await addPattern(
    server,
    owner,
    await createPdf({ userPassword: 'moss-stitch', pdfVersion: '1.7' }),
  );

  async function submitPassword(password) {
    await owner.post(`/pattern-files/${locked.id}/password`, { password });
    const queuedRows = await server.database.select().from(patternFiles);
    expect(JSON.stringify(queuedRows)).not.toContain(password);
    await server.runJobs();
    return getFile(owner, locked);
  }

  test('asks for its password', () => {
    expect(locked).toMatchObject({
      status: 'failed',
      failure: 'password_required',
    });
  });

  test('says when the password is wrong', async () => {
    expect((await submitPassword('seed-stitch')).failure).toBe(
      'wrong_password',
    );
  });

  test('opens with the password, which is not kept', async () => {
    expect((await submitPassword('moss-stitch')).status).toBe('ready');
    const rows = await server.database.select().from(patternFiles);
    expect(rows.filter(row => row.sealedPassword)).toEqual([]);
  });

  test('opens as it is if it only forbids copying', async () => {
    const bytes = await createPdf({ ownerPassword: 'moss-stitch' });
    expect((await addPattern(server, owner, bytes)).status).toBe('ready');
  });
});

describe('refusals', () => {
  test('a cut PDF is called damaged', async () => {
    expect(await addPattern(server, owner, pdf.subarray(0, 900))).toMatchObject(
      { status: 'failed', reason: expect.stringContaining('damaged') },
    );
  });

  test('a web page named .pdf is called no PDF', async () => {
    expect((await uploadPattern(owner, '<html>')).body.message).toContain(
      'isn’t a PDF',
    );
  });

  test('201 pages name the limit', async () => {
    const bytes = await createPdf({ pageCount: 201 });
    expect((await addPattern(server, owner, bytes)).reason).toContain(
      '200 pages',
    );
  });

  test('51 MB name the limit', async () => {
    const bytes = Buffer.concat([pdf], 51 * 1024 ** 2);
    expect((await uploadPattern(owner, bytes)).body.message).toContain('50 MB');
  });

  test.each([
    ['10 patterns', { premium: false }, 10, 1],
    ['2,000 patterns', { premium: true }, 2000, 1],
    ['5 GB', { premium: true }, 5, 1024 ** 3],
  ])('a library of %s is full', async (limit, options, ...contents) => {
    const user = await server.createUser(options);
    await fillLibrary(user, ...contents);
    expect((await uploadPattern(user)).body).toMatchObject({
      code: 'library_full',
      message: expect.stringContaining(limit),
    });
  });

  test('a retry of the tenth free file succeeds', async () => {
    const user = await server.createUser({ verified: false });
    await fillLibrary(user, 9);
    const bytes = await createPdf();
    const { id } = await addPattern(server, user, bytes);
    expect((await uploadPattern(user, bytes)).body.id).toBe(id);
  });
});

describe('photos', async () => {
  const [red, blue] = await Promise.all(['red', 'blue'].map(createPhoto));

  async function addPhotos([first, ...others]) {
    const user = await server.createUser();
    const added = await getBody(uploadPattern(user, first, 'page.jpg'));
    for (const photo of others) {
      await user.uploadFile(
        `/pattern-files/${added.id}/photos`,
        photo,
        'a.jpg',
      );
    }
    await server.runJobs();
    return { user, ...(await getFile(user, added)) };
  }

  test('become one page each, however often they are sent', async () => {
    expect(await addPhotos([red, blue, blue])).toMatchObject({
      status: 'ready',
      renderedPageCount: 2,
    });
  });

  test('come back in order in one archive', async () => {
    const { user, id } = await addPhotos([red, blue]);
    const archive = await downloadBytes(user, `/pattern-files/${id}/original`);
    expect(unzipSync(new Uint8Array(archive))).toEqual({
      'Page 1.jpg': new Uint8Array(red),
      'Page 2.jpg': new Uint8Array(blue),
    });
  });

  test('survive a damaged one among them', async () => {
    expect(await addPhotos([red, blue.subarray(0, 200), blue])).toMatchObject({
      status: 'ready',
      pageCount: 2,
      failure: 'damaged_photo',
    });
  });
});

describe('the worker', () => {
  test('draws another member’s first page before a member’s further files', async () => {
    const [first, second] = await server.createUsers(2);
    const queued = [];
    for (const user of [first, first, second]) {
      const bytes = await createPdf({ pageCount: 2 });
      queued.push([user, await getBody(uploadPattern(user, bytes))]);
    }
    await server.app.get(RenderWorker).renderNextFile();
    await server.app.get(RenderWorker).renderNextFile();
    const files = await Promise.all(
      queued.map(([user, added]) => getFile(user, added)),
    );
    await server.runJobs();
    expect(files.map(item => item.renderedPageCount)).toEqual([1, 0, 1]);
  });

  test('takes over a file whose worker died', async () => {
    const added = await getBody(uploadPattern(owner));
    await server.app.get(RenderQueue).claimFile();
    await server.advanceClock(RENDER_LEASE_SECONDS, owner);
    await server.runSweeps();
    expect((await getFile(owner, added)).status).toBe('ready');
  });
});
