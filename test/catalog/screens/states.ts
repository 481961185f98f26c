import type { CatalogScreen } from '../catalog-screen.ts';
import type { Community } from '../community.ts';

/** The lists that are empty for a new account. */
export const OWN_LIST_SCREENS: CatalogScreen[] = [
  { name: 'kals', route: 'Kals' },
  { name: 'stash', route: 'Stash' },
  { name: 'suggestions', route: 'Suggestions' },
  { name: 'notebook', route: 'Notebook' },
  { name: 'notebook-shopping', route: 'ShoppingList' },
  { name: 'own-profile', route: 'MyProfile' },
  { name: 'activity', route: 'Activity' },
  { name: 'messages', route: 'Messages' },
  { name: 'saved-patterns', route: 'SavedPatterns' },
  { name: 'purchases', route: 'Purchases' },
  { name: 'blocked-members', route: 'BlockedMembers' },
  { name: 'unsent', route: 'Unsent' },
];

/** The screens with a loading state of their own. Plain lists share that of the stash. */
export function listRemoteScreens({
  getConversationId,
  getKalId,
  getProjectId,
}: Community): CatalogScreen[] {
  return [
    { name: 'home', route: 'Home' },
    { name: 'videos', route: 'Videos' },
    {
      name: 'project',
      route: 'ProjectDetail',
      params: { projectId: getProjectId('Harbor yoke') },
    },
    {
      name: 'kal',
      route: 'KalDetail',
      params: { kalId: getKalId('Winter yoke-along') },
    },
    {
      name: 'conversation',
      route: 'Conversation',
      params: { conversationId: getConversationId('fernloop') },
    },
    { name: 'profile', route: 'Profile', params: { username: 'fernloop' } },
    { name: 'notebook', route: 'Notebook' },
    { name: 'paywall', route: 'Premium' },
    { name: 'kals', route: 'Kals' },
    { name: 'stash', route: 'Stash' },
    { name: 'suggestions', route: 'Suggestions' },
  ];
}
