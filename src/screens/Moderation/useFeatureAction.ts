import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { MenuAction } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useSetProjectFeaturedMutation } from '../../services/moderationEndpoints';
import { useActionFeedback } from './useActionFeedback';

/** The project menu's row for a moderator. Null for anyone else. */
export function useFeatureAction({
  id,
  featured,
}: ProjectSummary): MenuAction | null {
  const { role } = useViewer();
  const [setFeatured] = useSetProjectFeaturedMutation();
  const showFeedback = useActionFeedback();

  if (role !== 'moderator') {
    return null;
  }
  return {
    label: featured ? t('Stop featuring') : t('Feature in the feed'),
    icon: StarIcon,
    onPress: () =>
      showFeedback(setFeatured({ projectId: id, featured: !featured })),
  };
}
