import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { SESSION_FACTORIES } from '../catalog/sessions.ts';
import type { CaptureEnvironment } from './capture.ts';
import { VARIANTS } from './variants.ts';

const OUTPUT_PATH = 'docs/images/overview.webp';

/** Screens of the `member` session. */
const SCHEMES_BY_SCREEN = {
  home: 'light',
  project: 'light',
  kal: 'dark',
  'make-from-stash': 'light',
  notebook: 'light',
} as const;

const PIXEL_RATIO = 1.5;
const WIDTH = VARIANTS.light.viewport.width * PIXEL_RATIO;
const HEIGHT = VARIANTS.light.viewport.height * PIXEL_RATIO;
const GAP = 32;

function drawOutline(attributes: string) {
  return Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="44" ${attributes}/></svg>`,
  );
}

function roundCorners(capture: Buffer) {
  return sharp(capture)
    .composite([
      { input: drawOutline(''), blend: 'dest-in' },
      {
        input: drawOutline(
          'fill="none" stroke="gray" stroke-opacity="0.5" stroke-width="2"',
        ),
      },
    ])
    .toBuffer();
}

/** Writes the README's picture. Its background is transparent, to suit a light or a dark page. */
export async function captureOverview(environment: CaptureEnvironment) {
  const session = await SESSION_FACTORIES.member(environment.community);
  const catalogPhone = await environment.launchPhone(session, {
    ...VARIANTS.light,
    insets: { top: 20, bottom: 12 },
    deviceScaleFactor: PIXEL_RATIO,
  });
  const captures: Buffer[] = [];
  for (const [name, scheme] of Object.entries(SCHEMES_BY_SCREEN)) {
    await catalogPhone.setColorScheme(scheme);
    await catalogPhone.openScreen(
      session.screens.find(screen => screen.name === name)!,
    );
    captures.push(
      await roundCorners(await catalogPhone.phone.page.screenshot()),
    );
  }
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  await sharp(captures, {
    join: { across: captures.length, shim: GAP, background: 'transparent' },
  })
    .webp({ quality: 88, smartSubsample: true })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}`);
}
