import type { StackRoute } from '../../navigation/types';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { SamePatternScreen } from './SamePatternScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    ProjectDetail: {
      projectId: string;
      section?: 'comments';
      replyToId?: string;
    };
    SamePattern: { projectId: string };
  }
}

export const projectRoutes: StackRoute[] = [
  {
    name: 'ProjectDetail',
    getComponent: () => ProjectDetailScreen,
    path: 'projects/:projectId/:section(comments)?',
  },
  { name: 'SamePattern', getComponent: () => SamePatternScreen },
];
