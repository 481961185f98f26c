import { extname } from 'node:path';
import { execaNode } from 'execa';
import pLimit from 'p-limit';

const DECODING_TIMEOUT_MS = 60_000;

// The extension is .ts when run from source and .js when built.
const SCRIPT_URL = new URL(
  `heic-to-png${extname(import.meta.url)}`,
  import.meta.url,
);

const limitConcurrency = pLimit(1);

/** sharp has no HEVC decoder. The WebAssembly one blocks and takes hundreds of megabytes, so it gets its own process. */
export async function convertHeicToPng(heic: Buffer): Promise<Uint8Array> {
  const { stdout } = await limitConcurrency(() =>
    execaNode(SCRIPT_URL, {
      input: heic,
      encoding: 'buffer',
      ipc: false,
      timeout: DECODING_TIMEOUT_MS,
    }),
  );
  return stdout;
}
