import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { Button, Text } from '../ui';
import type { ColorSource } from '../yarn/ColorSheet';
import { PhotoSampler } from './PhotoSampler';

interface PhotoColorPickerProps {
  initialUri?: string | null;
  onPick: (hex: string, photo?: LocalFile) => void;
}

function PhotoColorPicker({
  initialUri,
  onPick,
}: PhotoColorPickerProps): ReactElement {
  const pickPhotos = usePhotoPicker();
  const [photo, setPhoto] = useState<LocalFile>();
  const uri = photo?.uri ?? initialUri;

  return (
    <View className="gap-3">
      <Text variant="label" tone="soft">
        {uri
          ? t('Tap the yarn in the photo.')
          : t(
              'Photograph the yarn in daylight, then tap it to pick its color.',
            )}
      </Text>
      {uri ? (
        <PhotoSampler key={uri} uri={uri} onPick={hex => onPick(hex, photo)} />
      ) : null}
      <Button
        label={uri ? t('Use another photo') : t('Take or choose a photo')}
        icon={CameraIcon}
        variant="secondary"
        size="small"
        onPress={() => pickPhotos({ onPick: ([file]) => setPhoto(file) })}
      />
    </View>
  );
}

/** Adds "tap on a photo" to a color sheet, starting from `initialUri` if there is a photo already. */
export function createPhotoColorSource(
  initialUri?: string | null,
): ColorSource {
  return {
    label: t('Photo'),
    render: onPick => (
      <PhotoColorPicker initialUri={initialUri} onPick={onPick} />
    ),
  };
}
