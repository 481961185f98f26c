import type { Project } from '@woolgather/domain/projects/records';
import type { PatternStatusList } from '@woolgather/domain/saved-patterns/records';
import type { PatternReference } from '@woolgather/domain/saved-patterns/requests';
import { baseApi } from './baseApi';
import type { Query } from './cache/query';
import type { AppDependencies } from './dependencies';
import { convertToFailure } from './errors';
import { readPatternFiles } from './patternFiles';

export function queryPatternStatuses(
  patterns: PatternReference[],
): Query<PatternStatusList> {
  return {
    url: '/saved-patterns/check',
    method: 'POST',
    body: { patterns },
    kind: 'patternStatus',
    maxAgeMs: 0,
  };
}

export const { useReadPatternCopyQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Reads from the phone's files, by the copy's directory. */
    readPatternCopy: build.query<Project, string>({
      queryFn: (directory, { extra }) =>
        readPatternFiles(
          (extra as AppDependencies).device.files,
          directory,
        ).then(
          data => ({ data }),
          error => ({ error: convertToFailure(error) }),
        ),
    }),
  }),
});
