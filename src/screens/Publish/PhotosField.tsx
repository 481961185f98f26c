import { MAX_PROJECT_PHOTOS } from '@woolgather/domain/projects/requests';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CameraPlusIcon } from 'phosphor-react-native/src/icons/CameraPlus';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { usePhotoPicker } from '../../components/hooks/usePhotoPicker';
import { formatPhotoLabel } from '../../components/projects/PhotoCarousel';
import {
  Field,
  Icon,
  showToast,
  Text,
  Touchable,
  useActionMenu,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import type { Draft } from '../../store/draftsSlice';
import { addDraftPhotos } from '../../store/draftThunks';
import { startDraftUploads } from '../../store/draftUploads';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectTransfer } from '../../store/transfersSlice';
import { SCREEN_PADDING } from '../../theme/tokens';
import { DraftPhotoTile, DRAG_DELAY_MS } from './DraftPhotoTile';
import { useDraftItems } from './useDraftItems';

const TILE_GAP = 8;

function useTileSize(): number {
  const { columnWidth, isWide } = useResponsive();
  const columnCount = isWide ? 5 : 3;
  const cellSize = Math.floor(
    (columnWidth - 2 * SCREEN_PADDING + TILE_GAP) / columnCount,
  );
  return cellSize - TILE_GAP;
}

export const PhotosField = memo(function PhotosFieldContent({
  draft: { id: draftId, photos },
  showsError,
}: {
  draft: Draft;
  showsError: boolean;
}): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const pickPhotos = usePhotoPicker();
  const showMenu = useActionMenu();
  const { moveItem, removeItem } = useDraftItems(draftId, 'photos');
  const tileSize = useTileSize();
  const failure = useAppSelector(state =>
    photos.map(({ id }) => selectTransfer(state, id)?.failure).find(Boolean),
  );
  const isMissing = showsError && photos.length === 0;

  useEffect(() => {
    if (isOnline) {
      dispatch(startDraftUploads(draftId));
    }
  }, [dispatch, draftId, isOnline, photos.length]);

  function handleAdd(): void {
    pickPhotos({
      maxCount: MAX_PROJECT_PHOTOS - photos.length,
      onPick: files =>
        dispatch(addDraftPhotos(draftId, files)).catch(() =>
          showToast(
            t('The photo couldn’t be saved. Free some storage and try again.'),
            { tone: 'error' },
          ),
        ),
    });
  }

  function openPhotoMenu(index: number): void {
    showMenu({
      title: formatPhotoLabel(index, photos.length),
      actions: [
        selectTransfer(store.getState(), photos[index].id)?.failure && {
          label: t('Retry upload'),
          icon: ArrowClockwiseIcon,
          onPress: () => dispatch(startDraftUploads(draftId)),
        },
        index > 0 && {
          label: t('Make cover'),
          icon: StarIcon,
          onPress: () => moveItem(index, 0),
        },
        index > 1 && {
          label: t('Move earlier'),
          icon: ArrowLeftIcon,
          onPress: () => moveItem(index, index - 1),
        },
        index < photos.length - 1 && {
          label: t('Move later'),
          icon: ArrowRightIcon,
          onPress: () => moveItem(index, index + 1),
        },
        {
          label: t('Remove photo'),
          icon: TrashIcon,
          destructive: true,
          onPress: () => removeItem(index, t('Photo removed')),
        },
      ],
    });
  }

  const addTile = (
    <Touchable
      aria-label={t('Add photos')}
      onPress={handleAdd}
      style={{ width: tileSize, minHeight: tileSize }}
      className={`items-center justify-center gap-1 rounded-md border border-dashed p-2 ${isMissing ? 'border-danger' : 'border-edge'} ${photos.length === 0 ? 'grow' : ''}`}
    >
      <Icon icon={CameraPlusIcon} size={26} tone="soft" />
      <Text variant="caption" tone="soft" className="text-center">
        {photos.length === 0
          ? t('Add up to {{limit}} photos', { limit: MAX_PROJECT_PHOTOS })
          : t('{{count}} of {{limit}}', {
              count: photos.length,
              limit: MAX_PROJECT_PHOTOS,
            })}
      </Text>
    </Touchable>
  );

  return (
    <Field
      hideLabel
      label={t('Photos')}
      error={
        isMissing
          ? t('Add at least one photo')
          : failure && getErrorMessage(failure)
      }
      hint={
        photos.length > 1
          ? t('Hold and drag to reorder. Tap a photo for more.')
          : undefined
      }
    >
      {photos.length === 0 ? (
        <View className="flex-row">{addTile}</View>
      ) : (
        <Sortable.Flex
          customHandle
          gap={TILE_GAP}
          dragActivationDelay={DRAG_DELAY_MS}
          onDragEnd={({ fromIndex, toIndex }) =>
            fromIndex !== toIndex && moveItem(fromIndex, toIndex)
          }
        >
          {photos.map((photo, index) => (
            <Sortable.Handle
              key={photo.id}
              style={{ width: tileSize, height: tileSize }}
            >
              <DraftPhotoTile
                photo={photo}
                label={formatPhotoLabel(index, photos.length)}
                isCover={index === 0}
                onPress={() => openPhotoMenu(index)}
              />
            </Sortable.Handle>
          ))}
          {photos.length < MAX_PROJECT_PHOTOS && (
            <Sortable.Handle key="add" mode="fixed-order">
              {addTile}
            </Sortable.Handle>
          )}
        </Sortable.Flex>
      )}
    </Field>
  );
});
