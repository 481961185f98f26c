import { useNavigation } from '@react-navigation/native';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { getThumbnailPath } from '../../services/patternFiles';
import { useAppDispatch } from '../../store/hooks';
import { removeSavedPattern } from '../../store/patterns/copyThunks';
import {
  hasUpdate,
  isUnpublished,
  type SavedPattern,
} from '../../store/savedPatternsSlice';
import {
  IconButton,
  Photo,
  showErrorToast,
  useActionMenu,
  useConfirm,
} from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';
import { describeCopy, LibraryCard, type CardStatus } from './LibraryCard';
import { useSavePattern } from './useSavePattern';

function getStatus(pattern: SavedPattern): CardStatus {
  if (hasUpdate(pattern)) {
    return { label: t('Update available'), tone: 'accent' };
  }
  if (pattern.copy) {
    return describeCopy(pattern.copy);
  }
  return {
    label: isUnpublished(pattern)
      ? t('No longer published')
      : t('Not on this phone'),
    tone: 'soft',
  };
}

export const SavedProjectCard = memo(function SavedProjectCardContent({
  pattern,
}: {
  pattern: SavedPattern;
}): ReactElement {
  const { projectId, title, copy } = pattern;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const { files } = useDevice();
  const { startSaving } = useSavePattern(projectId);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Remove “{{title}}”?', { title }),
      message: isUnpublished(pattern)
        ? t(
            'It’s no longer published, so you won’t be able to save it again. Your row counts stay in your notebook.',
          )
        : t('Your row counts stay in your notebook.'),
      confirmLabel: t('Remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeSavedPattern(projectId)).catch(showErrorToast);
    }
  }

  function openMenu(): void {
    showMenu({
      title,
      actions: [
        hasUpdate(pattern) && {
          label: t('Update'),
          icon: ArrowsClockwiseIcon,
          onPress: startSaving,
        },
        {
          label: t('Remove'),
          icon: TrashIcon,
          destructive: true,
          onPress: confirmRemoval,
        },
      ],
    });
  }

  return (
    <LibraryCard
      id={projectId}
      cover={
        copy ? (
          <Photo
            uri={files.getUri(getThumbnailPath(copy.directory, 0))}
            className="aspect-square"
          />
        ) : (
          <View className="aspect-square items-center justify-center bg-well">
            <YarnSwatch color={pattern.palette} size={72} />
          </View>
        )
      }
      title={title}
      subtitle={pattern.ownerUsername}
      status={getStatus(pattern)}
      menuButton={
        <IconButton
          icon={DotsThreeIcon}
          label={t('Options for {{title}}', { title })}
          onPress={openMenu}
        />
      }
      onPress={() => navigation.navigate('PatternReader', { projectId })}
    />
  );
});
