import type {
  Project,
  ProjectSummary,
} from '@woolgather/domain/projects/records';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MakeThisButton } from '../../components/notebook/MakeThisButton';
import { ProjectLikeButton } from '../../components/projects/ProjectLikeButton';
import { Button } from '../../components/ui';
import { formatNumber, tPlural } from '../../i18n';
import { SaveOfflineButton } from '../SavedPatterns/SaveOfflineButton';

interface ProjectFooterProps {
  summary: ProjectSummary;
  /** Undefined while it loads. */
  project: Project | undefined;
  onOpenComments: () => void;
}

export function ProjectFooter({
  summary,
  project,
  onOpenComments,
}: ProjectFooterProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <View className="-ml-2.5 flex-row">
        <ProjectLikeButton project={summary} variant="footer" />
        <Button
          label={formatNumber(summary.commentCount)}
          aria-label={tPlural(
            summary.commentCount,
            '{{count}} comment',
            '{{count}} comments',
          )}
          icon={ChatCircleIcon}
          variant="ghost"
          onPress={onOpenComments}
        />
      </View>
      <View className="max-w-full grow flex-row gap-2">
        <SaveOfflineButton projectId={summary.id} className="shrink grow" />
        <MakeThisButton project={project} className="shrink grow-[3]" />
      </View>
    </View>
  );
}
