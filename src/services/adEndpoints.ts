import type { Ad } from '@woolgather/domain/ads/records';
import type { Page } from '@woolgather/domain/pagination';
import { MAX_PAGE_SIZE } from '@woolgather/domain/limits';
import type { Query } from './cache/query';
import { FEED_MAX_AGE_MS } from './projectEndpoints';

export function queryAds(): Query<Page<Ad>> {
  return {
    url: '/ads',
    params: { limit: MAX_PAGE_SIZE },
    maxAgeMs: FEED_MAX_AGE_MS,
  };
}
