import type {
  PageContent,
  PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { v4 as createUuid } from 'uuid';
import { baseApi } from './baseApi';
import type { AppDependencies } from './dependencies';
import { convertToFailure, type ApiFailure } from './errors';
import { getFileUrl } from './patternFileEndpoints';

const PAGE_PARTS = {
  image: { urlSuffix: '', fileSuffix: '.webp' },
  thumbnail: { urlSuffix: '/thumbnail', fileSuffix: '-thumbnail.webp' },
  content: { urlSuffix: '/content', fileSuffix: '.json' },
};
export type PagePart = keyof typeof PAGE_PARTS;

/** How long a page stays on the phone after it was last on screen. */
const CACHE_SECONDS = 600;

export interface PageAddress {
  fileId: string;
  pageNumber: number;
}

export function getPageCacheDirectory(userId: string): string {
  return `${userId}/page-cache`;
}

/** `directory` is that of an offline copy. */
export function getPagePath(
  directory: string,
  pageNumber: number,
  part: PagePart,
): string {
  return `${directory}/page-${pageNumber}${PAGE_PARTS[part].fileSuffix}`;
}

function getPageUrl(
  { fileId, pageNumber }: PageAddress,
  part: PagePart,
): string {
  return getFileUrl(
    fileId,
    `/pages/${pageNumber}${PAGE_PARTS[part].urlSuffix}`,
  );
}

/** Downloads a file that needs the member's token. Resolves to its size in bytes. */
export function downloadPrivateFile(
  { api, device }: Pick<AppDependencies, 'api' | 'device'>,
  url: string,
  path: string,
): Promise<number> {
  return api.request({
    url,
    download: (absoluteUrl, headers) =>
      device.files.download(absoluteUrl, path, headers),
  });
}

/** The downloads that make up an offline copy of `file`. */
export function listPageDownloads(
  dependencies: AppDependencies,
  file: PatternFile,
  directory: string,
): (() => Promise<number>)[] {
  const pageNumbers = Array.from(
    { length: file.pageCount },
    (_value, index) => index + 1,
  );
  return pageNumbers.flatMap(pageNumber =>
    (Object.keys(PAGE_PARTS) as PagePart[]).map(
      part => () =>
        downloadPrivateFile(
          dependencies,
          getPageUrl({ fileId: file.id, pageNumber }, part),
          getPagePath(directory, pageNumber, part),
        ),
    ),
  );
}

function toQueryResult<Data>(
  work: Promise<Data>,
): Promise<{ data: Data } | { error: ApiFailure }> {
  return work.then(
    data => ({ data }),
    error => ({ error: convertToFailure(error) }),
  );
}

export const { useCachedPageImageQuery, usePageContentQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      /** Resolves to a path. An image component cannot refresh a token, and would cache the page for every account. */
      cachedPageImage: build.query<
        string,
        PageAddress & { userId: string; part: PagePart }
      >({
        queryFn({ userId, part, ...page }, { extra }) {
          const path = `${getPageCacheDirectory(userId)}/${createUuid()}.webp`;
          return toQueryResult<string>(
            downloadPrivateFile(
              extra as AppDependencies,
              getPageUrl(page, part),
              path,
            ).then(() => path),
          );
        },
        keepUnusedDataFor: CACHE_SECONDS,
        async onCacheEntryAdded(
          _page,
          { extra, cacheDataLoaded, cacheEntryRemoved },
        ) {
          const { data: path } = await cacheDataLoaded;
          await cacheEntryRemoved;
          await (extra as AppDependencies).device.files.remove(path);
        },
      }),
      pageContent: build.query<
        PageContent,
        PageAddress & { directory?: string }
      >({
        queryFn({ directory, ...page }, { extra }) {
          const { api, device } = extra as AppDependencies;
          return toQueryResult<PageContent>(
            directory
              ? device.files
                  .readText(getPagePath(directory, page.pageNumber, 'content'))
                  .then(JSON.parse)
              : api.request({ url: getPageUrl(page, 'content') }),
          );
        },
        keepUnusedDataFor: CACHE_SECONDS,
      }),
    }),
  });
