import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function getFixturePath(name: string) {
  return resolve('test/fixtures/release-1.0.0', name);
}

/** Parses a JSON fixture. With `publicUrl`, its media addresses point at that server. */
export function readFixture(
  name: string,
  publicUrl?: string,
): ReturnType<typeof JSON.parse> {
  const text = readFileSync(getFixturePath(name), 'utf8');
  return JSON.parse(
    publicUrl ? text.replaceAll(RELEASE.publicUrl, publicUrl) : text,
  );
}

export const RELEASE = readFixture('manifest.json');
