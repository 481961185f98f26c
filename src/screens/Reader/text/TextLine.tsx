import { findSizeGroups } from '@woolgather/domain/pattern-files/size-groups';
import { pickSizeNumbers } from '@woolgather/domain/readings/highlights';
import type { SizeChoice } from '@woolgather/domain/readings/records';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';
import { Text } from '../../../components/ui';

const LINE_HEIGHT_RATIO = 1.4;

function highlightSize(line: string, sizeChoice: SizeChoice): ReactNode[] {
  const ranges = pickSizeNumbers(findSizeGroups(line), sizeChoice);
  return [
    ...ranges.flatMap(({ start, end }, index) => [
      line.slice(ranges[index - 1]?.end ?? 0, start),
      <NativeText key={start} className="bg-marker text-black">
        {line.slice(start, end)}
      </NativeText>,
    ]),
    line.slice(ranges.at(-1)?.end ?? 0),
  ];
}

interface TextLineProps {
  line: string;
  index: number;
  fontSize: number;
  sizeChoice: SizeChoice | null;
  isBookmarked: boolean;
  onPress: (index: number, isBookmarked: boolean) => void;
  ref?: Ref<View>;
}

// A plain Pressable, because notes can have thousands of lines and each Touchable holds an animation.
export const TextLine = memo(function TextLineContent({
  line,
  index,
  fontSize,
  sizeChoice,
  isBookmarked,
  onPress,
  ref,
}: TextLineProps): ReactElement {
  if (line === '') {
    return <View className="h-4" />;
  }
  return (
    <Pressable
      ref={ref}
      role="checkbox"
      aria-checked={isBookmarked}
      className={`min-h-touch justify-center border-l-4 py-1.5 pl-3 pr-4 active:bg-well ${isBookmarked ? 'border-accent bg-tint' : 'border-transparent bg-transparent'}`}
      onPress={() => onPress(index, isBookmarked)}
    >
      <Text style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}>
        {sizeChoice ? highlightSize(line, sizeChoice) : line}
      </Text>
    </Pressable>
  );
});
