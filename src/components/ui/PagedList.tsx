import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useContext,
  useDeferredValue,
  type ReactElement,
  type Ref,
} from 'react';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { useTheme } from '../../theme/ThemeProvider';
import { SCREEN_PADDING } from '../../theme/tokens';
import { RefreshFailureBanner } from './Banner';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { IsInSheetContext } from './overlayContexts';
import { SkeletonRows } from './Skeleton';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useScrollDivider } from './useScrollDivider';

/** The result of `usePagedList` fits this. A list that is not paged passes only what it has. */
export interface ListState<Item> {
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  error?: unknown;
  nextPageError?: unknown;
  refresh: () => void;
  isRefreshing?: boolean;
  hasMore?: boolean;
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

export interface PagedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'ListEmptyComponent' | 'ListHeaderComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  list: ListState<Item>;
  keyExtractor: (item: Item, index: number) => string;
  /** Scrolls with the items and shows in every state. */
  header?: ReactElement | null;
  empty: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
  skeleton?: ReactElement;
  /** Defaults to the padding that centers the items in the 600 dp column. */
  horizontalPadding?: number;
}

// FlashList otherwise holds the first visible item in place, which would hide what a refresh adds above it.
const NO_POSITION_ANCHOR = { disabled: true };

/** How far past each edge items are mounted, and so how many pictures load before they are seen. */
const DRAW_DISTANCE = 250;

export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.soft}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}

function NextPageStatus({
  list,
}: {
  list: ListState<unknown>;
}): ReactElement | null {
  if (list.isLoadingMore) {
    return (
      <View className="py-6">
        <Spinner />
      </View>
    );
  }
  if (!list.nextPageError) {
    return null;
  }
  return (
    <View className="items-center pt-4">
      <Text variant="label" tone="soft" className="text-center">
        {getErrorMessage(list.nextPageError)}
      </Text>
      <Button
        label={t('Try again')}
        variant="link"
        size="small"
        onPress={list.loadMore ?? list.refresh}
      />
    </View>
  );
}

/** A FlashList with pull to refresh, endless scroll, and the loading, empty, error and offline states. */
export function PagedList<Item>({
  list,
  header,
  empty,
  footer,
  skeleton = <SkeletonRows />,
  horizontalPadding,
  onScroll,
  ...props
}: PagedListProps<Item>): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  const bottomInset = useBottomInset();
  const { columnPadding } = useResponsive();
  const { divider, handleScroll } = useScrollDivider(onScroll);
  // When items arrive, those in view show before those past the edges are mounted.
  const drawDistance = useDeferredValue(list.items ? DRAW_DISTANCE : 0, 0);
  const pendingState = list.error ? (
    <ErrorState error={list.error} onRetry={list.refresh} />
  ) : (
    skeleton
  );
  const contentStyle = {
    // Lets an empty or error state center itself.
    flexGrow: list.items?.length ? 0 : 1,
    paddingHorizontal:
      horizontalPadding ?? (isInSheet ? SCREEN_PADDING : columnPadding),
    paddingBottom: SCREEN_PADDING + (isInSheet ? 0 : bottomInset),
  };

  return (
    <>
      {list.items && (
        <RefreshFailureBanner
          error={list.error}
          onRetry={list.refresh}
          className="mx-4 mb-2"
        />
      )}
      {divider}
      <FlashList
        data={list.items}
        ListHeaderComponent={header}
        ListEmptyComponent={list.items ? empty : pendingState}
        ListFooterComponent={
          footer && list.items && !list.hasMore ? (
            footer
          ) : (
            <NextPageStatus list={list} />
          )
        }
        refreshControl={
          <PullToRefresh
            refreshing={list.isRefreshing ?? false}
            onRefresh={list.refresh}
          />
        }
        drawDistance={drawDistance}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        onScroll={handleScroll}
        {...props}
      />
    </>
  );
}
