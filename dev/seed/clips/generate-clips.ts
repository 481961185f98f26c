// Rewrites the clips and thumbnails in this directory. They are committed, so that the seed needs no FFmpeg.
import { Readable } from 'node:stream';
import { execa } from 'execa';
import sharp from 'sharp';
import { drawFrame, FRAME_FORMAT } from './draw-frame.ts';
import {
  CLIP_SIZE,
  getClipPath,
  ROWS_PER_SECOND,
  SAMPLE_CLIPS,
  type SampleClip,
} from './sample-clips.ts';

const FRAMES_PER_ROW = 9;

async function* drawFrames(clip: SampleClip): AsyncGenerator<Buffer> {
  for (let index = 0; index < clip.rowCount * FRAMES_PER_ROW; index++) {
    // Starts in the middle of a row, where both needles show.
    yield await drawFrame(clip, 0.5 + index / FRAMES_PER_ROW);
  }
}

for (const [name, clip] of Object.entries(SAMPLE_CLIPS)) {
  await execa({
    input: Readable.from(drawFrames(clip), { objectMode: false }),
  })`ffmpeg -y -v error
    -f rawvideo -pix_fmt rgba -s ${FRAME_FORMAT.width}x${FRAME_FORMAT.height} -r ${FRAMES_PER_ROW * ROWS_PER_SECOND} -i -
    -vf scale=${CLIP_SIZE.width}:${CLIP_SIZE.height}:out_color_matrix=bt709 -colorspace bt709 -pix_fmt yuv420p
    -c:v libx264 -crf 31 -movflags +faststart ${getClipPath(name)}`;
  await sharp(await drawFrame(clip, 0.5), { raw: FRAME_FORMAT })
    .resize(CLIP_SIZE)
    .webp({ quality: 50 })
    .toFile(getClipPath(name, 'webp'));
}
