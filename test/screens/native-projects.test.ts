import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from '@jest/globals';
import { APP_ID, SHARED_LINK_PREFIX } from '@woolgather/domain/links';
import { PLATFORM_REDIRECT_URL } from '@woolgather/domain/users/platform-sign-in';
import { version } from '../../package.json';
import { APP_VERSION } from '../../src/services/appVersion';
import { createLink } from '../../src/navigation/links';
import { COLORS, FONT_FAMILIES } from '../../src/theme/tokens';

// The native projects repeat values that they cannot import.

function readText(path) {
  return readFileSync(path, 'utf8');
}

const androidBuild = readText('android/app/build.gradle');
const androidManifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Woolgather/Info.plist');
const xcodeProject = readText('ios/Woolgather.xcodeproj/project.pbxproj');

/** Runs Xcode's build phase in a project whose config/release.env holds `settings`, or is absent. */
function configureIosRelease(settings) {
  const root = mkdtempSync(join(tmpdir(), 'woolgather-'));
  mkdirSync(join(root, 'ios'));
  mkdirSync(join(root, 'config'));
  if (settings) {
    writeFileSync(join(root, 'config/release.env'), settings);
  }
  const result = spawnSync('sh', ['ios/configure-build.sh'], {
    env: {
      ...process.env,
      SRCROOT: join(root, 'ios'),
      CONFIGURATION: 'Release',
      SHARED_LINK_HOST: 'example.com',
    },
    encoding: 'utf8',
  });
  rmSync(root, { recursive: true });
  return result;
}

test('both projects register the link scheme', () => {
  const [scheme] = createLink('').split(':');

  expect(androidManifest).toContain(`android:scheme="${scheme}"`);
  expect(infoPlist).toContain(`<string>${scheme}</string>`);
});

test('both projects claim shared links, under the id that the server names', () => {
  expect(androidManifest).toContain(
    `android:pathPrefix="${SHARED_LINK_PREFIX}"`,
  );
  expect(readText('ios/Woolgather/Woolgather.entitlements')).toContain(
    'applinks:$(SHARED_LINK_HOST)',
  );
  expect(androidBuild).toContain(`applicationId "${APP_ID}"`);
  expect(xcodeProject).toContain(APP_ID);
});

test('an iOS release fails unless it claims the links of its server', () => {
  expect(
    configureIosRelease('API_URL=https://example.community\n').stderr,
  ).toContain('SHARED_LINK_HOST');
});

test('both projects register the sign-in redirect scheme', () => {
  const [scheme] = PLATFORM_REDIRECT_URL.split(':');

  expect(androidBuild).toContain(`appAuthRedirectScheme: "${scheme}"`);
  expect(infoPlist).toContain(`<string>${scheme}</string>`);
});

test.each(Object.values(FONT_FAMILIES))('iOS bundles the font %s', family => {
  expect(infoPlist).toContain(`<string>${family}.otf</string>`);
  expect(xcodeProject).toContain(`${family}.otf in Resources`);
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('Android’s %s colors equal the theme’s', (scheme, directory) => {
  const resources = readText(
    `android/app/src/main/res/${directory}/colors.xml`,
  );

  expect(resources).toContain(`"page">${COLORS[scheme].page}<`);
  expect(resources).toContain(`"accent">${COLORS[scheme].accent}<`);
});

test('the version that the app sends equals the package’s', () => {
  expect(APP_VERSION).toBe(version);
});

test('the iOS version equals the package’s', () => {
  expect(readText('ios/Woolgather.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
});

test.each(['config/debug.env', 'config/release.env'])(
  '%s holds only the server’s address',
  path => {
    expect(Object.keys(parseEnv(readText(path)))).toEqual(['API_URL']);
  },
);

test('an iOS release accepts an https address', () => {
  expect(configureIosRelease('API_URL=https://example.com').status).toBe(0);
});

test('an iOS release refuses a cleartext address', () => {
  expect(configureIosRelease('API_URL=http://example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('must start with https://'),
  });
});

test('an iOS build fails instead of falling back to the server’s .env', () => {
  expect(configureIosRelease(undefined)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('config/release.env is missing'),
  });
});
