import type { Project } from '@woolgather/domain/projects/records';
import type { FileStore } from '../device/files';
import { t } from '../i18n';
import { ApiError } from './errors';

/** More than one photo takes. */
const MIN_FREE_BYTES = 5_000_000;
/** Android counts the blocks that it reserves for the system as free. */
const RESERVED_BYTES = 200_000_000;

export function getRecordPath(directory: string): string {
  return `${directory}/record.json`;
}

function getPhotoPath(directory: string, index: number): string {
  return `${directory}/photo-${index}.jpg`;
}

export function getThumbnailPath(directory: string, index: number): string {
  return `${directory}/thumbnail-${index}.webp`;
}

async function assertFreeSpace(
  files: FileStore,
  minimumBytes: number,
): Promise<void> {
  if ((await files.getFreeBytes()) < minimumBytes) {
    throw new ApiError({
      code: 'storage_full',
      message: t(
        'Your phone’s storage is full. Free some space and try again.',
      ),
    });
  }
}

/** Checks the free space after every outcome: on a full disk Android names no cause, and iOS truncates a download silently. */
async function awaitWrite(
  files: FileStore,
  write: Promise<number>,
): Promise<number> {
  const byteCount = await write.catch(error =>
    console.warn('Pattern file write failed', error),
  );
  if (byteCount === undefined) {
    await assertFreeSpace(files, RESERVED_BYTES);
    throw new ApiError({
      code: 'download_failed',
      message: t('The download stopped, so nothing was saved. Try again.'),
    });
  }
  await assertFreeSpace(files, MIN_FREE_BYTES);
  return byteCount;
}

/** Runs `writes` in order, and stops at the first failure. Resolves to the sum of their sizes in bytes. */
export async function runFileWrites(
  files: FileStore,
  writes: (() => Promise<number>)[],
  onProgress: (percent: number) => void,
): Promise<number> {
  let byteCount = 0;
  for (const [index, write] of writes.entries()) {
    byteCount += await awaitWrite(files, write());
    onProgress(Math.floor(((index + 1) / writes.length) * 100));
  }
  return byteCount;
}

/** Writes `project` and its photos to `directory`. Resolves to their size in bytes. */
export function writePatternFiles(
  files: FileStore,
  directory: string,
  project: Project,
  onProgress: (percent: number) => void,
): Promise<number> {
  const record = JSON.stringify(project);
  const downloads = project.photos.flatMap(({ url, thumbUrl }, index) => [
    { url: thumbUrl, path: getThumbnailPath(directory, index) },
    { url, path: getPhotoPath(directory, index) },
  ]);
  return runFileWrites(
    files,
    [
      () => files.writeText(getRecordPath(directory), record),
      ...downloads.map(
        ({ url, path }) =>
          () =>
            files.download(url, path),
      ),
    ],
    onProgress,
  );
}

/** Resolves to the project in `directory`, with local URIs for its photos. */
export async function readPatternFiles(
  files: FileStore,
  directory: string,
): Promise<Project> {
  const project: Project = JSON.parse(
    await files.readText(getRecordPath(directory)),
  );
  const photos = project.photos.map((photo, index) => ({
    ...photo,
    url: files.getUri(getPhotoPath(directory, index)),
    thumbUrl: files.getUri(getThumbnailPath(directory, index)),
  }));
  return { ...project, photos, cover: photos[0] };
}
