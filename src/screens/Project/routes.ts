import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { StackRoute } from '../../navigation/types';
import { ProjectDetailScreen } from './ProjectDetailScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `summary` shows until the project has loaded. */
    ProjectDetail: {
      projectId: string;
      summary?: ProjectSummary;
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
