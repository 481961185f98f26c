import { createRequire } from 'node:module';
import { crc32, deflateSync } from 'node:zlib';
import { Piscina } from 'piscina';
import sharp, { type ResizeOptions } from 'sharp';

// The 8-byte signature and the 25-byte IHDR chunk.
const PNG_HEADER_BYTES = 33;

interface DecodedImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// Decoding blocks its thread for about a second, and WebAssembly frees its memory only when the thread exits.
const decoderPool = new Piscina<{ buffer: Buffer }, DecodedImage>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 0,
  execArgv: [],
});

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Adds an iCCP chunk. sharp can convert pixels to a profile, but cannot assign one to raw pixels. */
function assignColorProfile(png: Buffer, colorProfile: Buffer): Buffer {
  const data = Buffer.concat([
    Buffer.from('profile\0\0'),
    deflateSync(colorProfile),
  ]);
  const typeAndData = Buffer.concat([Buffer.from('iCCP'), data]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    encodeUint32(data.length),
    typeAndData,
    encodeUint32(crc32(typeAndData)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

/** sharp has no HEVC decoder. heic-decode returns upright pixels, but without `colorProfile`. */
export async function convertHeicToPng(
  heic: Buffer,
  colorProfile: Buffer | undefined,
  size: ResizeOptions,
): Promise<Buffer> {
  const { width, height, data } = await decoderPool.run({ buffer: heic });
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(size)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return colorProfile ? assignColorProfile(png, colorProfile) : png;
}
