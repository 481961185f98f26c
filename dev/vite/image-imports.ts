import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Plugin } from 'vite';

const IMAGE_REQUIRE_PATTERN = /require\(['"](\.[^'"]+\.png)['"]\)/;

/** Replaces Metro's `require('./image.png')`, which Vite does not understand, with the image's data URL. */
export function importRequiredImages(): Plugin {
  return {
    name: 'import-required-images',
    enforce: 'pre',
    transform: {
      filter: { code: IMAGE_REQUIRE_PATTERN },
      handler: (source, filename) => ({
        code: source.replace(
          new RegExp(IMAGE_REQUIRE_PATTERN, 'g'),
          (call, path: string) => {
            const imagePath = resolve(dirname(filename), path);
            // Libraries' comments mention images that do not exist.
            return existsSync(imagePath)
              ? `'data:image/png;base64,${readFileSync(imagePath, 'base64')}'`
              : call;
          },
        ),
        map: null,
      }),
    },
  };
}
