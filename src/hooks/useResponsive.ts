import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, SCREEN_PADDING } from '../theme/tokens';

const WIDE_WINDOW_WIDTH = 700;
const GRID_CELL_WIDTH = 230;
const LARGE_FONT_SCALE = 1.5;

interface WindowLayout {
  windowWidth: number;
  isWide: boolean;
  /** Side-by-side content should stack. */
  hasLargeText: boolean;
  /** The width of the centered column that holds forms and text. */
  columnWidth: number;
  /** The horizontal padding that centers that column's content in a full-width list. */
  columnPadding: number;
  gridColumnCount: number;
}

export function useResponsive(): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  const columnWidth = Math.min(width, MAX_COLUMN_WIDTH);
  const gridColumnCount = Math.max(2, Math.floor(width / GRID_CELL_WIDTH));

  return {
    windowWidth: width,
    isWide: width >= WIDE_WINDOW_WIDTH,
    hasLargeText,
    columnWidth,
    columnPadding: (width - columnWidth) / 2 + SCREEN_PADDING,
    gridColumnCount: hasLargeText ? gridColumnCount - 1 : gridColumnCount,
  };
}
