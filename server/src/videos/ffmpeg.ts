import { MAX_CLIP_SECONDS } from '@woolgather/domain/limits';
import { execa, ExecaError } from 'execa';
import sharp from 'sharp';
import { UnsupportedFileError } from '../core/errors.ts';

const PROBE_TIMEOUT_MS = 30_000;
const TRANSCODE_TIMEOUT_MS = 15 * 60_000;
const MAX_INPUT_PIXELS = 8192 * 4352;
const MAX_OUTPUT_EDGE_PIXELS = 1280;
const THUMBNAIL_EDGE_PIXELS = 720;
/** FFmpeg catches SIGINT and SIGTERM, and exits with this code. */
const INTERRUPTED_EXIT_CODE = 255;

/** An upload is untrusted, and other demuxers follow playlists to local files and URLs. */
const INPUT_OPTIONS = [
  ['-v', 'error'],
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'mov,matroska'],
  ['-max_pixels', String(MAX_INPUT_PIXELS)],
].flat();

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

// H.264 needs even dimensions. `sar` stretches non-square pixels to their displayed width.
const SCALE_FACTOR = `min(1,${MAX_OUTPUT_EDGE_PIXELS}/max(iw*sar,ih))`;
const SCALE_FILTER = `scale='2*max(1,round(iw*sar*${SCALE_FACTOR}/2))':'2*max(1,round(ih*${SCALE_FACTOR}/2))',setsar=1`;
const TONE_MAP_FILTER =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv';

export class UnreadableClipError extends UnsupportedFileError {
  constructor() {
    super('This video couldn’t be read. Choose another');
  }
}

export interface ClipProperties {
  width: number;
  height: number;
  durationSeconds: number;
  isHdr: boolean;
}

interface ProbeOutput {
  streams: { width: number; height: number; color_transfer?: string }[];
  format: { duration?: string };
}

/** Separates a fault of the file from a fault of the machine, such as a missing program or a signal. */
function rethrowProcessError(error: unknown): never {
  const isFileFault =
    error instanceof ExecaError &&
    (error.timedOut ||
      error.isMaxBuffer ||
      (error.exitCode !== undefined &&
        error.exitCode !== INTERRUPTED_EXIT_CODE));
  throw isFileFault ? new UnreadableClipError() : error;
}

const runProgram = execa({
  stdin: 'ignore',
  timeout: PROBE_TIMEOUT_MS,
  killSignal: 'SIGKILL',
  maxBuffer: 16 * 1024 * 1024,
});

export async function isFfmpegInstalled(): Promise<boolean> {
  const results = await Promise.all(
    ['ffmpeg', 'ffprobe'].map(
      program => runProgram({ reject: false })`${program} -version`,
    ),
  );
  return results.every(result => !result.failed);
}

export async function probeClip(path: string): Promise<ClipProperties> {
  const { stdout } =
    await runProgram`ffprobe ${INPUT_OPTIONS} -select_streams V:0
    -show_entries stream=width,height,color_transfer:format=duration -of json ${path}`.catch(
      rethrowProcessError,
    );
  const { streams, format }: ProbeOutput = JSON.parse(stdout);
  const stream = streams.at(0);
  const durationSeconds = Number(format.duration);
  if (
    !stream?.width ||
    stream.width * stream.height > MAX_INPUT_PIXELS ||
    !(durationSeconds > 0)
  ) {
    throw new UnreadableClipError();
  }
  return {
    width: stream.width,
    height: stream.height,
    durationSeconds,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
  };
}

/** Writes an upright H.264 and AAC copy without metadata. `-t` also bounds a file whose header understates its length. */
export async function transcodeClip(
  inputPath: string,
  outputPath: string,
  cancelSignal: AbortSignal,
): Promise<void> {
  const { isHdr } = await probeClip(inputPath);
  const filters = isHdr ? `${SCALE_FILTER},${TONE_MAP_FILTER}` : SCALE_FILTER;
  await runProgram({
    timeout: TRANSCODE_TIMEOUT_MS,
    cancelSignal,
  })`ffmpeg ${INPUT_OPTIONS} -threads 2 -i ${inputPath}
    -map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 -t ${MAX_CLIP_SECONDS}
    -vf ${filters} -fpsmax 30 -pix_fmt yuv420p -c:v libx264 -preset veryfast -crf 23 -maxrate 4M -bufsize 8M -threads 2
    -c:a aac -b:a 128k -ac 2 -ar 48000 -movflags +faststart ${outputPath}`.catch(
    rethrowProcessError,
  );
}

/** Returns the first frame as WebP, so that playback starts from the picture already shown. */
export async function createThumbnail(path: string): Promise<Buffer> {
  const { stdout } = await runProgram({
    encoding: 'buffer',
  })`ffmpeg ${INPUT_OPTIONS} -i ${path}
    -frames:v 1 -c:v png -f image2pipe -`.catch(rethrowProcessError);
  return sharp(stdout)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer();
}
