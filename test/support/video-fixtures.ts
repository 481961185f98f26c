import { readFile } from 'node:fs/promises';
import { insertSampleVideo } from '../../dev/seed/clips/insert-sample-video.ts';
import { getClipPath } from '../../dev/seed/clips/sample-clips.ts';
import type { DevServer } from '../../dev/server/create-dev-server.ts';
import { isFfmpegInstalled } from '../../server/src/videos/ffmpeg-program.ts';
import { getBody, type ApiClient, type TestUser } from './api-client.ts';

/** A 4-second portrait MP4. */
export const SAMPLE_CLIP_PATH = getClipPath('lattice');

/** With REQUIRE_FFMPEG=true the upload tests run, and so fail, without FFmpeg. */
export async function shouldSkipUploadTests() {
  return process.env.REQUIRE_FFMPEG !== 'true' && !(await isFfmpegInstalled());
}

/** Returns a published video. Needs no FFmpeg. */
export async function createVideo(
  server: DevServer,
  owner: TestUser,
  caption = 'One more row',
) {
  const id = await insertSampleVideo(server, {
    ownerId: owner.id,
    clipName: 'lattice',
    caption,
  });
  return getBody(owner.get(`/videos/${id}`));
}

/** Returns the response. Needs FFmpeg. */
export async function uploadClip(user: ApiClient, bytes?: Uint8Array) {
  return user.uploadFile(
    '/media',
    bytes ?? (await readFile(SAMPLE_CLIP_PATH)),
    'clip.mp4',
    'video/mp4',
  );
}

/** Returns a video that is processing until the jobs run. Needs FFmpeg. */
export async function publishClip(user: ApiClient, bytes?: Uint8Array) {
  const { url } = await getBody(uploadClip(user, bytes));
  return getBody(user.post('/videos', { url }));
}

/** Returns the response. The default gift costs 10 tokens. */
export function sendGift(user: ApiClient, video: { id: string }, fields = {}) {
  return user.post(`/videos/${video.id}/gifts`, {
    giftItemId: 'yarn-ball',
    ...fields,
  });
}
