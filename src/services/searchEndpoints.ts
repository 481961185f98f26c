import type {
  ProjectFilters,
  ScopedFilters,
} from '@woolgather/domain/projects/filters';
import type { YarnProduct } from '@woolgather/domain/projects/yarn-products';
import type {
  MatchCount,
  Relaxation,
  SearchOffers,
} from '@woolgather/domain/search/records';
import type { Query } from './cache/query';

export function queryMatchCount(params: ProjectFilters): Query<MatchCount> {
  return { url: '/search/count', params };
}

export function queryRelaxations(
  params: ScopedFilters,
): Query<{ items: Relaxation[] }> {
  return { url: '/search/relaxations', params };
}

export function querySearchOffers(q: string): Query<SearchOffers> {
  return { url: '/search/offers', params: { q }, maxAgeMs: 0 };
}

/** The yarns named in the viewer's own projects. */
export function queryUsedYarns(): Query<{ items: YarnProduct[] }> {
  return { url: '/me/used-yarns', isSaved: true, maxAgeMs: 0 };
}
