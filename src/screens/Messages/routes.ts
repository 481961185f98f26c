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
  { name: 'Messages', component: MessagesScreen, path: 'messages' },
  { name: 'NewConversation', component: NewConversationScreen },
  {
    name: 'Conversation',
    component: ConversationScreen,
    path: 'messages/:conversationId',
  },
];
