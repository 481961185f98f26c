import type {
  Area,
  PageContent,
} from '@woolgather/domain/pattern-files/records';
import {
  pickSizeNumbers,
  type Point,
} from '@woolgather/domain/readings/highlights';
import type { Mark } from '@woolgather/domain/readings/records';
import {
  getBarCenter,
  moveBar,
  shiftBar,
} from '@woolgather/domain/readings/row-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { t } from '../../../i18n';
import type { Viewport } from '../usePosition';
import type { ReaderSession } from '../useReaderSession';
import { AreaSelector } from './AreaSelector';
import { BarSheet } from './BarSheet';
import { FitBarSheet } from './FitBarSheet';
import { PageImage, type Size } from './PageImage';
import { NoteSheet, PageNote } from './PageNote';
import { RowBarOverlay } from './RowBarOverlay';
import type { PageTools } from './usePageTools';
import { ZoomablePage } from './ZoomablePage';

function Highlight({
  area: { x, y, width, height },
}: {
  area: Area;
}): ReactElement {
  return (
    <View
      testID="highlight"
      className="absolute bg-marker/60"
      style={{
        ...styles.highlight,
        left: `${x * 100}%`,
        top: `${y * 100}%`,
        width: `${width * 100}%`,
        height: `${height * 100}%`,
      }}
    />
  );
}

interface MarkedPageProps {
  fileId: string;
  uri: string;
  content: PageContent;
  viewport: Viewport;
  session: ReaderSession;
  tools: PageTools;
  onViewportChange: (viewport: Viewport) => void;
  onTurn: (step: 1 | -1) => void;
}

/** A page that zooms, with the member's highlights, notes and bar over it. */
export function MarkedPage({
  fileId,
  uri,
  content,
  session,
  tools,
  ...zoomProps
}: MarkedPageProps): ReactElement {
  const { reading, changeReading } = session;
  const { tool, marks, bar, count, saveBar } = tools;
  const frame = useSharedValue({ x: 0, y: 0, width: 1, height: 1 });
  const [viewSize, setViewSize] = useState<Size>();
  const [editedNote, setEditedNote] = useState<Mark>();
  const [chartArea, setChartArea] = useState<Area>();
  const highlightedAreas = [
    ...pickSizeNumbers(content.sizeGroups, reading.sizeChoice),
    ...marks.filter(mark => mark.kind === 'highlight').map(mark => mark.area),
  ];

  function handleTap(point: Point, radius: number): void {
    if (tool === 'highlight') {
      tools.toggleHighlight(point, radius);
    } else if (tool === 'note') {
      setEditedNote(tools.createMark(tool, { ...point, width: 0, height: 0 }));
      tools.selectTool(undefined);
    }
  }

  function handleSelect(area: Area): void {
    if (tool === 'highlight' || tool === 'pin') {
      changeReading({ savedMarks: [tools.createMark(tool, area)] });
    }
    if (tool === 'pin') {
      tools.selectTool(undefined);
    } else if (tool === 'fit') {
      setChartArea(area);
    }
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-well"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setViewSize(layout)
      }
    >
      {viewSize && (
        <ZoomablePage
          // A turned phone or a new pin applies the viewport again.
          key={`${viewSize.width} ${viewSize.height}`}
          viewSize={viewSize}
          aspectRatio={content.width / content.height}
          frame={frame}
          followedY={bar && getBarCenter(bar, count)}
          {...zoomProps}
        >
          {pageWidth => (
            <View
              accessible
              role="img"
              aria-label={content.text || t('A page with no readable text')}
              className="flex-1"
            >
              <PageImage uri={uri} resolution={content} width={pageWidth} />
              {highlightedAreas.map((area, index) => (
                <Highlight key={index} area={area} />
              ))}
            </View>
          )}
        </ZoomablePage>
      )}
      {bar && (
        <RowBarOverlay
          bar={bar}
          count={count}
          frame={frame}
          onDrop={y => saveBar(moveBar(bar, count, y, content.charts))}
          onShift={rowDelta => saveBar(shiftBar(bar, rowDelta))}
        />
      )}
      {marks
        .filter(mark => mark.kind === 'note')
        .map(note => (
          <PageNote
            key={note.id}
            note={note}
            frame={frame}
            onPress={() => setEditedNote(note)}
          />
        ))}
      {tool && tool !== 'bar' && (
        <AreaSelector frame={frame} onTap={handleTap} onSelect={handleSelect} />
      )}
      {editedNote && (
        <NoteSheet
          fileId={fileId}
          note={editedNote}
          changeReading={changeReading}
          onClose={() => setEditedNote(undefined)}
        />
      )}
      {bar && tools.isEditingBar && (
        <BarSheet bar={bar} session={session} tools={tools} />
      )}
      {bar && chartArea && (
        <FitBarSheet
          bar={bar}
          area={chartArea}
          tools={tools}
          onClose={() => setChartArea(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the print black, as ink does.
  highlight: { mixBlendMode: 'multiply' },
});
