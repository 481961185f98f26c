import type { KalDetail, KalStep } from '@woolgather/domain/kals/records';
import {
  createStepSchema,
  MAX_STEP_NOTES_LENGTH,
  MAX_STEP_TITLE_LENGTH,
  type CreateStepRequest,
} from '@woolgather/domain/kals/requests';
import { findTargetConflict } from '@woolgather/domain/kals/schedule';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormDayField } from '../../components/FormDayField';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { useSubmit } from '../../components/hooks/useSubmit';
import { KalLoader } from '../../components/kals/KalLoader';
import { getStepLabels } from '../../components/kals/stepLabels';
import {
  Banner,
  Button,
  FieldRow,
  FormNumberField,
  FormTextField,
  Header,
  IconButton,
  OfflineBanner,
  ScrollScreen,
  Text,
  useChangedValues,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  useCreateKalStepMutation,
  useDeleteKalStepMutation,
  useUpdateKalStepMutation,
} from '../../services/kalEndpoints';
import { proposeStep } from './proposeStep';
import { StepFileField, StepPhotosField } from './StepAttachmentFields';

/** Warns, without refusing, when the targets would not rise with the dates. */
function TargetWarning({
  kal,
  control,
}: {
  kal: KalDetail;
  control: Control<CreateStepRequest>;
}): ReactElement | null {
  const [id, date, targetPercent] = useWatch({
    control,
    name: ['id', 'date', 'targetPercent'],
  });
  const conflict =
    targetPercent > 0 &&
    findTargetConflict(
      kal.steps.filter(step => step.id !== id),
      { date, targetPercent },
    );
  if (!conflict) {
    return null;
  }
  const values = { title: conflict.title, percent: conflict.targetPercent };
  return (
    <Banner
      tone="accent"
      icon={WarningIcon}
      title={
        conflict.date < date
          ? t(
              '“{{title}}” comes earlier, and already reaches {{percent}}%',
              values,
            )
          : t('“{{title}}” comes later, but reaches only {{percent}}%', values)
      }
      message={t(
        'Makers would skip the later one. Targets should rise with the dates.',
      )}
    />
  );
}

function StepForm({
  kal,
  step,
}: {
  kal: KalDetail;
  step?: KalStep;
}): ReactElement {
  const { closeScreen } = useCloseScreen();
  const labels = getStepLabels(kal);
  const form = useSchemaForm(
    createStepSchema,
    step
      ? {
          ...step,
          notes: step.notes ?? '',
          photoUrls: step.photos.map(photo => photo.url),
        }
      : proposeStep(kal),
  );
  const allowLeaving = useFormGuard(`step:${step?.id ?? kal.id}`, form);
  const pickChanges = useChangedValues(form);
  const upload = usePhotoUpload(({ url }) =>
    form.setValue('photoUrls', [...(form.getValues('photoUrls') ?? []), url], {
      shouldDirty: true,
    }),
  );
  const getKey = () => ({ kalId: kal.id, id: form.getValues('id')! });
  const sendConfirmed = useConfirmedRequest();
  const [createStep] = useCreateKalStepMutation();
  const [updateStep] = useUpdateKalStepMutation();
  const [deleteStep] = useDeleteKalStepMutation();

  function closeForm(): void {
    allowLeaving();
    closeScreen();
  }

  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    if (step) {
      await updateStep({ ...pickChanges(values), ...getKey() }).unwrap();
    } else {
      await createStep({ ...values, ...getKey() }).unwrap();
      // A repeated create returns the step as first stored, without the edits made since.
      if (form.formState.isSubmitted || form.getFieldState('id').isDirty) {
        await updateStep({ ...values, ...getKey() }).unwrap();
      }
    }
    closeForm();
  });

  async function handleDelete(): Promise<void> {
    const question = {
      title: t('Delete “{{title}}”?', { title: form.getValues('title') }),
      message: t(
        'Its notes, photos and pattern go with it. Everyone’s progress stays as it is.',
      ),
      confirmLabel: t('Delete'),
    };
    if (await sendConfirmed(question, () => deleteStep(getKey()))) {
      closeForm();
    }
  }

  return (
    <ScrollScreen
      header={
        <Header
          variant="close"
          title={step ? labels.edit : labels.add}
          actions={
            step && (
              <IconButton
                icon={TrashIcon}
                label={labels.delete}
                onPress={handleDelete}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('Save')}
          loading={isSubmitting}
          disabled={upload.isUploading}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      <FormTextField
        control={form.control}
        name="title"
        label={t('Title')}
        hint={labels.titleHint}
        maxCharacters={MAX_STEP_TITLE_LENGTH}
      />
      <FieldRow>
        <FormDayField
          control={form.control}
          name="date"
          label={labels.date}
          minDay={kal.startDate}
          maxDay={kal.endDate}
        />
        <FormNumberField
          control={form.control}
          name="targetPercent"
          label={t('Target')}
          suffix="%"
          inputMode="numeric"
        />
      </FieldRow>
      <TargetWarning kal={kal} control={form.control} />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('Notes')}
        hint={labels.notesHint}
        maxCharacters={MAX_STEP_NOTES_LENGTH}
        multiline
        optional
      />
      <StepFileField control={form.control} />
      <StepPhotosField control={form.control} upload={upload} />
      {step && isStepReleased(kal, step) && (
        <Text variant="caption" tone="soft">
          {t(
            'If you change the notes, pattern or photos, makers who have opened this are told of the correction.',
          )}
        </Text>
      )}
    </ScrollScreen>
  );
}

export function EditKalStepScreen({
  route,
}: ScreenProps<'EditKalStep'>): ReactElement {
  const { kalId, stepId } = route.params;
  return (
    <KalLoader kalId={kalId}>
      {kal => (
        <StepForm kal={kal} step={kal.steps.find(({ id }) => id === stepId)} />
      )}
    </KalLoader>
  );
}
