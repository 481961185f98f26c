import { readdirSync, readFileSync } from 'node:fs';
import { extname, resolve } from 'node:path';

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

/** Fills the storage and the in-memory files of `device` with what the release's app stored. */
export async function loadReleasedPhone(device, publicUrl?: string) {
  const directory = getFixturePath('phone-files');
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  for (const path of paths.filter(extname)) {
    device.files.contents.set(path, readFileSync(resolve(directory, path)));
  }
  await device.storage.setMany(readFixture('phone-storage.json', publicUrl));
}
