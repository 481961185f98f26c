import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import type { PhotoUpload } from './hooks/usePhotoUpload';
import { Button, Field, Photo, ProgressBar, type FieldProps } from './ui';

interface PhotoFieldProps extends FieldProps {
  url: string | null;
  /** The form owns the upload, so that it can wait for it before submitting. */
  upload: PhotoUpload;
  onRemove: () => void;
}

export function PhotoField({
  url,
  upload,
  onRemove,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  return (
    <Field optional {...fieldProps}>
      <View className="flex-row flex-wrap items-center gap-2">
        {url && (
          <Photo
            uri={url}
            label={fieldProps.label}
            className="h-16 w-16 rounded-md"
          />
        )}
        <Button
          label={url ? t('Change photo') : t('Add a photo')}
          icon={CameraIcon}
          variant="secondary"
          size="small"
          className="grow"
          loading={upload.isUploading}
          onPress={upload.choosePhoto}
        />
        {url && (
          <Button
            label={t('Remove')}
            variant="ghost"
            size="small"
            onPress={onRemove}
          />
        )}
      </View>
      {upload.isUploading && (
        <ProgressBar percent={upload.percent} label={t('Uploading photo')} />
      )}
    </Field>
  );
}
