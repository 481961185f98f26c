import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import type { Ad } from '@woolgather/domain/ads/records';
import type { NewAd } from '@woolgather/domain/ads/requests';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, desc, eq, not } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { ads, type AdRow } from './ads.table.ts';

/** Fills the feed's slots when there is no sponsor. Its id is fixed, so that it stays retired once retired. */
const HOUSE_AD: typeof ads.$inferInsert = {
  id: '5b0f6f0e-3c1d-4a57-9d0b-6a7c2e1f8a01',
  kind: 'house',
  sponsor: 'Woolgather',
  title: 'Go ad-free and take your patterns offline',
  // Sorts after every sponsor card.
  createdAt: new Date(0),
};

@Injectable()
export class AdsService implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
    private readonly uploads: UploadsService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.database.insert(ads).values(HOUSE_AD).onConflictDoNothing();
  }

  /** The same for every viewer without Premium, and empty with it. Nothing is recorded. */
  async listRunningAds(viewer: Viewer, query: PageQuery): Promise<Page<Ad>> {
    if (viewer.premium) {
      return { items: [], nextCursor: null };
    }
    const keyset = createTimeKeyset(ads, query);
    const rows = await this.database
      .select()
      .from(ads)
      .where(and(not(ads.hidden), not(ads.retired), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(
      keyset.toPage(rows),
      ({ id, kind, sponsor, title, linkUrl, imageKey }) => ({
        id,
        kind,
        sponsor,
        title,
        linkUrl,
        imageUrl: this.mediaUrls.getOptionalThumbnailUrl(imageKey),
      }),
    );
  }

  listAllAds(): Promise<AdRow[]> {
    return this.database.select().from(ads).orderBy(desc(ads.createdAt));
  }

  /** Returns the new card's id. */
  async addSponsorAd(ad: NewAd, image: Buffer): Promise<string> {
    const { url } = await this.uploads.storePhoto(null, image);
    const [{ id }] = await this.database
      .insert(ads)
      .values({
        ...ad,
        kind: 'sponsor',
        imageKey: this.mediaUrls.getKey(url),
        createdAt: this.clock.now(),
      })
      .returning();
    return id;
  }

  /** Keeps the row, since a report may refer to it. */
  async retireAd(id: string): Promise<void> {
    const { rowCount } = await this.database
      .update(ads)
      .set({ retired: true })
      .where(eq(ads.id, id));
    if (rowCount === 0) {
      throw new NotFoundError(`No ad has the id ${id}`);
    }
  }
}
