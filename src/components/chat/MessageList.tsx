import { FlashList } from '@shopify/flash-list';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Button, IconButton } from '../ui';
import type { ChatRow } from './chatRows';
import type { GroupChat } from './chatTopics';
import { MessageRow } from './MessageRow';
import type { ChatHistory } from './useChatHistory';
import { useFollowEnd } from './useFollowEnd';
import { useMessageMenu, type MessageMenuOptions } from './useMessageMenu';
import { useMessagePress } from './useMessagePress';

/** The next page of newer messages loads this many messages ahead. */
const PREFETCH_MESSAGE_COUNT = 15;

/** A row that only flashes by while the list finds its position has not been seen. */
const VIEWABILITY = { minimumViewTime: 250 };

const BOTTOM_ANCHOR = { startRenderingFromBottom: true };

function getInitialIndex(rows: ChatRow[]): number | undefined {
  const index = rows.findIndex(row => row.startsUnread);
  return index === -1 ? undefined : index;
}

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps extends MessageMenuOptions {
  ref: Ref<MessageListHandle>;
  rows: ChatRow[];
  history: ChatHistory;
  group: GroupChat | undefined;
}

export function MessageList({
  ref,
  rows,
  history,
  group,
  ...menuOptions
}: MessageListProps): ReactElement {
  const { columnPadding } = useResponsive();
  const openMenu = useMessageMenu(menuOptions);
  const handlePress = useMessagePress(openMenu);
  const hasNewer = Boolean(history.data?.previousCursor);
  const [initialIndex] = useState(() => getInitialIndex(rows));
  const { listRef, isFollowing, startFollowing, handleScroll, handleResize } =
    useFollowEnd<ChatRow>(initialIndex === undefined, hasNewer);
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  const [shownSequence, setShownSequence] = useState(0);
  const { items, loadPrevious } = history;
  const isNearEnd =
    shownSequence >= (items?.[PREFETCH_MESSAGE_COUNT]?.sequence ?? 0);
  useEffect(() => {
    if (hasNewer && isNearEnd) {
      loadPrevious();
    }
  }, [hasNewer, isNearEnd, items, loadPrevious]);

  function handleRowsShown(shownRows: ChatRow[]): void {
    const sequence = Math.max(
      0,
      ...shownRows.map(({ message }) =>
        message.status === 'sent' ? message.sequence : 0,
      ),
    );
    setShownSequence(sequence);
    history.reportShown(sequence);
  }

  function scrollToLatest(): void {
    history.showLatestPage();
    startFollowing();
  }

  /** If all the unread messages fit on screen, no scroll event says that the list is at its end. */
  function handleLoad(): void {
    if (listRef.current?.computeVisibleIndices().endIndex === rows.length - 1) {
      startFollowing();
    }
  }

  return (
    <View className="flex-1" onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.message.id}
        getItemType={row => `${row.isOwn}:${Boolean(row.message.photoUrl)}`}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            group={group}
            onPress={handlePress}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={
          <View className="min-h-touch">
            {history.hasMore && (
              <Button
                label={t('Earlier messages')}
                variant="link"
                size="small"
                loading={history.isLoadingMore}
                onPress={history.loadMore}
              />
            )}
          </View>
        }
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={BOTTOM_ANCHOR}
        onStartReached={history.loadMore}
        onStartReachedThreshold={1}
        onViewableItemsChanged={({ viewableItems }) =>
          handleRowsShown(viewableItems.map(({ item }) => item))
        }
        viewabilityConfig={VIEWABILITY}
        keyboardShouldPersistTaps="handled"
        onLoad={handleLoad}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        contentContainerStyle={{
          paddingHorizontal: columnPadding,
          paddingBottom: SCREEN_PADDING,
        }}
      />
      {!isFollowing && (
        <IconButton
          icon={ArrowDownIcon}
          label={t('Go to the latest message')}
          variant="floating"
          className="absolute bottom-3 self-center border border-edge"
          onPress={scrollToLatest}
        />
      )}
    </View>
  );
}
