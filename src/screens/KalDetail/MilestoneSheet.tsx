import {
  createMilestoneSchema,
  getLowerPercentMessage,
  MAX_MILESTONE_NOTE_LENGTH,
} from '@woolgather/domain/kals/requests';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { useSubmit } from '../../components/hooks/useSubmit';
import { usePostMilestone } from '../../components/kals/usePostMilestone';
import { PhotoField } from '../../components/PhotoField';
import {
  Button,
  FormTextField,
  Sheet,
  useSchemaForm,
  useSheetForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { JoinedKal } from './kalPermissions';
import { PercentField } from './PercentField';
import { getMilestoneFormKey } from './UnpostedMilestone';

interface MilestoneSheetProps {
  kal: JoinedKal;
  onClose: () => void;
}

export function MilestoneSheet({
  kal,
  onClose,
}: MilestoneSheetProps): ReactElement {
  const { progress } = kal.membership;
  const postMilestone = usePostMilestone(kal);
  const form = useSchemaForm(createMilestoneSchema, {
    percent: progress,
    note: '',
    photoUrl: null,
  });
  const percent = useController({ control: form.control, name: 'percent' });
  const photo = useController({ control: form.control, name: 'photoUrl' });
  const upload = usePhotoUpload(({ url }) => photo.field.onChange(url));
  const { isDirty, dirtyFields } = form.formState;
  const closeSheet = useSheetForm(getMilestoneFormKey(kal.id), form, onClose);

  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    if (values.percent < progress) {
      form.setError(
        'percent',
        { message: getLowerPercentMessage(progress) },
        { shouldFocus: true },
      );
      return;
    }
    if (await postMilestone(values)) {
      closeSheet();
    }
  });

  return (
    <Sheet
      visible
      title={t('New milestone')}
      hasUnsavedChanges={dirtyFields.note || dirtyFields.photoUrl}
      onClose={closeSheet}
      footer={
        <Button
          label={t('Post milestone')}
          disabled={!isDirty || upload.isUploading}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PercentField
        ref={percent.field.ref}
        kal={kal}
        value={percent.field.value}
        error={percent.fieldState.error?.message}
        onChange={percent.field.onChange}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('Note')}
        placeholder={t('How is it going?')}
        maxCharacters={MAX_MILESTONE_NOTE_LENGTH}
        multiline
        optional
      />
      <PhotoField
        label={t('Photo')}
        hint={
          kal.mystery
            ? t('Your note and photo stay covered for anyone not this far yet.')
            : undefined
        }
        url={photo.field.value}
        error={photo.fieldState.error?.message}
        upload={upload}
        onRemove={() => photo.field.onChange(null)}
      />
    </Sheet>
  );
}
