import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@woolgather/domain/chat/records';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { ChatCircleSlashIcon } from 'phosphor-react-native/src/icons/ChatCircleSlash';
import type { ReactElement } from 'react';
import { ChatView } from '../../components/chat/ChatView';
import {
  Avatar,
  Banner,
  Button,
  Divider,
  EmptyState,
  Header,
  Icon,
  Screen,
  ScrollScreen,
  Text,
  Touchable,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryConversation } from '../../services/chatEndpoints';
import { getErrorStatus } from '../../services/errors';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { ConversationMenuButton } from './ConversationMenuButton';

function ConversationHeader({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const { username } = conversation.peer;
  if (conversation.peerDeleted) {
    return <Header title={username} />;
  }
  return (
    <Header actions={<ConversationMenuButton conversation={conversation} />}>
      <Touchable
        aria-label={t('Open {{username}}’s profile', { username })}
        pressedScale={0.99}
        className="min-h-touch flex-row items-center gap-2"
        onPress={() => navigation.navigate('Profile', { username })}
      >
        <Avatar user={conversation.peer} />
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink"
        >
          {username}
        </Text>
        {conversation.muted && (
          <Icon icon={BellSlashIcon} size={16} tone="soft" />
        )}
      </Touchable>
    </Header>
  );
}

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const { data, error } = useQuery(queryConversation(conversationId));
  const listed = useRecord('conversation', data ? undefined : conversationId);
  const conversation = data ?? listed;

  if (getErrorStatus(error) === 404) {
    return (
      <ScrollScreen header={<Header />}>
        <EmptyState
          icon={ChatCircleSlashIcon}
          title={t('This conversation isn’t available')}
          action={{
            label: t('See all messages'),
            variant: 'secondary',
            onPress: () => navigation.popTo('Messages'),
          }}
        />
        <Button
          label={t('Report a member')}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('ReportMember')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={
        conversation ? (
          <ConversationHeader conversation={conversation} />
        ) : (
          <Header />
        )
      }
    >
      <Divider />
      <ChatView
        thread={{ kind: 'conversation', id: conversationId }}
        readOnlyNotice={
          conversation?.peerDeleted ? (
            <Banner
              icon={ChatCircleSlashIcon}
              title={t('This member deleted their account')}
              message={t('Their messages went with it. Yours stay here.')}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
