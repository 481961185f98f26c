import { listLinkedCounters } from '@woolgather/domain/notebook/counters';
import type { Counter } from '@woolgather/domain/notebook/records';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../ui';
import { formatCounter } from './counterText';

/** Leaves the edge of the previous chip in view, to show that the row scrolls. */
const SCROLL_MARGIN = 32;

interface CounterChipsProps {
  counters: Counter[];
  selectedId: string;
  onSelect: (counterId: string) => void;
}

/** Keeps the selected chip in view. */
export function CounterChips({
  counters,
  selectedId,
  onSelect,
}: CounterChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = offsetsById[selectedId] ?? 0;
  const [, ...linkedCounters] = listLinkedCounters(counters, selectedId);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - SCROLL_MARGIN, 0),
    });
  }, [selectedOffset]);

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row items-center gap-2">
          {counters.map(counter => (
            <View
              key={counter.id}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsById(offsets => ({
                  ...offsets,
                  [counter.id]: layout.x,
                }))
              }
            >
              <Chip
                role="radio"
                label={formatCounter(counter)}
                icon={
                  linkedCounters.includes(counter) ? LinkSimpleIcon : undefined
                }
                selected={counter.id === selectedId}
                onPress={() => onSelect(counter.id)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
