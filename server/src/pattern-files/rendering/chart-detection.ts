import type { Chart } from '@woolgather/domain/pattern-files/records';

interface RgbaImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A horizontal rule, in pixels. */
interface Rule {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

const MIN_CONTRAST = 12;
/** Bridges a crossing vertical rule, but not the space between two words. */
const MAX_GAP_PIXELS = 6;
const MIN_RULE_WIDTH_RATIO = 0.05;
/** Along a rule, most pixels repeat the one before. Along a line of text, few do. */
const MIN_UNIFORMITY = 0.7;
const MAX_RULE_THICKNESS_PIXELS = 9;
const MIN_ROW_HEIGHT_PIXELS = 12;
const SPACING_TOLERANCE = 0.15;
const MIN_ROW_COUNT = 4;

/** Finds the long runs of pixels in row `y` that differ from those two rows above. */
function findEdges({ data, width }: RgbaImage, y: number): Rule[] {
  const getRow = (index: number) =>
    data.subarray(index * width * 4, (index + 1) * width * 4);
  const [row, rowAbove] = [getRow(y), getRow(y - 2)];
  if (Buffer.compare(row, rowAbove) === 0) {
    return [];
  }
  const edges: Rule[] = [];
  let left = -1;
  let right = 0;
  let uniformCount = 0;
  for (let x = 1; x <= width + MAX_GAP_PIXELS; x++) {
    // The green channel carries most of the brightness.
    const offset = x * 4 + 1;
    if (x < width && Math.abs(row[offset] - rowAbove[offset]) >= MIN_CONTRAST) {
      left = left < 0 ? x : left;
      right = x;
      const change =
        Math.abs(row[offset] - row[offset - 4]) +
        Math.abs(rowAbove[offset] - rowAbove[offset - 4]);
      uniformCount += change < MIN_CONTRAST ? 1 : 0;
    } else if (left >= 0 && x - right > MAX_GAP_PIXELS) {
      const length = right - left;
      if (
        length >= width * MIN_RULE_WIDTH_RATIO &&
        uniformCount >= length * MIN_UNIFORMITY
      ) {
        edges.push({ top: y, bottom: y, left, right });
      }
      left = -1;
      uniformCount = 0;
    }
  }
  return edges;
}

function hasOverlap(first: Rule, second: Rule): boolean {
  return first.left < second.right && second.left < first.right;
}

function getCenter(rule: Rule): number {
  return (rule.top + rule.bottom - 1) / 2;
}

/** Merges the edges of neighbouring pixel rows. The result is ordered from top to bottom. */
function findRules(image: RgbaImage): Rule[] {
  const rules: Rule[] = [];
  let openRules: Rule[] = [];
  for (let y = 2; y < image.height; y++) {
    openRules = openRules.filter(
      rule => y - rule.top <= MAX_RULE_THICKNESS_PIXELS || y - rule.bottom <= 2,
    );
    for (const edge of findEdges(image, y)) {
      const rule = openRules.find(candidate => hasOverlap(candidate, edge));
      if (rule) {
        rule.bottom = y;
        rule.left = Math.min(rule.left, edge.left);
        rule.right = Math.max(rule.right, edge.right);
      } else {
        rules.push(edge);
        openRules.push(edge);
      }
    }
  }
  // Thicker ones are parts of photos.
  return rules.filter(
    rule => rule.bottom - rule.top <= MAX_RULE_THICKNESS_PIXELS,
  );
}

/** Returns `first` and those of `candidates` that follow it at an even spacing. */
function collectGrid(first: Rule, candidates: Iterable<Rule>): Rule[] {
  const grid = [first];
  for (const rule of candidates) {
    const previous = grid[grid.length - 1];
    const spacing = getCenter(rule) - getCenter(previous);
    if (!hasOverlap(previous, rule) || spacing < MIN_ROW_HEIGHT_PIXELS) {
      continue;
    }
    const rowHeight =
      grid.length > 1
        ? (getCenter(previous) - getCenter(first)) / (grid.length - 1)
        : spacing;
    if (Math.abs(spacing - rowHeight) > rowHeight * SPACING_TOLERANCE) {
      break;
    }
    grid.push(rule);
  }
  return grid;
}

function toChart(grid: Rule[], { width, height }: RgbaImage): Chart {
  const left = Math.min(...grid.map(rule => rule.left));
  const right = Math.max(...grid.map(rule => rule.right));
  const top = getCenter(grid[0]);
  const bottom = getCenter(grid[grid.length - 1]);
  return {
    area: {
      x: left / width,
      y: top / height,
      width: (right - left) / width,
      height: (bottom - top) / height,
    },
    rowCount: grid.length - 1,
  };
}

/** Finds the stacks of evenly spaced horizontal rules, so that a row bar can take their row height. */
export function detectCharts(image: RgbaImage): Chart[] {
  const charts: Chart[] = [];
  const unusedRules = new Set(findRules(image));
  for (const first of unusedRules) {
    unusedRules.delete(first);
    const grid = collectGrid(first, unusedRules);
    if (grid.length > MIN_ROW_COUNT) {
      grid.forEach(rule => unusedRules.delete(rule));
      charts.push(toChart(grid, image));
    }
  }
  return charts;
}
