import {
  MAX_ROW_COUNTERS,
  type RowCounter,
} from '@woolgather/domain/saved-patterns/requests';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Icon, Text, Touchable } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { formatNumber, t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  counterDeleted,
  counterSaved,
  counterSelected,
  counterStepped,
  selectProgress,
} from '../../store/patternReaderSlice';
import { CounterSheet } from './CounterSheet';

const MAX_FONT_SCALE = 1.3;

export function formatCounter({ name, count }: RowCounter): string {
  return t('{{name}}: {{value}}', { name, value: formatNumber(count) });
}

/** The row counters, pinned under the pattern with buttons large enough for a hand that is holding needles. */
export function CounterBar({ projectId }: { projectId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const { counters, selectedIndex } = useAppSelector(state =>
    selectProgress(state, projectId),
  );
  const [editedIndex, setEditedIndex] = useState<number>();
  const selected = counters[selectedIndex];
  const { name } = selected;

  function stepCounter(step: 1 | -1): void {
    haptics.trigger('impact');
    dispatch(counterStepped({ projectId, step }));
  }

  function renderSheet(index: number): ReactElement {
    const counter = counters.at(index);
    return (
      <CounterSheet
        counter={counter}
        onSave={values =>
          dispatch(counterSaved({ projectId, index, counter: values }))
        }
        onDelete={
          counter && counters.length > 1
            ? () => dispatch(counterDeleted({ projectId, index }))
            : undefined
        }
        onClose={() => setEditedIndex(undefined)}
      />
    );
  }

  return (
    <View className="-mt-1.5 gap-1">
      <ChipRow>
        {counters.map((counter, index) => (
          <Chip
            key={index}
            role="radio"
            label={formatCounter(counter)}
            selected={index === selectedIndex}
            onPress={() => dispatch(counterSelected({ projectId, index }))}
          />
        ))}
        {counters.length < MAX_ROW_COUNTERS && (
          <Chip
            label={t('Add counter')}
            icon={PlusIcon}
            onPress={() => setEditedIndex(counters.length)}
          />
        )}
      </ChipRow>
      <View className="min-h-16 flex-row gap-2">
        <Touchable
          aria-label={t('Subtract one from {{name}}', { name })}
          className="w-16 items-center justify-center rounded-lg border border-edge"
          onPress={() => stepCounter(-1)}
        >
          <Icon icon={MinusIcon} size={24} />
        </Touchable>
        <Touchable
          aria-label={t('Edit {{counter}}', {
            counter: formatCounter(selected),
          })}
          className="flex-1 flex-row items-center justify-center gap-2"
          onPress={() => setEditedIndex(selectedIndex)}
        >
          <Text
            variant="display"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {selected.count}
          </Text>
          <Icon icon={PencilSimpleIcon} size={16} tone="soft" />
        </Touchable>
        <Touchable
          aria-label={t('Add one to {{name}}', { name })}
          className="w-1/3 items-center justify-center rounded-lg bg-ink"
          onPress={() => stepCounter(1)}
        >
          <Icon icon={PlusIcon} size={28} tone="page" weight="bold" />
        </Touchable>
      </View>
      {editedIndex !== undefined && renderSheet(editedIndex)}
    </View>
  );
}
