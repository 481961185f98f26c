import { useNavigation } from '@react-navigation/native';
import { toMessageQuote } from '@woolgather/domain/chat/quotes';
import type { Message, MessageQuote } from '@woolgather/domain/chat/records';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useViewer } from '../../hooks/useViewer';
import { useWrites } from '../../hooks/useWrites';
import { t } from '../../i18n';
import { getMessageQueueId } from '../../services/chatWrites';
import {
  Banner,
  Column,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Skeleton,
  SkeletonGroup,
} from '../ui';
import { buildChatRows } from './chatRows';
import type { GroupChat } from './chatTopics';
import { MessageComposer } from './MessageComposer';
import { MessageList, type MessageListHandle } from './MessageList';
import { TopicFilter } from './TopicFilter';
import { useChatHistory, type ChatHistory } from './useChatHistory';

interface ChatViewProps {
  thread: ThreadReference;
  group?: GroupChat;
  /** Shows the messages as another member would get them. */
  previewMessage?: (message: Message) => Message;
  /** Offers Delete on other members' messages too. */
  canDeleteAny?: boolean;
  /** Replaces the composer. */
  readOnlyNotice?: ReactNode;
}

function ChatPlaceholder({ history }: { history: ChatHistory }): ReactElement {
  if (history.items) {
    return (
      <EmptyState
        icon={ChatsCircleIcon}
        title={t('No messages yet')}
        message={t('Say hello, or share what you’re making.')}
      />
    );
  }
  if (history.error) {
    return <ErrorState error={history.error} onRetry={history.refresh} />;
  }
  return (
    <Column className="grow justify-end p-4">
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-11 w-1/2" />
        <Skeleton className="h-16 w-2/3 self-end" />
        <Skeleton className="h-11 w-3/5" />
      </SkeletonGroup>
    </Column>
  );
}

function VerifyNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      icon={LockSimpleIcon}
      title={t('Verify your account to join the chat')}
      action={{
        label: t('Verify'),
        onPress: () => navigation.navigate('Verify'),
      }}
    />
  );
}

function ThreadChat({
  thread,
  group,
  previewMessage,
  canDeleteAny = false,
  readOnlyNotice,
}: ChatViewProps): ReactElement {
  const { id: viewerId, verified } = useViewer();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const listRef = useRef<MessageListHandle>(null);
  const [filterStepId, setFilterStepId] = useState<string | null>();
  const [replyTo, setReplyTo] = useState<MessageQuote>();
  const startReply = useCallback(
    (message: Message) => setReplyTo(toMessageQuote(message)),
    [],
  );
  const stepId = group?.clues && filterStepId;
  const history = useChatHistory(thread, stepId);
  const { items, firstUnreadId } = history;
  const outbox = useWrites('message', getMessageQueueId(thread.id));
  const rows = useMemo(
    () =>
      previewMessage
        ? buildChatRows({
            history: items?.map(previewMessage) ?? [],
            outbox: [],
            viewerId: '',
          })
        : buildChatRows({
            history: items ?? [],
            outbox,
            viewerId,
            firstUnreadId,
          }),
    [items, outbox, viewerId, firstUnreadId, previewMessage],
  );

  function handleSend(sentStepId: string | null | undefined): void {
    setReplyTo(undefined);
    if (sentStepId !== stepId) {
      setFilterStepId(undefined);
    }
    listRef.current?.scrollToLatest();
  }

  const composer = verified ? (
    <MessageComposer
      thread={thread}
      clues={group?.clues}
      filterStepId={stepId}
      replyTo={replyTo}
      onCancelReply={() => setReplyTo(undefined)}
      onSend={handleSend}
    />
  ) : (
    <VerifyNotice />
  );

  return (
    <View className="flex-1">
      {group?.clues && !isKeyboardVisible && (
        <TopicFilter
          clues={group.clues}
          value={stepId}
          onChange={setFilterStepId}
        />
      )}
      {rows.length > 0 ? (
        <MessageList
          // The position is chosen on mount.
          key={history.listKey}
          ref={listRef}
          rows={rows}
          history={history}
          group={group}
          onReply={verified && !readOnlyNotice ? startReply : undefined}
          canDeleteAny={canDeleteAny}
        />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <ChatPlaceholder history={history} />
        </ScrollView>
      )}
      <View
        className="border-t border-line"
        style={{ paddingBottom: bottomInset }}
      >
        <Column className="gap-2 px-4 py-2">
          <OfflineBanner />
          {readOnlyNotice || composer}
        </Column>
      </View>
    </View>
  );
}

/** A thread's history and composer. It must reach the bottom of a `Screen`, which lifts it above the keyboard. */
export function ChatView(props: ChatViewProps): ReactElement {
  return <ThreadChat key={props.thread.id} {...props} />;
}
