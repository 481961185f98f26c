import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Field,
  IconButton,
  Photo,
  ProgressBar,
} from '../../components/ui';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { t } from '../../i18n';

interface YarnPhotoFieldProps {
  url?: string | null;
  error?: string;
  upload: PhotoUpload;
  onRemove: () => void;
}

export function YarnPhotoField({
  url,
  error,
  upload,
  onRemove,
}: YarnPhotoFieldProps): ReactElement {
  return (
    <Field label={t('Photo')} error={error} optional>
      <View className="flex-row items-center gap-3">
        {url ? (
          <Photo
            uri={url}
            label={t('Photo of the yarn')}
            className="h-20 w-20 rounded-md"
          />
        ) : null}
        <Button
          label={url ? t('Change photo') : t('Add a photo')}
          icon={CameraIcon}
          variant="secondary"
          size="small"
          loading={upload.isUploading}
          className="flex-1"
          onPress={upload.choosePhoto}
        />
        {url ? (
          <IconButton
            icon={TrashIcon}
            label={t('Remove photo')}
            tone="soft"
            onPress={onRemove}
          />
        ) : null}
      </View>
      {upload.isUploading && (
        <ProgressBar percent={upload.percent} label={t('Uploading photo')} />
      )}
    </Field>
  );
}
