import { crc32, deflateSync } from 'node:zlib';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { FULL_SIZE } from './photo-sizes.ts';

// The 8-byte signature and the 25-byte IHDR chunk.
const PNG_HEADER_BYTES = 33;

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

/** sharp has no HEVC decoder. heic-decode returns upright pixels, but not their `colorProfile`. */
export async function convertHeicToPng(
  heic: Buffer,
  colorProfile: Buffer | undefined,
): Promise<Buffer> {
  const { width, height, data } = await decodeHeic({ buffer: heic });
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(FULL_SIZE)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return colorProfile ? assignColorProfile(png, colorProfile) : png;
}
