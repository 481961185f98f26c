import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { execaNode } from 'execa';
import type { Metadata } from 'sharp';
import { UnavailableError } from '../core/errors.ts';

const DECODING_TIMEOUT_MS = 60_000;

/** Just over 12 megapixels of 8-bit RGB. */
const MAX_IN_PROCESS_BYTES = 40e6;

// The extension is .ts when run from source and .js when built.
const SCRIPT_URL = new URL(
  `decoder-process${extname(import.meta.url)}`,
  import.meta.url,
);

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
  source: Buffer | string,
): Promise<Uint8Array> {
  const { stdout, exitCode, shortMessage } = await execaNode(SCRIPT_URL, {
    input: Buffer.isBuffer(source) ? source : await readFile(source),
    encoding: 'buffer',
    ipc: false,
    reject: false,
    timeout: DECODING_TIMEOUT_MS,
  });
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
