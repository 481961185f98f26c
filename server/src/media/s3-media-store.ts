import type { Readable } from 'node:stream';
import { NoSuchKey, NotFound, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { MediaStore } from './media-store.ts';

export interface S3Options {
  bucket: string;
  region: string;
  /** Omitted for Amazon S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function ignoreMissingObject(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) {
    return null;
  }
  throw error;
}

/** The bucket stays private: the API serves every file. */
export function createS3MediaStore({
  bucket,
  region,
  endpoint,
  ...credentials
}: S3Options): MediaStore {
  const client = new S3({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Many S3-compatible servers mishandle the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 3000,
      socketTimeout: 30_000,
      // A download holds its socket for as long as the phone takes, so the default of 50 would queue the rest.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async writeFile(key, content) {
      await new Upload({
        client,
        params: { Bucket: bucket, Key: key, Body: content },
        queueSize: 1,
      }).done();
    },

    async getFileSize(key) {
      const object = await client
        .headObject({ Bucket: bucket, Key: key })
        .catch(ignoreMissingObject);
      return object?.ContentLength ?? null;
    },

    async readFile(key, range) {
      const object = await client
        .getObject({
          Bucket: bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end}`,
        })
        .catch(ignoreMissingObject);
      return object && (object.Body as Readable);
    },

    async deleteFile(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
