import type { CatalogScreen } from '../catalog-screen.ts';
import type { Community } from '../community.ts';

export function listMessageScreens({
  getConversationId,
}: Community): CatalogScreen[] {
  return [
    { name: 'activity', route: 'Activity' },
    { name: 'messages', route: 'Messages' },
    { name: 'new-conversation', route: 'NewConversation' },
    {
      name: 'conversation',
      route: 'Conversation',
      params: { conversationId: getConversationId('fernloop') },
    },
  ];
}
