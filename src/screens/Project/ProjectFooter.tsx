import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectLikeButton } from '../../components/projects/ProjectLikeButton';
import { Button } from '../../components/ui';
import { formatNumber, tPlural } from '../../i18n';
import { SaveOfflineButton } from '../SavedPatterns/SaveOfflineButton';

interface ProjectFooterProps {
  summary: ProjectSummary;
  onOpenComments: () => void;
}

export function ProjectFooter({
  summary,
  onOpenComments,
}: ProjectFooterProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <ProjectLikeButton project={summary} variant="footer" />
      <Button
        label={formatNumber(summary.commentCount)}
        aria-label={tPlural(
          summary.commentCount,
          '{{count}} comment',
          '{{count}} comments',
        )}
        icon={ChatCircleIcon}
        variant="secondary"
        onPress={onOpenComments}
        className="grow"
      />
      <SaveOfflineButton projectId={summary.id} className="grow-[8]" />
    </View>
  );
}
