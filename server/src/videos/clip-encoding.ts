import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MAX_CLIP_SECONDS } from '@woolgather/domain/limits';
import sharp from 'sharp';
import { lowerPriority } from '../core/work/child-processes.ts';
import { probeClip, type ClipProperties } from './clip-probe.ts';
import {
  INPUT_OPTIONS,
  rethrowProcessError,
  runProgram,
} from './ffmpeg-program.ts';
import { generateToneMapTable, isHdrTransfer } from './tone-mapping.ts';

const TRANSCODE_TIMEOUT_MS = 15 * 60_000;
const MAX_OUTPUT_EDGE_PIXELS = 1280;
const THUMBNAIL_EDGE_PIXELS = 720;
const THUMBNAIL_CANDIDATE_COUNT = 12;
const TONE_MAP_FILE_NAME = 'tone-map.cube';
const UNSPECIFIED_MATRIX_CODE = 2;

// H.264 needs even dimensions. `sar` stretches non-square pixels to their displayed width.
const SCALE_FACTOR = `min(1,${MAX_OUTPUT_EDGE_PIXELS}/max(iw*sar,ih))`;
const SCALE_FILTER = `scale='2*max(1,round(iw*sar*${SCALE_FACTOR}/2))':'2*max(1,round(ih*${SCALE_FACTOR}/2))'`;

// HDR always uses the BT.2020 matrix, whatever its label says.
const HDR_FILTERS = [
  'setparams=colorspace=bt2020nc',
  SCALE_FILTER,
  'format=gbrp10le',
  `lut3d=${TONE_MAP_FILE_NAME}`,
  'scale=out_color_matrix=bt709:out_range=tv',
  'format=yuv420p',
  'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
].join(',');

/** Some phones label the color matrix "reserved", which FFmpeg 7 refuses to filter. Returns a video track without that label. */
async function clearReservedMatrix(
  inputPath: string,
  { codecName = '', colorMatrix }: ClipProperties,
  directory: string,
  cancelSignal: AbortSignal,
): Promise<string> {
  if (colorMatrix !== 'reserved' || !['h264', 'hevc'].includes(codecName)) {
    return inputPath;
  }
  const path = join(directory, 'relabeled.mp4');
  await runProgram({
    cancelSignal,
  })`ffmpeg ${INPUT_OPTIONS} -i ${inputPath} -map 0:V:0 -c copy
    -bsf:v ${codecName}_metadata=matrix_coefficients=${UNSPECIFIED_MATRIX_CODE}
    -colorspace ${UNSPECIFIED_MATRIX_CODE} ${path}`.catch(rethrowProcessError);
  return path;
}

/**
 * Writes an upright H.264 and AAC copy without metadata. `-t` also bounds a file whose header understates its length.
 * The directory of `outputPath` must belong to this transcode alone.
 */
export async function transcodeClip(
  inputPath: string,
  outputPath: string,
  cancelSignal: AbortSignal,
): Promise<void> {
  const directory = dirname(outputPath);
  const clip = await probeClip(inputPath, cancelSignal);
  const { colorTransfer, audioIndex } = clip;
  const videoPath = await clearReservedMatrix(
    inputPath,
    clip,
    directory,
    cancelSignal,
  );
  const isHdr = isHdrTransfer(colorTransfer);
  if (isHdr) {
    await writeFile(
      join(directory, TONE_MAP_FILE_NAME),
      generateToneMapTable(colorTransfer),
    );
  }
  const audioMap = audioIndex === undefined ? [] : ['-map', `1:${audioIndex}`];
  await lowerPriority(
    runProgram({
      cwd: directory,
      timeout: TRANSCODE_TIMEOUT_MS,
      cancelSignal,
    })`ffmpeg ${INPUT_OPTIONS} -threads 2 -i ${videoPath} ${INPUT_OPTIONS} -i ${inputPath}
      -map 0:V:0 ${audioMap} -map_metadata -1 -map_chapters -1 -t ${MAX_CLIP_SECONDS}
      -vf ${isHdr ? HDR_FILTERS : SCALE_FILTER},setsar=1 -filter_threads 2 -fpsmax 30 -pix_fmt yuv420p
      -c:v libx264 -preset veryfast -crf 23 -maxrate 4M -bufsize 8M -threads 2
      -c:a aac -b:a 128k -ac 2 -ar 48000 -movflags +faststart ${outputPath}`,
  ).catch(rethrowProcessError);
}

/** Returns, as WebP, the most typical of frames spread over the clip. The first is black in a clip that fades in. */
export async function createThumbnail(
  path: string,
  durationSeconds: number,
  cancelSignal?: AbortSignal,
): Promise<Buffer> {
  const { stdout } = await lowerPriority(
    runProgram({
      encoding: 'buffer',
      timeout: TRANSCODE_TIMEOUT_MS,
      cancelSignal,
    })`ffmpeg ${INPUT_OPTIONS} -threads 2 -i ${path}
      -vf fps=${THUMBNAIL_CANDIDATE_COUNT / durationSeconds},thumbnail=${THUMBNAIL_CANDIDATE_COUNT}
      -frames:v 1 -c:v png -f image2pipe -`,
  ).catch(rethrowProcessError);
  return sharp(stdout)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer();
}
