import type { Video } from '@woolgather/domain/videos/records';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import { showToast, useActionMenu, type MenuAction } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useDeleteVideoMutation } from '../../services/videoEndpoints';

export function useDeleteVideoAction(
  video: Video,
  onDeleted?: () => void,
): MenuAction {
  const sendConfirmed = useConfirmedRequest();
  const [deleteVideo] = useDeleteVideoMutation();

  async function handleDelete(): Promise<void> {
    const question = {
      title: t('Delete this video?'),
      message: t(
        'Its likes, comments and gifts go with it. This can’t be undone.',
      ),
      confirmLabel: t('Delete'),
    };
    if (await sendConfirmed(question, () => deleteVideo(video.id))) {
      showToast(t('Video deleted'));
      onDeleted?.();
    }
  }

  return {
    label: t('Delete video'),
    icon: TrashIcon,
    destructive: true,
    onPress: handleDelete,
  };
}

/** Returns a function that opens the video's menu. `onRemoved` follows a deletion or a block. */
export function useVideoMenu(video: Video, onRemoved?: () => void): () => void {
  const isOwner = useViewer().id === video.ownerId;
  const showMenu = useActionMenu();
  const { createSafetyActions } = useSafetyActions();
  const deleteAction = useDeleteVideoAction(video, onRemoved);

  return () =>
    showMenu({
      title: t('Video by {{username}}', { username: video.owner.username }),
      actions: isOwner
        ? [deleteAction]
        : createSafetyActions({
            target: { type: 'video', id: video.id },
            author: video.owner,
            onBlocked: onRemoved,
          }),
    });
}
