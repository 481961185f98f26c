import type { Position } from '@woolgather/domain/readings/records';
import { useState } from 'react';
import type { ReadingState } from '../../hooks/useReading';

export type Viewport = Pick<Position, 'zoom' | 'x' | 'y'>;

/** The page's full width, from its top. */
const DEFAULT_VIEWPORT: Viewport = { zoom: 1, x: 0.5, y: 0 };

interface Visit {
  page: number;
  /** By page, so that a look at another page does not cost the zoom on a chart. */
  viewports: Record<number, Viewport | undefined>;
  /** Identifies the stored position at which the visit began. */
  key: string;
}

interface PositionState {
  pageNumber: number;
  viewport: Viewport;
  /** Changes when `viewport` was set by something other than a gesture. */
  viewportKey: string;
  /** Ignores a number that no page has. */
  openPage: (pageNumber: number) => void;
  saveViewport: (viewport: Viewport) => void;
}

function startVisit(position: Position | null): Visit {
  if (!position) {
    return { page: 1, viewports: {}, key: '' };
  }
  const { page, savedAt, ...viewport } = position;
  return { page, viewports: { [page]: viewport }, key: savedAt };
}

/** Follows the stored position until the member moves, so that another phone never turns the page under them. */
export function usePosition(
  { reading, changeReading }: ReadingState,
  pageCount: number,
): PositionState {
  const [ownVisit, setOwnVisit] = useState<Visit>();
  const visit = ownVisit ?? startVisit(reading.position);
  // A corrected file may be shorter than the one that it replaces.
  const pageNumber = Math.min(visit.page, pageCount);

  function savePosition(page: number, viewport: Viewport): void {
    setOwnVisit({
      ...visit,
      page,
      viewports: { ...visit.viewports, [page]: viewport },
    });
    changeReading({
      position: { ...viewport, page, savedAt: new Date().toISOString() },
    });
  }

  return {
    pageNumber,
    viewport: visit.viewports[pageNumber] ?? DEFAULT_VIEWPORT,
    viewportKey: visit.key,
    openPage(page) {
      if (page >= 1 && page <= pageCount) {
        savePosition(page, visit.viewports[page] ?? DEFAULT_VIEWPORT);
      }
    },
    saveViewport: viewport => savePosition(pageNumber, viewport),
  };
}
