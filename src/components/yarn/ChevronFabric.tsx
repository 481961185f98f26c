import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import {
  HIGHLIGHT,
  STITCH,
  STITCH_HEIGHT,
  STITCH_WIDTH,
  type StitchPaths,
} from './stitchPaths';

const STITCHES_PER_SLOPE = 5;
const ROWS_PER_STRIPE = 3;

function createChevronPaths(
  columnCount: number,
  rowCount: number,
  colorCount: number,
): StitchPaths {
  const stripes = Array<string>(colorCount).fill('');
  let highlights = '';
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const rowOffset = Math.abs(
      (columnIndex % (2 * STITCHES_PER_SLOPE)) - STITCHES_PER_SLOPE,
    );
    for (let rowIndex = 0; rowIndex <= rowCount; rowIndex++) {
      const origin = `M${(columnIndex + 0.5) * STITCH_WIDTH} ${(rowIndex + 1) * STITCH_HEIGHT}`;
      const stripeIndex = Math.floor((rowIndex + rowOffset) / ROWS_PER_STRIPE);
      stripes[stripeIndex % colorCount] += origin + STITCH;
      highlights += origin + HIGHLIGHT;
    }
  }
  return { stripes, highlights };
}

interface ChevronFabricProps {
  yarnColors: readonly string[];
  columnCount: number;
  rowCount: number;
}

/** Knitted zigzag stripes that cover the parent view. */
export const ChevronFabric = memo(
  ({ yarnColors, columnCount, rowCount }: ChevronFabricProps): ReactElement => {
    const { colors } = useTheme();
    const { stripes, highlights } = createChevronPaths(
      columnCount,
      rowCount,
      yarnColors.length,
    );
    return (
      <View
        aria-hidden
        className="absolute inset-0 overflow-hidden"
        style={{ backgroundColor: yarnColors[0] }}
      >
        <View className="absolute inset-0 bg-black/40" />
        <View className="flex-1">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${columnCount * STITCH_WIDTH} ${rowCount * STITCH_HEIGHT}`}
            preserveAspectRatio="xMidYMid slice"
          >
            {stripes.map((path, index) => (
              <Path
                key={index}
                d={path}
                fill={yarnColors[index]}
                stroke={colors.black}
                strokeOpacity={0.25}
                strokeWidth={0.4}
              />
            ))}
            <Path
              d={highlights}
              stroke={colors.white}
              strokeOpacity={0.16}
              strokeLinecap="round"
              fill="none"
            />
          </Svg>
        </View>
      </View>
    );
  },
);
