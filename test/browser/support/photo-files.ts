import { createPhoto } from '../../support/project-fixtures.ts';

/** JPEG files, each of a different color. */
export function createPhotoFiles(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createPhoto({
        width: 640,
        height: 480,
        color: `hsl(${(210 + index * 67) % 360}, 45%, 45%)`,
      }),
    })),
  );
}
