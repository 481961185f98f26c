import { extname } from 'node:path';

/** `name` has no extension, which is .ts when run from source and .js when built. Pass `import.meta.url` as `baseUrl`. */
export function resolveModuleUrl(name: string, baseUrl: string): URL {
  return new URL(`${name}${extname(baseUrl)}`, baseUrl);
}
