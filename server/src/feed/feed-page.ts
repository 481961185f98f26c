import type { FeedPage } from '@woolgather/domain/search/records';
import { buildPage, mapPage } from '../core/database/pagination.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import {
  toProjectSummary,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { getFeedPosition } from './feed-order.ts';
import type { FeedSearch } from './filtered-feed.ts';

/** `rowCount` is one more than the page size. */
export type PageFormat = Pick<FeedSearch, 'order' | 'rowCount'>;

export function toFeedPage(
  rows: ProjectSummaryRow[],
  { order, rowCount }: PageFormat,
  mediaUrls: MediaUrls,
): FeedPage {
  const page = buildPage(rows, rowCount - 1, row =>
    getFeedPosition(order, row),
  );
  return mapPage(page, row => toProjectSummary(row, mediaUrls));
}
