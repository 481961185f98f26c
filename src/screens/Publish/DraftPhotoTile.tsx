import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  Photo,
  ProgressBar,
  Tag,
  Text,
  Touchable,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { FileStore } from '../../device/files';
import { t } from '../../i18n';
import type { DraftPhoto } from '../../store/draftsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectTransfer } from '../../store/transfersSlice';

const LONG_PRESS_DELAY_MS = 250;

/** The tile reports its long press first, since the drag cancels the press. */
export const DRAG_DELAY_MS = LONG_PRESS_DELAY_MS + 50;

export function getDraftPhotoUri(
  files: FileStore,
  { file, url = '' }: DraftPhoto,
): string {
  return file ? files.getUri(file.path) : url;
}

interface DraftPhotoTileProps {
  photo: DraftPhoto;
  label: string;
  isCover: boolean;
  onPress: () => void;
}

export function DraftPhotoTile({
  photo,
  label,
  isCover,
  onPress,
}: DraftPhotoTileProps): ReactElement {
  const { files, haptics } = useDevice();
  const status = useAppSelector(state => selectTransfer(state, photo.id));

  return (
    <Touchable
      aria-label={
        status?.failure ? t('{{label}}, not uploaded', { label }) : label
      }
      onPress={onPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => haptics.trigger('selection')}
      className="grow"
    >
      <Photo uri={getDraftPhotoUri(files, photo)} className="grow rounded-md">
        {status && (
          <View className="absolute inset-0 items-center justify-center gap-1 bg-black/60 px-2">
            {status.failure ? (
              <>
                <Icon icon={ArrowClockwiseIcon} tone="white" />
                <Text
                  variant="micro"
                  weight="medium"
                  tone="white"
                  maxFontSizeMultiplier={1.2}
                  className="text-center"
                >
                  {t('Not uploaded')}
                </Text>
              </>
            ) : (
              <ProgressBar
                percent={status.percent}
                label={t('Uploading')}
                className="w-4/5"
              />
            )}
          </View>
        )}
        {isCover && (
          <Tag
            variant="overlay"
            label={t('Cover')}
            className="absolute bottom-1.5 left-1.5"
          />
        )}
      </Photo>
    </Touchable>
  );
}
