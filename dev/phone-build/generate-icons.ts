import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ARTWORK_DIRECTORY = join(import.meta.dirname, 'artwork');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Woolgather/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

// In the artwork's units, which are an adaptive icon's dp. A launcher shows only the middle of the canvas.
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const LOGO_SIZE = 60;
const PIXELS_PER_UNIT = 16;
const SVG_DPI = 72;

// In dp. Android 12 takes the splash icon on a 288 dp canvas.
const SPLASH_LOGO_SIZE = 144;
const SPLASH_MARGIN = (288 - SPLASH_LOGO_SIZE) / 2;

function renderArtwork(fileName: string, stylesheet?: string): Sharp {
  return sharp(join(ARTWORK_DIRECTORY, fileName), {
    density: SVG_DPI * PIXELS_PER_UNIT,
    svg: { stylesheet },
  });
}

/** The logo in white on a transparent canvas, for the icons that the system tints. */
async function renderSilhouette(): Promise<Buffer> {
  const stylesheet = await readFile(
    join(ARTWORK_DIRECTORY, 'silhouette.css'),
    'utf8',
  );
  const alpha = await renderArtwork('logo.svg', stylesheet)
    .flatten()
    .extractChannel('red')
    .toBuffer();
  const size = CANVAS_SIZE * PIXELS_PER_UNIT;
  return sharp({
    create: { width: size, height: size, channels: 3, background: 'white' },
  })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}

function cropCanvas(canvas: Buffer, unitCount: number): Promise<Buffer> {
  const offset = ((CANVAS_SIZE - unitCount) / 2) * PIXELS_PER_UNIT;
  const size = unitCount * PIXELS_PER_UNIT;
  return sharp(canvas)
    .extract({ left: offset, top: offset, width: size, height: size })
    .toBuffer();
}

function clipToCircle(icon: Buffer): Promise<Buffer> {
  const size = VISIBLE_SIZE * PIXELS_PER_UNIT;
  const circle = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return sharp(icon)
    .composite([{ input: Buffer.from(circle), blend: 'dest-in' }])
    .toBuffer();
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path);
}

const background = await renderArtwork('background.svg').toBuffer();
const logo = await renderArtwork('logo.svg').toBuffer();
const silhouette = await renderSilhouette();
const squareIcon = await cropCanvas(
  await sharp(background)
    .composite([{ input: logo }])
    .toBuffer(),
  VISIBLE_SIZE,
);
const roundIcon = await clipToCircle(squareIcon);
const tintedIcon = await cropCanvas(silhouette, VISIBLE_SIZE);
const notificationIcon = await cropCanvas(silhouette, LOGO_SIZE);

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  const layers = { background, foreground: logo, monochrome: silhouette };
  for (const [name, layer] of Object.entries(layers)) {
    await writePng(
      `${mipmaps}/ic_launcher_${name}.png`,
      sharp(layer).resize(CANVAS_SIZE * scale),
    );
  }
  await writePng(
    `${mipmaps}/ic_launcher.png`,
    sharp(roundIcon).resize(48 * scale),
  );
  await writePng(
    `${drawables}/ic_notification.png`,
    sharp(notificationIcon).resize(24 * scale),
  );
  const margin = SPLASH_MARGIN * scale;
  await writePng(
    `${drawables}/splash_logo.png`,
    sharp(roundIcon)
      .resize(SPLASH_LOGO_SIZE * scale)
      .extend({
        top: margin,
        right: margin,
        bottom: margin,
        left: margin,
        background: 'transparent',
      }),
  );
}
await writePng(
  'android/app/src/main/ic_launcher-playstore.png',
  sharp(squareIcon).resize(512),
);

// Xcode derives the smaller sizes. The App Store rejects an icon with an alpha channel.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  sharp(squareIcon).resize(1024).flatten(),
);
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/icon-tinted.png`,
  sharp(tintedIcon).resize(1024).flatten(),
);
for (const scale of IOS_SCALES) {
  await writePng(
    `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
    sharp(roundIcon).resize(SPLASH_LOGO_SIZE * scale),
  );
}
