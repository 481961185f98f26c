import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactElement } from 'react';
import {
  EmptyState,
  Header,
  IconButton,
  ListGroupItem,
  OfflineBanner,
  PagedList,
  Screen,
  ScrollScreen,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryConversations } from '../../services/chatEndpoints';
import { ConversationRow } from './ConversationRow';

function ConversationList({
  onCompose,
}: {
  onCompose: () => void;
}): ReactElement {
  const list = usePagedList(queryConversations());

  return (
    <PagedList
      list={list}
      keyExtractor={conversation => conversation.id}
      header={<OfflineBanner className="mb-3" />}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index + 1 === list.items?.length}
        >
          <ConversationRow conversation={item} />
        </ListGroupItem>
      )}
      empty={
        <EmptyState
          icon={ChatsCircleIcon}
          title={t('No conversations yet')}
          message={t(
            'Ask a maker about their yarn, or a friend about their next project.',
          )}
          action={{ label: t('Write a message'), onPress: onCompose }}
        />
      }
    />
  );
}

export function MessagesScreen({
  navigation,
}: ScreenProps<'Messages'>): ReactElement {
  const { verified } = useViewer();
  const handleCompose = () => navigation.navigate('NewConversation');

  if (!verified) {
    return (
      <ScrollScreen header={<Header title={t('Messages')} />}>
        <EmptyState
          icon={LockSimpleIcon}
          title={t('Messaging is locked')}
          message={t(
            'Messages are only between verified members. Confirm a 6-digit code to unlock them.',
          )}
          action={{
            label: t('Verify my account'),
            onPress: () => navigation.navigate('Verify'),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={
        <Header
          title={t('Messages')}
          actions={
            <>
              <IconButton
                icon={FlagIcon}
                label={t('Report a member')}
                onPress={() => navigation.navigate('ReportMember')}
              />
              <IconButton
                icon={NotePencilIcon}
                label={t('New message')}
                onPress={handleCompose}
              />
            </>
          }
        />
      }
    >
      <ConversationList onCompose={handleCompose} />
    </Screen>
  );
}
