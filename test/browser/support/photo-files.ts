import sharp from 'sharp';

/** JPEG files, each of a different color. */
export function createPhotoFiles(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp({
        create: {
          width: 640,
          height: 480,
          channels: 3,
          background: `hsl(${(210 + index * 67) % 360}, 45%, 45%)`,
        },
      })
        .jpeg()
        .toBuffer(),
    })),
  );
}
