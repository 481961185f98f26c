import {
  addDaysToDay,
  countDaysBetween,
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
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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
  useDiscardGuard,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import { FormDayField } from './FormDayField';
import { KalOptions } from './KalOptions';
import { TargetProjectField } from './TargetProjectField';
import { TimeZoneField } from './TimeZoneField';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

// Only the server checks the time zone: a phone's Intl can lack names that are on the server's list.
const kalFormSchema = createKalSchema.fork('timeZone', () => stringSchema);

interface KalFormProps {
  title: string;
  submitLabel: string;
  initialValues: CreateKalRequest;
  initialProject: ProjectSummary | null;
  canRequirePremium: boolean;
  onSave: (
    values: CreateKalRequest,
    changes: Partial<CreateKalRequest>,
  ) => Promise<unknown>;
  onSaved: () => void;
}

export function KalForm({
  title,
  submitLabel,
  initialValues,
  initialProject,
  canRequirePremium,
  onSave,
  onSaved,
}: KalFormProps): ReactElement {
  const form = useSchemaForm(kalFormSchema, initialValues);
  const { control, setValue } = form;
  const { errors, isDirty } = form.formState;
  const [startDate, endDate, timeZone, coverUrl, mystery] = useWatch({
    control,
    name: ['startDate', 'endDate', 'timeZone', 'coverUrl', 'mystery'],
  });
  const [project, setProject] = useState(initialProject);
  const upload = usePhotoUpload(photo =>
    setValue('coverUrl', photo.url, USER_CHANGE),
  );
  const allowLeaving = useDiscardGuard(isDirty);
  const pickChanges = useChangedValues(form);
  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    await onSave(values, pickChanges(values));
    allowLeaving();
    onSaved();
  });

  function handleProjectChange(selectedProject: ProjectSummary | null): void {
    setProject(selectedProject);
    setValue('projectId', selectedProject?.id ?? null, USER_CHANGE);
    if (selectedProject) {
      setValue('craft', selectedProject.craft, USER_CHANGE);
    }
  }

  /** A start that passes the end moves the end too, and the KAL keeps its length. */
  function handleStartChanged(day: string, previousDay: string): void {
    if (day > endDate) {
      setValue(
        'endDate',
        addDaysToDay(day, countDaysBetween(previousDay, endDate)),
        USER_CHANGE,
      );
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
                'Everyone can see its photos, so leave it out to keep the surprise.',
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
          onChanged={handleStartChanged}
        />
        <FormDayField
          control={control}
          name="endDate"
          label={t('Ends')}
          minDay={startDate}
        />
      </FieldRow>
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
      <KalOptions control={control} canRequirePremium={canRequirePremium} />
    </ScrollScreen>
  );
}
