import { activityRoutes } from '../screens/Activity/routes';
import { authRoutes } from '../screens/Auth/routes';
import { colorSwapperRoutes } from '../screens/ColorSwapper/routes';
import { kalRoutes } from '../screens/Kals/routes';
import { messageRoutes } from '../screens/Messages/routes';
import { notebookRoutes } from '../screens/Notebook/routes';
import { photoViewerRoutes } from '../screens/PhotoViewer/routes';
import { moderationRoutes } from '../screens/Moderation/routes';
import { premiumRoutes } from '../screens/Premium/routes';
import { profileRoutes } from '../screens/Profile/routes';
import { projectRoutes } from '../screens/Project/routes';
import { publishRoutes } from '../screens/Publish/routes';
import { readerRoutes } from '../screens/Reader/routes';
import { savedPatternRoutes } from '../screens/SavedPatterns/routes';
import { settingsRoutes } from '../screens/Settings/routes';
import { stashRoutes } from '../screens/Stash/routes';
import { stashImportRoutes } from '../screens/StashImport/routes';
import { suggestionRoutes } from '../screens/Suggestions/routes';
import { videoRoutes } from '../screens/Videos/routes';
import type { StackRoute } from './types';

/** The screens that stack above the tabs for a signed-in user. */
export const memberRoutes: StackRoute[] = [
  ...activityRoutes,
  ...authRoutes,
  ...colorSwapperRoutes,
  ...kalRoutes,
  ...photoViewerRoutes,
  ...premiumRoutes,
  ...messageRoutes,
  ...notebookRoutes,
  ...profileRoutes,
  ...projectRoutes,
  ...suggestionRoutes,
  ...publishRoutes,
  ...readerRoutes,
  ...savedPatternRoutes,
  ...moderationRoutes,
  ...settingsRoutes,
  ...stashRoutes,
  ...stashImportRoutes,
  ...videoRoutes,
];
