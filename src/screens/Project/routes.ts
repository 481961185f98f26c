import type { StackRoute } from '../../navigation/types';
import { ProjectDetailScreen } from './ProjectDetailScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    ProjectDetail: {
      projectId: string;
      section?: 'comments';
    };
  }
}

export const projectRoutes: StackRoute[] = [
  {
    name: 'ProjectDetail',
    component: ProjectDetailScreen,
    path: 'projects/:projectId/:section(comments)?',
  },
];
