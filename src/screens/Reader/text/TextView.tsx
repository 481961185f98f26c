import type { SizeChoice } from '@woolgather/domain/readings/records';
import {
  createBookmark,
  findBookmarkedLine,
  splitLines,
  type Bookmark,
} from '@woolgather/domain/saved-patterns/bookmark';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Banner, Column } from '../../../components/ui';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectFontSize } from '../../../store/patternReaderSlice';
import { TextLine } from './TextLine';

/** How far below the view's top the bookmarked line is shown, as a fraction of the window. */
const BOOKMARK_OFFSET_RATIO = 0.15;

interface TextViewProps {
  text: string;
  bookmark: Bookmark | undefined;
  sizeChoice: SizeChoice | null;
  onBookmarkChange: (bookmark: Required<Bookmark> | null) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Large text in which a tap marks a line. The marked line stays in view when the text or its size changes. */
export function TextView({
  text,
  bookmark,
  sizeChoice,
  onBookmarkChange,
  header,
  footer,
}: TextViewProps): ReactElement {
  const fontSize = useAppSelector(selectFontSize);
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const bookmarkRef = useRef<View>(null);
  const hasPressedRef = useRef(false);
  const onChangeRef = useRef(onBookmarkChange);
  const lines = useMemo(() => splitLines(text), [text]);
  const match = useMemo(
    () => bookmark && findBookmarkedLine(lines, bookmark),
    [lines, bookmark],
  );

  useLayoutEffect(() => {
    onChangeRef.current = onBookmarkChange;
  });

  // Stable, so that counting a row renders no line.
  const toggleBookmark = useCallback(
    (index: number, isBookmarked: boolean) => {
      hasPressedRef.current = true;
      onChangeRef.current(isBookmarked ? null : createBookmark(lines, index));
    },
    [lines],
  );

  const revealBookmark = useCallback(() => {
    if (contentRef.current) {
      bookmarkRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: Math.max(y - windowHeight * BOOKMARK_OFFSET_RATIO, 0),
          animated: false,
        }),
      );
    }
  }, [windowHeight]);

  // The bookmark can arrive from the server after the text was laid out.
  useEffect(() => {
    if (!hasPressedRef.current) {
      revealBookmark();
    }
  }, [match?.lineIndex, revealBookmark]);

  return (
    <>
      {match?.isCertain === false && (
        <Banner
          tone="accent"
          icon={QuestionIcon}
          title={t('Check your place')}
          message={t(
            'The pattern changed around your mark. This line is the closest match.',
          )}
          className="mx-4 mt-3"
          action={{
            label: t('It’s right'),
            onPress: () => toggleBookmark(match.lineIndex, false),
          }}
        />
      )}
      <ScrollView ref={scrollRef} tabIndex={0} className="flex-1">
        <View ref={contentRef} onLayout={revealBookmark}>
          <Column className="gap-4 p-4">
            {header}
            <View className="-mx-4">
              {lines.map((line, index) => (
                <TextLine
                  key={index}
                  ref={index === match?.lineIndex ? bookmarkRef : undefined}
                  line={line}
                  index={index}
                  fontSize={fontSize}
                  sizeChoice={sizeChoice}
                  isBookmarked={index === match?.lineIndex}
                  onPress={toggleBookmark}
                />
              ))}
            </View>
            {footer}
          </Column>
        </View>
      </ScrollView>
    </>
  );
}
