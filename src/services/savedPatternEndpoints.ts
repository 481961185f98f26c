import type { Project } from '@woolgather/domain/projects/records';
import type {
  PatternStatus,
  PatternStatusList,
} from '@woolgather/domain/saved-patterns/records';
import type { PatternReference } from '@woolgather/domain/saved-patterns/requests';
import type { AppDependencies } from '../store/dependencies';
import { baseApi } from './baseApi';
import { convertToFailure } from './errors';
import { readPatternFiles } from './patternFiles';

export const { useCheckPatternsQuery, useReadPatternCopyQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      checkPatterns: build.query<PatternStatus[], PatternReference[]>({
        query: patterns => ({
          url: '/saved-patterns/check',
          method: 'POST',
          body: { patterns },
        }),
        transformResponse: (list: PatternStatusList) => list.items,
        providesTags: ['MemberContent'],
      }),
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
