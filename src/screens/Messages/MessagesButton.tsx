import { useNavigation } from '@react-navigation/native';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import {
  queryConversations,
  queryUnreadConversations,
} from '../../services/chatEndpoints';

/** Counts the list itself, so that the two agree. Only the server can count conversations beyond the loaded pages. */
function useUnreadConversationCount(): number | undefined {
  const { verified } = useViewer();
  const { items, hasMore } = usePagedList(
    verified ? queryConversations() : undefined,
  );
  const { data } = useQuery(hasMore ? queryUnreadConversations() : undefined);
  return (
    data?.unreadCount ??
    items?.filter(({ unreadCount, muted }) => unreadCount > 0 && !muted).length
  );
}

export const MessagesButton = memo(
  function MessagesButtonContent(): ReactElement {
    const navigation = useNavigation();
    const unreadCount = useUnreadConversationCount();
    return (
      <IconButton
        icon={ChatCircleIcon}
        label={t('Messages')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Messages')}
      />
    );
  },
);
