import { execaNode } from 'execa';
import type { FailOnOptions, Metadata } from 'sharp';
import { UnavailableError } from '../core/errors.ts';
import { lowerPriority } from '../core/work/child-processes.ts';
import { resolveModuleUrl } from '../core/work/module-urls.ts';

/** Just over 12 megapixels of 8-bit RGB. */
const MAX_IN_PROCESS_BYTES = 40e6;

const SCRIPT_URL = resolveModuleUrl('decoder-process', import.meta.url);

const SAMPLE_BYTES: Record<string, number> = { uchar: 1, ushort: 2 };
const MAX_SAMPLE_BYTES = 16;

/**
 * A baseline JPEG shrinks as it is read, but other formats can be decoded whole, into hundreds of megabytes. HEIC's
 * decoder is WebAssembly, which would also block the event loop.
 */
export function needsIsolation(photo: Metadata): boolean {
  if (photo.format === 'jpeg' && !photo.isProgressive) {
    return false;
  }
  const sampleBytes = SAMPLE_BYTES[photo.depth] ?? MAX_SAMPLE_BYTES;
  const decodedBytes =
    photo.width * photo.height * photo.channels * sampleBytes;
  return photo.compression === 'hevc' || decodedBytes > MAX_IN_PROCESS_BYTES;
}

/** Returns an upright PNG of the stored size. Running out of memory ends only the child process. */
export async function decodeInChildProcess(
  path: string,
  failOn: FailOnOptions,
  cancelSignal: AbortSignal,
): Promise<Uint8Array> {
  const { stdout, exitCode, shortMessage } = await lowerPriority(
    execaNode(SCRIPT_URL, [path, failOn], {
      stdin: 'ignore',
      encoding: 'buffer',
      ipc: false,
      reject: false,
      cancelSignal,
    }),
  );
  // Without an exit code, the process was killed or never started, which says nothing about the photo.
  if (exitCode === undefined) {
    throw new UnavailableError(
      'This photo couldn’t be converted just now. Try again, or choose a smaller one',
      new Error(shortMessage),
    );
  }
  if (exitCode !== 0) {
    throw new Error(shortMessage);
  }
  return stdout;
}
