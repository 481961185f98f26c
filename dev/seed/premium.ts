import type { NewAd } from '@woolgather/domain/ads/requests';
import type { ProductId } from '@woolgather/domain/billing/products';
import { AdsService } from '../../server/src/ads/ads.service.ts';
import { BillingService } from '../../server/src/billing/billing.service.ts';
import { LocalStore } from '../server/local-store/local-store.ts';
import { drawPicture, type Picture } from './pictures/draw-picture.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_USERNAMES } from './test-logins.ts';

const SAMPLE_ADS: (NewAd & { picture: Picture })[] = [
  {
    sponsor: 'Birchwood Needles',
    title: 'Sock sets with tips that never snag',
    linkUrl: 'https://example.com/birchwood-needles',
    picture: {
      garment: 'socks',
      texture: 'stockinette',
      motif: 'stripes',
      colors: ['#D9A441', '#F2EBDD', '#2F4858'],
      backdrop: 'slate',
    },
  },
  {
    sponsor: 'Tarn & Fell Yarns',
    title: 'Six new plant-dyed shades for winter',
    linkUrl: 'https://example.com/tarn-and-fell',
    picture: {
      garment: 'closeUp',
      texture: 'stockinette',
      motif: 'stripes',
      colors: ['#7A3E48', '#C98B5E', '#E8D9B5', '#5F7561'],
    },
  },
];

/** Pays in the local store and has the server credit it, as the app does. */
export async function seedPurchase(
  context: SeedContext,
  username: string,
  productId: ProductId,
): Promise<void> {
  const viewer = await context.getViewer(username);
  const store = context.app.get(LocalStore);
  const transactionId = await store.buyProduct(viewer.id, productId);
  await context.app.get(BillingService).submitPurchase(viewer, transactionId);
  await store.finishTransaction(transactionId);
}

export async function seedPremium(context: SeedContext): Promise<void> {
  await context.runDaysAgo(120, () =>
    seedPurchase(context, TEST_USERNAMES.premium, 'premium_yearly'),
  );
  for (const { picture, ...ad } of SAMPLE_ADS) {
    await context.app
      .get(AdsService)
      .addSponsorAd(ad, await drawPicture(picture));
  }
}
