import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { useState, type ReactElement, type RefObject } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Button, IconButton } from '../ui';
import type { ChatRow } from './chatRows';
import { MessageRow } from './MessageRow';
import type { ChatHistory } from './useChatHistory';
import { useMessageMenu } from './useMessageMenu';

/** Within this fraction of the list's height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;
/** With more unread messages than this, the list opens at the first of them. */
const MAX_UNREAD_ROWS_AT_END = 6;

function isNearEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return (
    contentSize.height - contentOffset.y <=
    layoutMeasurement.height * (1 + FOLLOW_THRESHOLD)
  );
}

function getInitialIndex(rows: ChatRow[]): number | undefined {
  const index = rows.findIndex(row => row.startsUnread);
  return index >= 0 && rows.length - index > MAX_UNREAD_ROWS_AT_END
    ? index
    : undefined;
}

interface MessageListProps {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  rows: ChatRow[];
  history: ChatHistory;
  isGroupChat: boolean;
  canDeleteAny: boolean;
}

export function MessageList({
  listRef,
  rows,
  history,
  isGroupChat,
  canDeleteAny,
}: MessageListProps): ReactElement {
  const { columnPadding } = useResponsive();
  const isAnimated = !useReducedMotion();
  const openMenu = useMessageMenu(canDeleteAny);
  const [initialIndex] = useState(() => getInitialIndex(rows));
  const [isAtEnd, setIsAtEnd] = useState(true);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.message.id}
        getItemType={row => (row.isOwn ? 'own' : 'other')}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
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
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={history.loadMore}
        onStartReachedThreshold={1}
        onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: columnPadding,
          paddingBottom: SCREEN_PADDING,
        }}
      />
      {!isAtEnd && (
        <IconButton
          icon={ArrowDownIcon}
          label={t('Go to the latest message')}
          variant="floating"
          className="absolute bottom-3 self-center border border-edge"
          onPress={() => listRef.current?.scrollToEnd({ animated: isAnimated })}
        />
      )}
    </View>
  );
}
