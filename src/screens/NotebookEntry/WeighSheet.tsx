import {
  addWeighing,
  getForecast,
  MIN_FORECAST_PROGRESS,
} from '@woolgather/domain/notebook/forecast';
import type {
  EntryYarn,
  NotebookEntry,
  Weighing,
} from '@woolgather/domain/notebook/records';
import {
  gramsSchema,
  progressSchema,
} from '@woolgather/domain/notebook/requests';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { parseLength } from '@woolgather/domain/validation/numbers';
import { countSchema } from '@woolgather/domain/validation/scalars';
import {
  defineObject,
  makeNullable,
  type Infer,
} from '@woolgather/domain/validation/schema';
import { validateInput } from '@woolgather/domain/validation/validate';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  Button,
  Card,
  FieldRow,
  FormNumberField,
  Sheet,
  Text,
  useSchemaForm,
  useSheetForm,
} from '../../components/ui';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';
import { describeForecast } from './forecastText';

const MAX_WHOLE_SKEINS = 99;

const formSchema = defineObject({
  grams: gramsSchema,
  wholeSkeins: makeNullable(countSchema.max(MAX_WHOLE_SKEINS)),
  startGrams: makeNullable(gramsSchema),
  progress: progressSchema,
});

function ForecastCard({
  weighings,
}: {
  weighings: Weighing[] | undefined;
}): ReactElement {
  const forecast = weighings && getForecast(weighings);
  const status = forecast && describeForecast(forecast);
  const advice = weighings
    ? t('Save this, and weigh again once you’re {{percent}}% further on.', {
        percent: MIN_FORECAST_PROGRESS,
      })
    : t('Put the ball on a kitchen scale for an estimate.');
  return (
    <Card aria-live="polite" className="items-center p-4">
      <Text
        variant="heading"
        tone={status?.tone ?? 'soft'}
        className="text-center"
      >
        {status?.verdict ??
          (weighings ? t('Too early to tell') : t('Will I run out?'))}
      </Text>
      <Text variant="label" tone="soft" className="text-center">
        {status?.detail ?? advice}
      </Text>
    </Card>
  );
}

interface WeighSheetProps {
  entry: NotebookEntry;
  yarn: EntryYarn;
  stashYarn: StashYarn | undefined;
  onClose: () => void;
}

export function WeighSheet({
  entry,
  yarn,
  stashYarn,
  onClose,
}: WeighSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const gramsPerSkein = stashYarn?.gramsPerSkein ?? 0;
  const stashGrams = Math.round(gramsPerSkein * (stashYarn?.skeins ?? 0));
  const form = useSchemaForm(formSchema, {
    wholeSkeins: null,
    startGrams:
      yarn.weighings.find(({ progress }) => progress === 0)?.grams ??
      (stashGrams || null),
    progress: entry.progress || undefined,
  });
  const { control, formState, handleSubmit } = form;
  const closeSheet = useSheetForm(
    `weighing:${entry.id}:${yarn.id}`,
    form,
    onClose,
  );
  const { value: typedValues } = validateInput(
    formSchema,
    useWatch({ control }),
  );

  function buildWeighings({
    grams,
    wholeSkeins,
    startGrams,
    progress,
  }: Infer<typeof formSchema>): Weighing[] {
    const start =
      startGrams === null ? [] : [{ grams: startGrams, progress: 0 }];
    return addWeighing(
      [...start, ...yarn.weighings.filter(weighing => weighing.progress > 0)],
      {
        grams: grams + (wholeSkeins ?? 0) * gramsPerSkein,
        progress,
      },
    );
  }

  const handleSave = handleSubmit(values => {
    const editedYarns = [{ id: yarn.id, weighings: buildWeighings(values) }];
    dispatch(changeNotebookEntry(entry.id, { editedYarns }));
    closeSheet();
  });

  const gramsProps = { control, suffix: t('g'), parseText: parseLength };
  return (
    <Sheet
      visible
      title={t('Weigh {{yarn}}', { yarn: getYarnTitle(yarn) })}
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      onClose={closeSheet}
      footer={<Button label={t('Save weight')} onPress={handleSave} />}
    >
      {gramsPerSkein > 0 && stashGrams > gramsPerSkein ? (
        <FieldRow>
          <FormNumberField
            name="grams"
            label={t('On the scale')}
            {...gramsProps}
          />
          <FormNumberField
            control={control}
            name="wholeSkeins"
            label={t('Plus whole skeins')}
            placeholder="0"
            inputMode="numeric"
          />
        </FieldRow>
      ) : (
        <FormNumberField
          name="grams"
          label={t('On the scale')}
          hint={t('All that’s left of this yarn')}
          {...gramsProps}
        />
      )}
      <FieldRow>
        <FormNumberField
          name="startGrams"
          label={t('Started with')}
          hint={t('If you know')}
          {...gramsProps}
        />
        <FormNumberField
          control={control}
          name="progress"
          label={t('Progress')}
          hint={t('Of the part in this yarn')}
          suffix="%"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      <ForecastCard weighings={typedValues && buildWeighings(typedValues)} />
    </Sheet>
  );
}
