// A child process that reads a photo from standard input and writes a PNG of the stored size to standard output.
import { buffer } from 'node:stream/consumers';
import { convertHeicToPng } from './heic-decoding.ts';
import { resizePhoto } from './photo-sizes.ts';

const bytes = await buffer(process.stdin);
const photo = resizePhoto(bytes);
const { compression, icc } = await photo.metadata();
process.stdout.write(
  compression === 'hevc'
    ? await convertHeicToPng(bytes, icc)
    : await photo.png({ compressionLevel: 0 }).toBuffer(),
);
