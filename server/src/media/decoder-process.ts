// A child process that reads the photo at a path and writes a PNG of the stored size to standard output.
import { readFile } from 'node:fs/promises';
import type { FailOnOptions } from 'sharp';
import { convertHeicToPng } from './heic-decoding.ts';
import { resizePhoto } from './photo-sizes.ts';

const [path, failOn] = process.argv.slice(2);
const photo = resizePhoto(path, failOn as FailOnOptions);
const { compression, icc } = await photo.metadata();
process.stdout.write(
  compression === 'hevc'
    ? await convertHeicToPng(await readFile(path), icc)
    : await photo.png({ compressionLevel: 0 }).toBuffer(),
);
