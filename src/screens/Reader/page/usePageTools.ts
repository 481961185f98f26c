import type {
  Area,
  PageContent,
} from '@woolgather/domain/pattern-files/records';
import {
  findNearest,
  type Point,
} from '@woolgather/domain/readings/highlights';
import type { Mark, RowBar } from '@woolgather/domain/readings/records';
import { changeBar, createBar } from '@woolgather/domain/readings/row-bar';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import type { ReaderSession } from '../useReaderSession';

export type Tool = 'bar' | 'fit' | 'highlight' | 'note' | 'pin';

/** Where a new bar starts on a page that is still scrolled to its top. */
const MIN_BAR_START = 0.15;

export interface PageTools {
  pageNumber: number;
  /** False until the page has loaded. */
  isAvailable: boolean;
  tool: Tool | undefined;
  selectTool: (tool: Tool | undefined) => void;
  marks: Mark[];
  createMark: (kind: Mark['kind'], area: Area) => Mark;
  /** Clears the highlight near `point`, or chooses the size whose number is there. */
  toggleHighlight: (point: Point, maxDistance: number) => void;
  bar: RowBar | undefined;
  /** Of the bar's counter, or 0 if it has none. */
  count: number;
  /** Adds a bar near `y` unless the page has one, and shows its controls. */
  showBar: (y: number) => void;
  saveBar: (bar: RowBar) => void;
  scaleBar: (ratio: number) => void;
  isEditingBar: boolean;
  setIsEditingBar: (isEditing: boolean) => void;
}

/** The marks and the bar of one page, and the tool that is changing them. */
export function usePageTools(
  { entry, reading, changeReading }: ReaderSession,
  page: number,
  content: PageContent | undefined,
): PageTools {
  const [tool, selectTool] = useState<Tool>();
  const [isEditingBar, setIsEditingBar] = useState(false);
  const marks = reading.marks.filter(mark => mark.page === page);
  const bar = reading.bars.find(candidate => candidate.page === page);
  const count =
    entry?.counters.find(({ id }) => id === bar?.counterId)?.count ?? 0;

  function saveBar(changedBar: RowBar): void {
    changeReading({ savedBars: [changedBar] });
  }

  function toggleHighlight(point: Point, maxDistance: number): void {
    const highlights = marks.filter(mark => mark.kind === 'highlight');
    const highlight = findNearest(highlights, point, maxDistance / 2);
    const numbers = (content?.sizeGroups ?? []).flatMap(group =>
      group.map((area, index) => ({
        area,
        choice: { index, count: group.length },
      })),
    );
    const choice = findNearest(numbers, point, maxDistance)?.choice;
    if (highlight) {
      changeReading({ removedIds: [highlight.id] });
    } else if (!choice) {
      showToast(
        t('No list of sizes here. Drag over the text to highlight it.'),
      );
    } else if (
      choice.index === reading.sizeChoice?.index &&
      choice.count === reading.sizeChoice.count
    ) {
      changeReading({ sizeChoice: null });
    } else {
      changeReading({ sizeChoice: choice });
      showToast(
        t('Size {{size}} of {{sizeCount}} is highlighted on every page', {
          size: choice.index + 1,
          sizeCount: choice.count,
        }),
      );
    }
  }

  return {
    pageNumber: page,
    isAvailable: content !== undefined,
    tool: !bar && (tool === 'bar' || tool === 'fit') ? undefined : tool,
    selectTool,
    marks,
    createMark: (kind, area) => ({
      id: createUuid(),
      page,
      kind,
      area,
      text: '',
    }),
    toggleHighlight,
    bar,
    count,
    saveBar,
    showBar(y) {
      if (!bar) {
        saveBar(
          createBar(
            { id: createUuid(), page },
            Math.max(y, MIN_BAR_START),
            content?.charts ?? [],
          ),
        );
      }
      selectTool('bar');
    },
    scaleBar(ratio) {
      if (bar) {
        saveBar(changeBar(bar, count, { rowHeight: bar.rowHeight * ratio }));
      }
    },
    isEditingBar,
    setIsEditingBar,
  };
}
