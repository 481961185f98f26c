import { addDaysToDay } from '@woolgather/domain/kals/calendar';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalDetail, KalStep } from '@woolgather/domain/kals/records';
import {
  createStepSchema,
  MAX_STEP_NOTES_LENGTH,
  MAX_STEP_TITLE_LENGTH,
  type CreateStepRequest,
} from '@woolgather/domain/kals/requests';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSubmit } from '../../components/hooks/useSubmit';
import { KalLoader } from '../../components/kals/KalLoader';
import { getStepLabels } from '../../components/kals/stepLabels';
import {
  Button,
  FieldRow,
  FormNumberField,
  FormTextField,
  Header,
  IconButton,
  OfflineBanner,
  ScrollScreen,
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
import { FormDayField } from './FormDayField';

const DAYS_BETWEEN_STEPS = 7;
const PERCENT_BETWEEN_STEPS = 25;

/** Continues the schedule a week after its last step. A mystery's first clue opens on the start date. */
function proposeStep(kal: KalDetail): CreateStepRequest {
  const lastStep = kal.steps.at(-1);
  const dayCount = kal.mystery && !lastStep ? 0 : DAYS_BETWEEN_STEPS;
  const date = addDaysToDay(lastStep?.date ?? kal.startDate, dayCount);
  return {
    id: createUuid(),
    title: kal.mystery
      ? t('Clue {{number}}', { number: kal.steps.length + 1 })
      : '',
    notes: '',
    date: date < kal.endDate ? date : kal.endDate,
    targetPercent: Math.min(
      (lastStep?.targetPercent ?? 0) + PERCENT_BETWEEN_STEPS,
      COMPLETE_PERCENT,
    ),
  };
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
    step ? { ...step, notes: step.notes ?? '' } : proposeStep(kal),
  );
  const allowLeaving = useFormGuard(`step:${step?.id ?? kal.id}`, form);
  const pickChanges = useChangedValues(form);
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
      message: t('Its notes go with it. Everyone’s progress stays as it is.'),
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
        <Button label={t('Save')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <OfflineBanner />
      <FormTextField
        control={form.control}
        name="title"
        label={t('Title')}
        hint={t('Everyone can see the title and date, also before joining.')}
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
      <FormTextField
        control={form.control}
        name="notes"
        label={t('Notes')}
        hint={labels.notesHint}
        maxCharacters={MAX_STEP_NOTES_LENGTH}
        multiline
        optional
      />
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
