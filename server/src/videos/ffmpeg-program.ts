import { execa, ExecaError } from 'execa';
import { UnsupportedFileError } from '../core/errors.ts';

export const MAX_INPUT_PIXELS = 8192 * 4352;

const PROBE_TIMEOUT_MS = 30_000;
/** FFmpeg catches SIGINT and SIGTERM, and exits with this code. */
const INTERRUPTED_EXIT_CODE = 255;

const REQUIRED_PARTS = {
  encoders: ['libx264', 'aac', 'png'],
  filters: ['scale', 'setsar', 'setparams', 'lut3d', 'fps', 'thumbnail'],
};

/** An upload is untrusted, and other demuxers follow playlists to local files and URLs. */
export const INPUT_OPTIONS = [
  ['-v', 'error'],
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'mov,matroska'],
  ['-max_pixels', String(MAX_INPUT_PIXELS)],
].flat();

export class UnreadableClipError extends UnsupportedFileError {
  constructor() {
    super('This video couldn’t be read. Choose another');
  }
}

/** Separates a fault of the file from a fault of the machine, such as a missing program or a signal. */
export function rethrowProcessError(error: unknown): never {
  const isFileFault =
    error instanceof ExecaError &&
    (error.timedOut ||
      error.isMaxBuffer ||
      (error.exitCode !== undefined &&
        error.exitCode !== INTERRUPTED_EXIT_CODE));
  throw isFileFault ? new UnreadableClipError() : error;
}

export const runProgram = execa({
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

/** Names the programs, encoders and filters that transcoding needs and this machine lacks. */
export async function listMissingFfmpegParts(): Promise<string[]> {
  if (!(await isFfmpegInstalled())) {
    return ['ffmpeg', 'ffprobe'];
  }
  const missingLists = await Promise.all(
    Object.entries(REQUIRED_PARTS).map(async ([kind, names]) => {
      const { stdout } = await runProgram({ reject: false })`ffmpeg -${kind}`;
      return names.filter(
        name => !new RegExp(`^ \\S+ ${name} `, 'm').test(stdout),
      );
    }),
  );
  return missingLists.flat();
}
