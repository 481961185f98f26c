import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { createListSearch } from '@woolgather/domain/search/list-search';
import { useMemo } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useQuery } from '../../hooks/useQuery';
import {
  queryLibraryUsage,
  queryPatternFiles,
} from '../../services/patternFileEndpoints';
import { useAppSelector } from '../../store/hooks';
import {
  selectSavedFiles,
  selectVisiblePatterns,
  type SavedPattern,
} from '../../store/savedPatternsSlice';
import type { ListState } from '../ui';

export type LibraryItem = { id: string; addedAt: string } & (
  { file: PatternFile } | { pattern: SavedPattern }
);

const searchPatterns = createListSearch<SavedPattern>(pattern => [
  pattern.searchText,
]);
const searchTitles = createListSearch<PatternFile>(file => [file.title]);

/** The member's files and saved projects, newest first. Offline, a search covers only the titles that the phone knows. */
export function useLibrary(
  searchText: string,
  isOfflineOnly: boolean = false,
): ListState<LibraryItem> {
  const query = useDebouncedValue(searchText.trim());
  const patterns = useAppSelector(selectVisiblePatterns);
  const savedFiles = useAppSelector(selectSavedFiles);
  const { items: knownFiles } = usePagedList(queryPatternFiles());
  const list = usePagedList(queryPatternFiles(query));
  const hasMore = list.hasMore && !isOfflineOnly;

  const items = useMemo(() => {
    const offlineFiles = savedFiles.flatMap(saved =>
      saved.copy ? saved.file : [],
    );
    const offlineIds = new Set(offlineFiles.map(file => file.id));
    // Of two records with one id the later stays, which is the server's.
    const filesById = new Map(
      [
        ...searchTitles(
          [...offlineFiles, ...(list.items ? [] : (knownFiles ?? []))],
          query,
        ),
        ...(list.items ?? []),
      ].map(file => [file.id, file]),
    );
    // What is older than the loaded pages waits for them, so that nothing moves as they arrive.
    const oldestDate = (hasMore && list.items?.at(-1)?.createdAt) || '';
    return [
      ...[...filesById.values()]
        .filter(file => !isOfflineOnly || offlineIds.has(file.id))
        .map(file => ({ id: file.id, addedAt: file.createdAt, file })),
      ...searchPatterns(patterns, query).map(pattern => ({
        id: pattern.projectId,
        addedAt: pattern.savedAt,
        pattern,
      })),
    ]
      .filter(item => item.addedAt >= oldestDate)
      .sort(
        (first, second) =>
          Date.parse(second.addedAt) - Date.parse(first.addedAt),
      );
  }, [
    savedFiles,
    knownFiles,
    list.items,
    hasMore,
    isOfflineOnly,
    patterns,
    query,
  ]);

  const isKnown = items.length > 0 || list.items || isOfflineOnly;
  return {
    ...list,
    hasMore,
    items: isKnown ? items : undefined,
    error: isOfflineOnly ? undefined : list.error,
  };
}

/** Undefined until the server has been asked once. */
export function useLibraryCount(): number | undefined {
  const { data: usage } = useQuery(queryLibraryUsage());
  const patterns = useAppSelector(selectVisiblePatterns);
  return usage && usage.fileCount + patterns.length;
}
