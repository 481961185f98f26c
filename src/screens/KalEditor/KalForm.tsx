import {
  addDaysToDay,
  countDaysBetween,
  formatDay,
} from '@woolgather/domain/kals/calendar';
import {
  createKalSchema,
  MAX_KAL_DESCRIPTION_LENGTH,
  MAX_KAL_NAME_LENGTH,
  type CreateKalRequest,
} from '@woolgather/domain/kals/requests';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDayField } from '../../components/FormDayField';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { useSubmit } from '../../components/hooks/useSubmit';
import { PhotoField } from '../../components/PhotoField';
import {
  Button,
  createOptions,
  FieldRow,
  FormSegmentedField,
  FormTextField,
  Header,
  OfflineBanner,
  ScrollScreen,
  useChangedValues,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import { KalOptions } from './KalOptions';
import { TargetProjectField } from './TargetProjectField';
import { TimeZoneField } from './TimeZoneField';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

// Only the server checks the time zone: a phone's Intl can lack names that are on the server's list.
const kalFormSchema = createKalSchema.fork('timeZone', () => stringSchema);

/** `project` is not submitted. It is a value so that a restored form can show it. */
export type KalFormValues = CreateKalRequest & {
  project: ProjectSummary | null;
};

interface KalFormProps {
  /** Names the form's saved copy. */
  formKey: string;
  title: string;
  submitLabel: string;
  initialValues: KalFormValues;
  startHint?: string;
  canRequirePremium: boolean;
  onSave: (
    values: CreateKalRequest,
    changes: Partial<CreateKalRequest>,
  ) => Promise<unknown>;
  onSaved: (values: CreateKalRequest) => void;
}

export function KalForm({
  title,
  submitLabel,
  initialValues,
  formKey,
  startHint,
  canRequirePremium,
  onSave,
  onSaved,
}: KalFormProps): ReactElement {
  const form = useSchemaForm<CreateKalRequest, KalFormValues>(
    kalFormSchema,
    initialValues,
  );
  const { control, setValue } = form;
  const { errors } = form.formState;
  const [startDate, endDate, timeZone, coverUrl, mystery, project] = useWatch({
    control,
    name: [
      'startDate',
      'endDate',
      'timeZone',
      'coverUrl',
      'mystery',
      'project',
    ],
  });
  const upload = usePhotoUpload(photo =>
    setValue('coverUrl', photo.url, USER_CHANGE),
  );
  const allowLeaving = useFormGuard(formKey, form);
  const pickChanges = useChangedValues(form);
  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    await onSave(values, pickChanges(values));
    allowLeaving();
    onSaved(values);
  });

  function handleProjectChange(selectedProject: ProjectSummary | null): void {
    setValue('project', selectedProject);
    setValue('projectId', selectedProject?.id ?? null, USER_CHANGE);
    if (selectedProject) {
      setValue('craft', selectedProject.craft, USER_CHANGE);
    }
  }

  /** Postponing moves the other dates too, so the KAL keeps its length. */
  function handleStartChanged(day: string, previousDay: string): void {
    const shiftDays = countDaysBetween(previousDay, day);
    for (const name of ['endDate', 'finishByDate'] as const) {
      const date = form.getValues(name);
      if (date && day >= formatDay(new Date())) {
        setValue(name, addDaysToDay(date, shiftDays), USER_CHANGE);
      }
    }
  }

  return (
    <ScrollScreen
      header={<Header variant="close" title={title} />}
      footer={
        <Button
          label={submitLabel}
          loading={isSubmitting}
          disabled={upload.isUploading}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      <FormTextField
        control={control}
        name="name"
        label={t('Name')}
        maxCharacters={MAX_KAL_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('Description')}
        placeholder={t(
          'What are you making, and what should people have ready?',
        )}
        maxCharacters={MAX_KAL_DESCRIPTION_LENGTH}
        multiline
        optional
      />
      <TargetProjectField
        project={project}
        error={errors.projectId?.message}
        hint={
          mystery
            ? t(
                'Makers see it only once they finish, and its page doesn’t lead here.',
              )
            : undefined
        }
        onChange={handleProjectChange}
      />
      <FormSegmentedField
        control={control}
        name="craft"
        label={t('Craft')}
        options={createOptions(CRAFT_LABELS)}
      />
      <FieldRow>
        <FormDayField
          control={control}
          name="startDate"
          label={t('Starts')}
          hint={startHint}
          onChanged={handleStartChanged}
        />
        <FormDayField
          control={control}
          name="endDate"
          label={t('Ends')}
          minDay={startDate}
        />
      </FieldRow>
      <FormDayField
        control={control}
        name="finishByDate"
        label={t('Finish by, for prizes')}
        hint={t(
          'Those who finish by this day enter your prize draws. The KAL stays open until it ends.',
        )}
        minDay={startDate}
        maxDay={endDate}
        optional
      />
      <TimeZoneField
        value={timeZone}
        error={errors.timeZone?.message}
        onChange={name => setValue('timeZone', name, USER_CHANGE)}
      />
      <PhotoField
        label={t('Cover photo')}
        url={coverUrl}
        upload={upload}
        error={errors.coverUrl?.message}
        onRemove={() => setValue('coverUrl', null, USER_CHANGE)}
      />
      <KalOptions
        control={control}
        wasMystery={initialValues.mystery}
        canRequirePremium={canRequirePremium}
      />
    </ScrollScreen>
  );
}
