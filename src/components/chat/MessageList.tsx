import { FlashList } from '@shopify/flash-list';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import {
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
import { MessageRow } from './MessageRow';
import type { ChatHistory } from './useChatHistory';
import { useFollowEnd } from './useFollowEnd';
import { useMessageMenu } from './useMessageMenu';

/** With more unread messages than this, the list opens at the first of them. */
const MAX_UNREAD_ROWS_AT_END = 6;

const BOTTOM_ANCHOR = { startRenderingFromBottom: true };

function getInitialIndex(rows: ChatRow[]): number | undefined {
  const index = rows.findIndex(row => row.startsUnread);
  return index >= 0 && rows.length - index > MAX_UNREAD_ROWS_AT_END
    ? index
    : undefined;
}

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  rows: ChatRow[];
  history: ChatHistory;
  isGroupChat: boolean;
  canDeleteAny: boolean;
}

export function MessageList({
  ref,
  rows,
  history,
  isGroupChat,
  canDeleteAny,
}: MessageListProps): ReactElement {
  const { columnPadding } = useResponsive();
  const openMenu = useMessageMenu(canDeleteAny);
  const [initialIndex] = useState(() => getInitialIndex(rows));
  const { listRef, isFollowing, startFollowing, handleScroll, handleResize } =
    useFollowEnd<ChatRow>(initialIndex === undefined);
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function scrollToLatest(): void {
    history.dropOlderPages();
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
        getItemType={row => (row.isOwn ? 'own' : 'other')}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isGroupChat={isGroupChat}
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
