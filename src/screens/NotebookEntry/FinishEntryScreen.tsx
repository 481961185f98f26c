import { useNavigation } from '@react-navigation/native';
import { formatDay } from '@woolgather/domain/kals/calendar';
import type {
  EntryYarn,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import { projectDetailFields } from '@woolgather/domain/projects/requests';
import { getTotalYards, sumUsedYards } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  defineArray,
  defineObject,
} from '@woolgather/domain/validation/schema';
import { yardsSchema } from '@woolgather/domain/yarn/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDayField } from '../../components/FormDayField';
import {
  Button,
  Header,
  ScrollScreen,
  Section,
  Text,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { EntryLoader } from './EntryLoader';
import { useMoveEntry } from './useMoveEntry';
import { UsedYarnCard } from './UsedYarnCard';

const formSchema = defineObject({
  finishedOn: projectDetailFields.finishedOn,
  usedYards: defineArray(yardsSchema.allow(0)),
});

function FinishForm({ entry }: { entry: NotebookEntry }): ReactElement {
  const navigation = useNavigation();
  const moveEntry = useMoveEntry(entry);
  const { yarns: stash } = useStash();
  // The form's lengths go by index, so it keeps the yarns that it opened with.
  const [yarns] = useState(entry.yarns);
  const [isCorrection] = useState(entry.status === 'finished');
  const today = formatDay(new Date());
  const form = useSchemaForm(formSchema, {
    finishedOn: isCorrection ? entry.finishedOn : today,
    usedYards: yarns.map(yarn => yarn.yardsNeeded),
  });
  const { control, handleSubmit } = form;
  const typedYards = useWatch({ control, name: 'usedYards' });
  const allowLeaving = useFormGuard(
    `finish:${entry.id}:${yarns.map(yarn => yarn.id)}`,
    form,
  );

  /** The length that the stash would hold if `yarn` had used none. */
  function getAvailableYards(yarn: EntryYarn, stashYarn: StashYarn): number {
    const otherUsages = yarns.map((other, index) => ({
      ...other,
      yardsNeeded: other === yarn ? 0 : typedYards[index] || 0,
    }));
    const deductedYards = isCorrection ? sumUsedYards(yarns, stashYarn.id) : 0;
    return Math.max(
      getTotalYards(stashYarn) +
        deductedYards -
        sumUsedYards(otherUsages, stashYarn.id),
      0,
    );
  }

  const handleSave = handleSubmit(({ finishedOn, usedYards }) => {
    const editedYarns = yarns
      .map(({ id }, index) => ({ id, yardsNeeded: usedYards[index] }))
      .filter(
        ({ yardsNeeded }, index) => yardsNeeded !== yarns[index].yardsNeeded,
      );
    allowLeaving();
    navigation.goBack();
    moveEntry('finished', { finishedOn, editedYarns });
  });

  return (
    <ScrollScreen
      header={
        <Header
          variant="close"
          title={isCorrection ? t('Correct yarn used') : t('Finish')}
          subtitle={entry.title}
        />
      }
      footer={
        <Button
          label={isCorrection ? t('Save correction') : t('Mark as finished')}
          onPress={handleSave}
        />
      }
    >
      <Section title={t('How much did it take?')}>
        {yarns.length === 0 && (
          <Text variant="label" tone="soft">
            {t(
              'This entry lists no yarn, so your stash stays as it is. You can add the yarn afterwards.',
            )}
          </Text>
        )}
        {yarns.map((yarn, index) => {
          const stashYarn = stash?.find(({ id }) => id === yarn.stashYarnId);
          return (
            <UsedYarnCard
              key={yarn.id}
              control={control}
              name={`usedYards.${index}`}
              yarn={yarn}
              stashYarn={stashYarn}
              availableYards={
                stashYarn ? getAvailableYards(yarn, stashYarn) : 0
              }
            />
          );
        })}
      </Section>
      <FormDayField
        control={control}
        name="finishedOn"
        label={t('Finished on')}
        minDay={entry.startedOn ?? undefined}
        maxDay={today}
      />
    </ScrollScreen>
  );
}

export function FinishEntryScreen({
  route,
}: ScreenProps<'FinishEntry'>): ReactElement {
  return (
    <EntryLoader entryId={route.params.entryId}>
      {entry => <FinishForm entry={entry} />}
    </EntryLoader>
  );
}
