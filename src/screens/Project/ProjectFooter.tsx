import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProjectLikeButton } from '../../components/projects/ProjectLikeButton';
import { Button } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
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
  const { hasLargeText } = useResponsive();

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
      <View className={hasLargeText ? 'grow' : 'grow-[8] basis-28'}>
        <SaveOfflineButton projectId={summary.id} className="grow" />
      </View>
    </View>
  );
}
