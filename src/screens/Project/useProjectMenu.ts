import { useNavigation } from '@react-navigation/native';
import type {
  Project,
  ProjectSummary,
} from '@woolgather/domain/projects/records';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import { showToast, useActionMenu } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useDeleteProjectMutation } from '../../services/projectEndpoints';
import {
  cancelPublish,
  removeDraft,
  startProjectEdit,
} from '../../store/draftThunks';
import { useAppDispatch } from '../../store/hooks';
import { useFeatureAction } from '../Moderation/useFeatureAction';

/** Returns a function that opens the project's menu. Editing needs the loaded `project`. */
export function useProjectMenu(
  summary: ProjectSummary,
  project: Project | undefined,
): () => void {
  const navigation = useNavigation();
  const { closeScreen } = useCloseScreen();
  const dispatch = useAppDispatch();
  const isOwner = useViewer().id === summary.ownerId;
  const showMenu = useActionMenu();
  const sendConfirmed = useConfirmedRequest();
  const { createSafetyActions } = useSafetyActions();
  const featureAction = useFeatureAction(summary);
  const [deleteProject] = useDeleteProjectMutation();

  function handleEdit(loadedProject: Project): void {
    dispatch(startProjectEdit(loadedProject));
    navigation.navigate('Publish', { draftId: loadedProject.id });
  }

  async function handleDelete(): Promise<void> {
    const question = {
      title: t('Delete this project?'),
      message: t(
        'Its photos, likes and comments go with it. This can’t be undone.',
      ),
      confirmLabel: t('Delete'),
    };
    if (await sendConfirmed(question, () => deleteProject(summary.id))) {
      dispatch(cancelPublish(summary.id));
      dispatch(removeDraft(summary.id));
      showToast(t('Project deleted'));
      closeScreen();
    }
  }

  const swapAction = {
    label: t('Color Swapper'),
    icon: PaletteIcon,
    onPress: () =>
      navigation.navigate('ColorSwapper', { projectId: summary.id }),
  };
  const ownerActions = [
    project && {
      label: t('Edit project'),
      icon: PencilSimpleIcon,
      onPress: () => handleEdit(project),
    },
    {
      label: t('Delete project'),
      icon: TrashIcon,
      destructive: true,
      onPress: handleDelete,
    },
  ];
  const visitorActions = createSafetyActions({
    target: { type: 'project', id: summary.id },
    author: summary.owner,
    onBlocked: closeScreen,
  });

  return () =>
    showMenu({
      title: summary.title,
      actions: [
        swapAction,
        featureAction,
        ...(isOwner ? ownerActions : visitorActions),
      ],
    });
}
