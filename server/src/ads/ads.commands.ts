import { readFileSync } from 'node:fs';
import { newAdSchema, type NewAd } from '@woolgather/domain/ads/requests';
import { uuidSchema } from '@woolgather/domain/validation/scalars';
import { Command, InvalidArgumentError } from 'commander';
import { createArgumentParser, type RunWithApp } from '../core/commands.ts';
import { AdsService } from './ads.service.ts';

function createFieldParser(name: keyof NewAd): (text: string) => string {
  return createArgumentParser(newAdSchema.extract(name));
}

function readImage(path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
}

export function createAdsCommand(runWithApp: RunWithApp): Command {
  const command = new Command('ads').description(
    'manage the ad cards in the feed',
  );

  command
    .command('add')
    .description('add a sponsor card and print its id')
    .requiredOption(
      '--sponsor <name>',
      'who pays for it',
      createFieldParser('sponsor'),
    )
    .requiredOption(
      '--title <text>',
      'its headline',
      createFieldParser('title'),
    )
    .requiredOption(
      '--link-url <url>',
      'the https page that it opens',
      createFieldParser('linkUrl'),
    )
    .requiredOption(
      '--image <file>',
      'its picture, shown about square',
      readImage,
    )
    .action(({ image, ...ad }: NewAd & { image: Buffer }) =>
      runWithApp(async app =>
        console.log(await app.get(AdsService).addSponsorAd(ad, image)),
      ),
    );

  command
    .command('list')
    .description('list every card, newest first')
    .action(() =>
      runWithApp(async app =>
        console.table(await app.get(AdsService).listAllAds(), [
          'id',
          'sponsor',
          'title',
          'hidden',
          'retired',
        ]),
      ),
    );

  command
    .command('retire')
    .description('stop showing a card')
    .argument('<id>', 'its id', createArgumentParser(uuidSchema))
    .action((id: string) =>
      runWithApp(async app => {
        await app.get(AdsService).retireAd(id);
        console.log(`Retired ${id}`);
      }),
    );

  return command;
}
