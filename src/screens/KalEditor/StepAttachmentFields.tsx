import {
  MAX_STEP_PHOTOS,
  type CreateStepRequest,
} from '@woolgather/domain/kals/requests';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { PhotoUpload } from '../../components/hooks/usePhotoUpload';
import { PatternFileRow } from '../../components/patterns/PatternFileRow';
import { PatternPickerSheet } from '../../components/patterns/PatternPickerSheet';
import {
  Button,
  Card,
  Field,
  IconButton,
  Photo,
  ProgressBar,
  useConfirm,
} from '../../components/ui';
import { t } from '../../i18n';

interface StepFieldProps {
  control: Control<CreateStepRequest>;
}

export function StepFileField({ control }: StepFieldProps): ReactElement {
  const confirm = useConfirm();
  const { field, fieldState } = useController({
    control,
    name: 'patternFileId',
  });
  const [isPicking, setIsPicking] = useState(false);

  async function handleSelect({ id, title }: PatternFile): Promise<void> {
    const isConfirmed = await confirm({
      title: t('May you share “{{title}}”?', { title }),
      message: t(
        'Everyone in this KAL can read it, also after it closes. Share only a pattern that you designed, or have its designer’s permission to share.',
      ),
      confirmLabel: t('I have the right'),
    });
    if (isConfirmed) {
      field.onChange(id);
    }
  }

  return (
    <Field
      optional
      label={t('Pattern')}
      hint={t('It stays here even if you delete it from your library.')}
      error={fieldState.error?.message}
    >
      {field.value ? (
        <Card>
          <PatternFileRow
            fileId={field.value}
            trailing={
              <IconButton
                icon={XIcon}
                size={18}
                label={t('Remove the pattern')}
                onPress={() => field.onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <Button
          label={t('Add a PDF or chart')}
          icon={FileTextIcon}
          variant="secondary"
          size="small"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PatternPickerSheet
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

/** The form owns `upload`, so that it can wait for it before submitting. */
export function StepPhotosField({
  control,
  upload,
}: StepFieldProps & { upload: PhotoUpload }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'photoUrls' });
  const urls = field.value ?? [];

  return (
    <Field optional label={t('Photos')} error={fieldState.error?.message}>
      {urls.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {urls.map((url, index) => (
            <View key={url}>
              <Photo
                uri={url}
                label={t('Photo {{number}}', { number: index + 1 })}
                className="h-24 w-24 rounded-md"
              />
              <IconButton
                icon={XIcon}
                size={16}
                variant="floating"
                label={t('Remove photo {{number}}', { number: index + 1 })}
                className="absolute right-0.5 top-0.5"
                onPress={() =>
                  field.onChange(urls.filter(other => other !== url))
                }
              />
            </View>
          ))}
        </View>
      )}
      {urls.length < MAX_STEP_PHOTOS && (
        <Button
          label={t('Add a photo')}
          icon={CameraIcon}
          variant="secondary"
          size="small"
          loading={upload.isUploading}
          onPress={upload.choosePhoto}
        />
      )}
      {upload.isUploading && (
        <ProgressBar percent={upload.percent} label={t('Uploading photo')} />
      )}
    </Field>
  );
}
