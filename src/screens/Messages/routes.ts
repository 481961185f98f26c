import type { StackRoute } from '../../navigation/types';
import { ConversationScreen } from './ConversationScreen';
import { MessagesScreen } from './MessagesScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Messages: undefined;
    Conversation: { conversationId: string };
  }
}

export const messageRoutes: StackRoute[] = [
  { name: 'Messages', component: MessagesScreen, path: 'messages' },
  {
    name: 'Conversation',
    component: ConversationScreen,
    path: 'messages/:conversationId',
  },
];
