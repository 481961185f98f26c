import {
  EXCERPT_LENGTH,
  findBookmarkedLine,
  splitLines,
} from '@woolgather/domain/saved-patterns/bookmark';
import { memo, useMemo, type ReactElement, type Ref } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  bookmarkChanged,
  selectFontSize,
  selectProgress,
} from '../../store/patternReaderSlice';

const LINE_HEIGHT_RATIO = 1.4;

interface PatternLineProps {
  projectId: string;
  line: string;
  index: number;
  isBookmarked: boolean;
  ref?: Ref<View>;
}

// A plain Pressable, because notes can have thousands of lines and each Touchable holds an animation.
const PatternLine = memo(function PatternLineContent({
  projectId,
  line,
  index,
  isBookmarked,
  ref,
}: PatternLineProps): ReactElement {
  const dispatch = useAppDispatch();
  const fontSize = useAppSelector(selectFontSize);

  function toggleBookmark(): void {
    dispatch(
      bookmarkChanged({
        projectId,
        bookmark: isBookmarked
          ? undefined
          : { lineIndex: index, excerpt: line.slice(0, EXCERPT_LENGTH) },
      }),
    );
  }

  return (
    <Pressable
      ref={ref}
      role="checkbox"
      aria-checked={isBookmarked}
      className={`min-h-touch justify-center border-l-4 py-1.5 pl-3 pr-4 active:bg-well ${isBookmarked ? 'border-accent bg-tint' : 'border-transparent bg-transparent'}`}
      onPress={toggleBookmark}
    >
      <Text style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}>
        {line}
      </Text>
    </Pressable>
  );
});

interface PatternLinesProps {
  projectId: string;
  notes: string;
  bookmarkRef: Ref<View>;
}

export function PatternLines({
  projectId,
  notes,
  bookmarkRef,
}: PatternLinesProps): ReactElement {
  const lines = useMemo(() => splitLines(notes), [notes]);
  const bookmark = useAppSelector(
    state => selectProgress(state, projectId).bookmark,
  );
  const bookmarkedIndex =
    bookmark && findBookmarkedLine(lines, bookmark)?.lineIndex;

  return (
    <View className="-mx-4">
      {lines.map((line, index) =>
        line === '' ? (
          <View key={index} className="h-4" />
        ) : (
          <PatternLine
            key={index}
            ref={index === bookmarkedIndex ? bookmarkRef : undefined}
            projectId={projectId}
            line={line}
            index={index}
            isBookmarked={index === bookmarkedIndex}
          />
        ),
      )}
    </View>
  );
}
