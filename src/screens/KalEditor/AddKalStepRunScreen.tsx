import { addDaysToDay } from '@woolgather/domain/kals/calendar';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalDetail } from '@woolgather/domain/kals/records';
import { MAX_KAL_STEPS } from '@woolgather/domain/kals/requests';
import {
  FINISHING_DAY_COUNT,
  planStepRun,
  stepRunSchema,
} from '@woolgather/domain/kals/schedule';
import { getStepStartPercent } from '@woolgather/domain/kals/spoilers';
import { validateInput } from '@woolgather/domain/validation/validate';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { FormDayField } from '../../components/FormDayField';
import { useSubmit } from '../../components/hooks/useSubmit';
import { KalLoader } from '../../components/kals/KalLoader';
import { formatPercent } from '../../components/kals/kalText';
import { getStepLabels } from '../../components/kals/stepLabels';
import { formatStepNumber } from '../../components/kals/stepText';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  Field,
  FieldRow,
  FormNumberField,
  Header,
  ListGroup,
  ListRow,
  OfflineBanner,
  ScrollScreen,
  ToggleRow,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { joinFacts, t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import {
  useCreateKalStepRunMutation,
  useUpdateKalMutation,
} from '../../services/kalEndpoints';
import { proposeStep } from './proposeStep';

const INTERVAL_LABELS: Record<number, string> = {
  1: 'Daily',
  3: 'Every 3 days',
  7: 'Weekly',
  14: 'Every 2 weeks',
};

function StepRunForm({ kal }: { kal: KalDetail }): ReactElement {
  const { closeScreen } = useCloseScreen();
  // The KAL gains the new steps before the screen closes, and a retry must send the same ones.
  const [{ earlierSteps, ids }] = useState(() => ({
    earlierSteps: kal.steps,
    ids: Array.from({ length: MAX_KAL_STEPS }, () => createUuid()),
  }));
  const form = useSchemaForm(stepRunSchema, {
    firstDate: proposeStep(kal).date,
    stepCount: 4,
    intervalDays: 7,
  });
  const { field: interval } = useController({
    control: form.control,
    name: 'intervalDays',
  });
  const { value: run } = validateInput(
    stepRunSchema,
    useWatch({ control: form.control }),
  );
  const [keepsOpen, setKeepsOpen] = useState(true);
  const [updateKal] = useUpdateKalMutation();
  const [createStepRun] = useCreateKalStepRunMutation();

  const startPercent = getStepStartPercent(earlierSteps, earlierSteps.length);
  const steps = (run ? planStepRun(run, startPercent) : []).map(
    (step, index) => ({
      ...step,
      id: ids[index],
      title: formatStepNumber(kal, earlierSteps.length + index),
      notes: '',
    }),
  );
  const lastDate = steps.at(-1)?.date ?? kal.startDate;
  const endDate = addDaysToDay(lastDate, FINISHING_DAY_COUNT);
  const mustExtend = lastDate > kal.endDate;

  const { submitForm, isSubmitting } = useSubmit(form, async () => {
    if (endDate > kal.endDate && (keepsOpen || mustExtend)) {
      await updateKal({ kalId: kal.id, endDate }).unwrap();
    }
    await createStepRun({ kalId: kal.id, steps }).unwrap();
    closeScreen();
  });

  return (
    <ScrollScreen
      header={<Header variant="close" title={getStepLabels(kal).addRun} />}
      footer={
        <Button
          label={t('Add them')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      {startPercent === COMPLETE_PERCENT && (
        <Banner
          tone="accent"
          icon={WarningIcon}
          title={t('The schedule already reaches 100%')}
          message={t('Lower its targets first, to leave room for more.')}
        />
      )}
      <FieldRow>
        <FormNumberField
          control={form.control}
          name="stepCount"
          label={t('How many')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormDayField
          control={form.control}
          name="firstDate"
          label={t('First on')}
          minDay={kal.startDate}
        />
      </FieldRow>
      <Field label={t('How often')}>
        <ChipGroup>
          {Object.entries(INTERVAL_LABELS).map(([days, label]) => (
            <Chip
              key={days}
              role="radio"
              label={t(label)}
              selected={interval.value === Number(days)}
              onPress={() => interval.onChange(Number(days))}
            />
          ))}
        </ChipGroup>
      </Field>
      {endDate > kal.endDate && (
        <ListGroup>
          <ToggleRow
            title={t('Keep the KAL open until {{date}}', {
              date: formatDate(endDate),
            })}
            subtitle={t('Most makers finish weeks after the last one.')}
            checked={keepsOpen || mustExtend}
            disabled={mustExtend}
            onChange={setKeepsOpen}
          />
        </ListGroup>
      )}
      {steps.length > 0 && (
        <Field
          label={t('You’ll get')}
          hint={t(
            'Open each one afterwards to add its title, notes, photos and pattern.',
          )}
        >
          <ListGroup>
            {steps.map(({ id, title, date, targetPercent }) => (
              <ListRow
                key={id}
                title={title}
                value={joinFacts([
                  formatDate(date),
                  formatPercent(targetPercent),
                ])}
              />
            ))}
          </ListGroup>
        </Field>
      )}
    </ScrollScreen>
  );
}

export function AddKalStepRunScreen({
  route,
}: ScreenProps<'AddKalStepRun'>): ReactElement {
  return (
    <KalLoader kalId={route.params.kalId}>
      {kal => <StepRunForm kal={kal} />}
    </KalLoader>
  );
}
