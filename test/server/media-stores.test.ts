import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { S3 } from '@aws-sdk/client-s3';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createDiskMediaStore } from '../../server/src/media/disk-media-store.ts';
import { createS3MediaStore } from '../../server/src/media/s3-media-store.ts';

// Of the form http://ACCESS_KEY:SECRET_KEY@host:port.
const S3_URL = process.env.TEST_S3_URL;
const KEY = 'abcdef.jpg';

async function setUpDiskStore() {
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-store-'));
  return {
    store: createDiskMediaStore(directory),
    tearDown: () => rm(directory, { recursive: true }),
  };
}

async function setUpS3Store() {
  const { origin: endpoint, username, password } = new URL(S3_URL);
  const credentials = { accessKeyId: username, secretAccessKey: password };
  const region = 'us-east-1';
  const bucket = `woolgather-test-${randomUUID()}`;
  const client = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
  });
  await client.createBucket({ Bucket: bucket });
  return {
    store: createS3MediaStore({ endpoint, region, bucket, ...credentials }),
    tearDown: () => client.deleteBucket({ Bucket: bucket }),
  };
}

function defineStoreTests(setUpStore) {
  let store;
  beforeAll(async () => {
    const fixture = await setUpStore();
    store = fixture.store;
    return fixture.tearDown;
  });
  afterEach(() => store.deleteFile(KEY));

  test('reads back a written buffer', async () => {
    await store.writeFile(KEY, Buffer.from('0123456789'));
    expect(await text(await store.readFile(KEY))).toBe('0123456789');
  });

  test('reports the size of a file', async () => {
    await store.writeFile(KEY, Buffer.alloc(10));
    expect(await store.getFileSize(KEY)).toBe(10);
  });

  test('reads an inclusive byte range', async () => {
    await store.writeFile(KEY, Buffer.from('0123456789'));
    expect(await text(await store.readFile(KEY, { start: 2, end: 4 }))).toBe(
      '234',
    );
  });

  test('reads back a stream of several upload parts', async () => {
    const chunks = [1, 2, 3].map(() => randomBytes(4 * 1024 * 1024));
    await store.writeFile(KEY, Readable.from(chunks));
    expect(
      (await buffer(await store.readFile(KEY))).equals(Buffer.concat(chunks)),
    ).toBe(true);
  });

  test('a failed stream leaves no file', async () => {
    async function* generateChunks() {
      yield Buffer.alloc(1024);
      throw new Error('Stream interrupted');
    }
    await expect(
      store.writeFile(KEY, Readable.from(generateChunks())),
    ).rejects.toThrow('Stream interrupted');
    expect(await store.getFileSize(KEY)).toBeNull();
  });

  test('a deleted file reads as null', async () => {
    await store.writeFile(KEY, Buffer.alloc(10));
    await store.deleteFile(KEY);
    expect(await store.readFile(KEY)).toBeNull();
  });

  test('deleting a missing file succeeds', async () => {
    await expect(store.deleteFile(KEY)).resolves.toBeUndefined();
  });
}

describe('the disk store', () => defineStoreTests(setUpDiskStore));
describe.runIf(S3_URL)('the S3 store', () => defineStoreTests(setUpS3Store));
