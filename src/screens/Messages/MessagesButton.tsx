import { useNavigation } from '@react-navigation/native';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import {
  queryConversations,
  queryUnreadConversations,
} from '../../services/chatEndpoints';

export function MessagesButton(): ReactElement {
  const navigation = useNavigation();
  const { verified } = useViewer();
  const { data } = useQuery(queryUnreadConversations());
  // Loaded along with its count, so that a message that arrives here can be opened offline.
  useQuery(verified && data?.unreadCount ? queryConversations() : undefined);
  return (
    <IconButton
      icon={ChatCircleIcon}
      label={t('Messages')}
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
