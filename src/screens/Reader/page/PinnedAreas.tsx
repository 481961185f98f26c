import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import type { Mark } from '@woolgather/domain/readings/records';
import { PushPinSlashIcon } from 'phosphor-react-native/src/icons/PushPinSlash';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { IconButton, showUndoToast } from '../../../components/ui';
import { usePageContent, usePageImage } from '../../../hooks/usePatternFile';
import type { ReadingState } from '../../../hooks/useReading';
import { t } from '../../../i18n';
import { PageImage, type Size } from './PageImage';

/** Of the window's longer side. */
const MAX_HEIGHT_RATIO = 0.14;
/** The strip's padding and one button. */
const RESERVED_WIDTH = 66;

interface PinnedAreaProps {
  file: PatternFile;
  pin: Mark;
  maxSize: Size;
  onRemove: () => void;
}

function PinnedArea({
  file,
  pin: { page, area },
  maxSize,
  onRemove,
}: PinnedAreaProps): ReactElement | null {
  const { data: uri } = usePageImage(file, page);
  const { data: content } = usePageContent(file, page);
  if (!uri || !content) {
    return null;
  }
  const size = fitContainer(
    (area.width * content.width) / (area.height * content.height),
    maxSize,
  );
  const pageWidth = size.width / area.width;
  const pageHeight = size.height / area.height;
  return (
    <View className="flex-row items-center pt-2">
      <View
        accessible
        role="img"
        aria-label={t('Pinned from page {{page}}', { page })}
        className="overflow-hidden rounded-sm bg-white"
        style={size}
      >
        <View
          className="absolute"
          style={{
            left: -area.x * pageWidth,
            top: -area.y * pageHeight,
            width: pageWidth,
            height: pageHeight,
          }}
        >
          <PageImage uri={uri} resolution={content} width={pageWidth} />
        </View>
      </View>
      <IconButton
        icon={PushPinSlashIcon}
        size={20}
        tone="soft"
        label={t('Unpin')}
        onPress={onRemove}
      />
    </View>
  );
}

/** The parts that stay in view on every page, such as a chart's key. */
export function PinnedAreas({
  file,
  session,
}: {
  file: PatternFile;
  session: ReadingState;
}): ReactElement | null {
  const { reading, changeReading } = session;
  const { width, height } = useWindowDimensions();
  const [stripWidth, setStripWidth] = useState(width);
  const pins = reading.marks.filter(mark => mark.kind === 'pin').reverse();
  const maxSize = {
    width: stripWidth - RESERVED_WIDTH,
    height: Math.max(width, height) * MAX_HEIGHT_RATIO,
  };

  function removePin(pin: Mark): void {
    changeReading({ removedIds: [pin.id] });
    showUndoToast(t('Unpinned'), () => changeReading({ savedMarks: [pin] }));
  }

  return pins.length === 0 ? null : (
    <ScrollView
      horizontal
      contentContainerClassName="items-center pl-4 pr-1.5"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setStripWidth(layout.width)
      }
    >
      {pins.map(pin => (
        <PinnedArea
          key={pin.id}
          file={file}
          pin={pin}
          maxSize={maxSize}
          onRemove={() => removePin(pin)}
        />
      ))}
    </ScrollView>
  );
}
