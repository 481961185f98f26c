import { useNavigation } from '@react-navigation/native';
import type { Milestone } from '@woolgather/domain/kals/records';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import type { MenuAction } from '../../components/ui';
import { t } from '../../i18n';
import { useDeleteMilestoneMutation } from '../../services/milestoneEndpoints';

export function useMilestoneActions(
  { id, kalId, user }: Milestone,
  { isOwn, canDelete }: { isOwn: boolean; canDelete: boolean },
): MenuAction[] {
  const navigation = useNavigation();
  const sendConfirmed = useConfirmedRequest();
  const { createSafetyActions } = useSafetyActions();
  const [deleteMilestone] = useDeleteMilestoneMutation();

  function confirmDelete(): void {
    sendConfirmed(
      {
        title: t('Delete this milestone?'),
        message: isOwn
          ? t('Your progress goes back to your highest milestone that’s left.')
          : t(
              'Their progress goes back to their highest milestone that’s left.',
            ),
        confirmLabel: t('Delete'),
      },
      () => deleteMilestone({ kalId, milestoneId: id }),
    );
  }

  const authorActions = [
    {
      label: t('View profile'),
      icon: UserIcon,
      onPress: () =>
        navigation.navigate('Profile', { username: user.username }),
    },
    ...createSafetyActions({ target: { type: 'milestone', id }, author: user }),
  ];
  const deleteAction = {
    label: t('Delete milestone'),
    icon: TrashIcon,
    destructive: true,
    onPress: confirmDelete,
  };
  return [
    ...(isOwn ? [] : authorActions),
    ...(canDelete ? [deleteAction] : []),
  ];
}
