import { Command, Option } from 'commander';
import { captureCatalog } from './capture-catalog.ts';
import { startCaptureEnvironment } from './capture.ts';
import { captureOverview } from './overview.ts';
import { VARIANTS } from './variants.ts';

const options = new Command('npm run screenshots --')
  .addOption(
    new Option('--variant <names...>', 'the variants to capture')
      .choices(Object.keys(VARIANTS))
      .default(['light', 'dark']),
  )
  .option(
    '--name <pattern>',
    'a regular expression for screen names',
    text => new RegExp(text),
    /./,
  )
  .option(
    '--pages <count>',
    'the most screenfuls of a screen that scrolls',
    Number,
    1,
  )
  .option('--overview', 'write the README’s picture instead')
  .parse()
  .opts();

const environment = await startCaptureEnvironment();
try {
  if (options.overview) {
    await captureOverview(environment);
  } else {
    await captureCatalog(environment, {
      variantNames: options.variant,
      namePattern: options.name,
      maxPageCount: options.pages,
    });
  }
} finally {
  await environment.close();
}
