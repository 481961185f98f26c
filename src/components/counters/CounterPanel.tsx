import { useNavigation } from '@react-navigation/native';
import { MAX_COUNTERS } from '@woolgather/domain/notebook/counter-requests';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCounters } from '../../hooks/useCounters';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { t } from '../../i18n';
import { Button, IconButton } from '../ui';
import { CounterChips } from './CounterChips';
import { CounterStepper } from './CounterStepper';
import { describeCount } from './counterText';
import { ReminderLine } from './ReminderLine';
import { useCountAnnouncement } from './useCountAnnouncement';

/** An entry's counters, wherever rows are counted. It keeps the display on. */
export function CounterPanel({ entryId }: { entryId: string }): ReactElement {
  const navigation = useNavigation();
  const {
    counters,
    selected,
    reminders,
    canUndo,
    selectCounter,
    stepSelected,
    undoChange,
  } = useCounters(entryId);
  const description = selected ? describeCount(selected, reminders) : '';
  const requestAnnouncement = useCountAnnouncement(description);
  useKeepAwake();

  function openEditor(counterId?: string): void {
    navigation.navigate('EditCounter', { entryId, counterId });
  }

  function handleStep(step: 1 | -1): void {
    requestAnnouncement();
    stepSelected(step);
  }

  function handleUndo(): void {
    requestAnnouncement();
    undoChange();
  }

  if (!selected) {
    return (
      <Button
        label={t('Add a counter')}
        icon={PlusSquareIcon}
        variant="ghost"
        onPress={openEditor}
      />
    );
  }
  return (
    <View className="gap-1.5">
      <View className="-mr-1.5 flex-row items-center">
        <CounterChips
          counters={counters}
          selectedId={selected.id}
          onSelect={selectCounter}
        />
        <IconButton
          icon={PlusSquareIcon}
          size={20}
          label={t('Add a counter')}
          disabled={counters.length >= MAX_COUNTERS}
          onPress={openEditor}
        />
        <IconButton
          icon={ArrowUUpLeftIcon}
          size={20}
          label={t('Undo the last count')}
          disabled={!canUndo}
          onPress={handleUndo}
        />
      </View>
      {counters.some(counter => counter.reminders.length > 0) && (
        <ReminderLine reminders={reminders} />
      )}
      <CounterStepper
        counter={selected}
        description={description}
        onStep={handleStep}
        onEdit={() => openEditor(selected.id)}
      />
    </View>
  );
}
