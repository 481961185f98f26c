import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { roundDuration } from '@woolgather/domain/videos/clip-limits';
import { Database } from '../../../server/src/core/database/database.ts';
import { createMediaKey } from '../../../server/src/media/media-keys.ts';
import { UploadsService } from '../../../server/src/media/uploads.service.ts';
import { videos } from '../../../server/src/videos/videos.table.ts';
import type { DevServer } from '../../server/create-dev-server.ts';
import {
  CLIP_SIZE,
  getClipPath,
  ROWS_PER_SECOND,
  SAMPLE_CLIPS,
  type SampleClipName,
} from './sample-clips.ts';

/** Stores a ready-made clip as a published video, without FFmpeg. Returns the video's id. */
export async function insertSampleVideo(
  { app, clock }: DevServer,
  {
    ownerId,
    clipName,
    caption,
  }: { ownerId: string; clipName: SampleClipName; caption: string },
): Promise<string> {
  const id = randomUUID();
  const file = { ...CLIP_SIZE, ownerId, key: createMediaKey('mp4') };
  await app
    .get(UploadsService)
    .storeUpload(
      { ...file, kind: 'video' },
      await readFile(getClipPath(clipName)),
      await readFile(getClipPath(clipName, 'webp')),
    );
  await app
    .get(Database)
    .insert(videos)
    .values({
      ...file,
      id,
      caption,
      status: 'published',
      durationSec: roundDuration(
        SAMPLE_CLIPS[clipName].rowCount / ROWS_PER_SECOND,
      ),
      createdAt: clock.now(),
    });
  return id;
}
