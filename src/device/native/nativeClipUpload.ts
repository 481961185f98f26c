import { MAX_CLIP_BYTES } from '@woolgather/domain/limits';
import BlobUtil from 'react-native-blob-util';
import { backgroundUpload, UploadType, Video } from 'react-native-compressor';
import { v4 as createUuid } from 'uuid';
import type { ClipUpload, UploadClip } from '../clipUpload';
import { convertUriToPath, removeIfPresent } from './nativeFiles';

/** A minute takes 60 MB. */
const COMPRESSION = {
  compressionMethod: 'manual',
  maxSize: 1920,
  bitrate: 8_000_000,
} as const;
const COMPRESSION_PROGRESS = 0.3;

const { fs } = BlobUtil;

/** Resolves to the path of the smaller copy. */
async function compressClip({
  file,
  signal,
  onProgress,
}: ClipUpload): Promise<string> {
  const uri = await Video.compress(
    file.uri,
    {
      ...COMPRESSION,
      getCancellationId: id =>
        signal?.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    fraction => onProgress?.(fraction * COMPRESSION_PROGRESS),
  );
  return convertUriToPath(uri);
}

/** An iOS background session can send only a file, and the library builds its own multipart body in memory. */
async function writeMultipartBody(
  bodyPath: string,
  clipPath: string,
  boundary: string,
): Promise<void> {
  const partHeaders =
    'Content-Disposition: form-data; name="file"; filename="clip"\r\nContent-Type: application/octet-stream';
  await fs.writeFile(
    bodyPath,
    `--${boundary}\r\n${partHeaders}\r\n\r\n`,
    'utf8',
  );
  await fs.appendFile(bodyPath, clipPath, 'uri');
  await fs.appendFile(bodyPath, `\r\n--${boundary}--\r\n`, 'utf8');
}

/** Continues while the phone is locked. A clip over the server's size limit is compressed first. */
export const uploadNativeClip: UploadClip = async upload => {
  const { url, headers, file, signal, onProgress } = upload;
  const originalPath = convertUriToPath(file.uri);
  const isTooLarge =
    Number((await fs.stat(originalPath)).size) > MAX_CLIP_BYTES;
  const clipPath = isTooLarge ? await compressClip(upload) : originalPath;
  const startProgress = isTooLarge ? COMPRESSION_PROGRESS : 0;
  const boundary = createUuid();
  const bodyPath = `${fs.dirs.CacheDir}/${boundary}`;
  const contentType = `multipart/form-data; boundary=${boundary}`;
  try {
    await writeMultipartBody(bodyPath, clipPath, boundary);
    // The library hears only of an abort that follows the call.
    if (signal?.aborted) {
      throw new Error('The upload was cancelled');
    }
    return await backgroundUpload(
      url,
      bodyPath,
      {
        httpMethod: 'POST',
        uploadType: UploadType.BINARY_CONTENT,
        // Android reads `mimeType`, and iOS the header.
        mimeType: contentType,
        headers: { ...headers, 'Content-Type': contentType },
      },
      (sent, total) =>
        onProgress?.(startProgress + ((1 - startProgress) * sent) / total),
      signal,
    );
  } finally {
    await Promise.all(
      [bodyPath, ...(isTooLarge ? [clipPath] : [])].map(removeIfPresent),
    );
  }
};
