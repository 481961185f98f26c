import type { StackRoute } from '../../navigation/types';
import { ConversationScreen } from './ConversationScreen';
import { MessagesScreen } from './MessagesScreen';
import { NewConversationScreen } from './NewConversationScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Messages: undefined;
    NewConversation: undefined;
    Conversation: { conversationId: string };
  }
}

export const messageRoutes: StackRoute[] = [
  { name: 'Messages', getComponent: () => MessagesScreen, path: 'messages' },
  { name: 'NewConversation', getComponent: () => NewConversationScreen },
  {
    name: 'Conversation',
    getComponent: () => ConversationScreen,
    path: 'messages/:conversationId',
  },
];
