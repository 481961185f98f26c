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
} from '../yarn/stitchPaths';

const YARN_COLORS = ['#3B2F4A', '#B3264F', '#E58AA3', '#E9DFC8'];
const STITCHES_PER_SLOPE = 5;
const ROWS_PER_STRIPE = 3;

function createChevronPaths(
  columnCount: number,
  rowCount: number,
): StitchPaths {
  const stripes = Array<string>(YARN_COLORS.length).fill('');
  let highlights = '';
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const rowOffset = Math.abs(
      (columnIndex % (2 * STITCHES_PER_SLOPE)) - STITCHES_PER_SLOPE,
    );
    for (let rowIndex = 0; rowIndex <= rowCount; rowIndex++) {
      const origin = `M${(columnIndex + 0.5) * STITCH_WIDTH} ${(rowIndex + 1) * STITCH_HEIGHT}`;
      const stripeIndex = Math.floor((rowIndex + rowOffset) / ROWS_PER_STRIPE);
      stripes[stripeIndex % YARN_COLORS.length] += origin + STITCH;
      highlights += origin + HIGHLIGHT;
    }
  }
  return { stripes, highlights };
}

interface PremiumFabricProps {
  columnCount: number;
  rowCount: number;
}

/** Knitted zigzag stripes that cover the parent view. */
export const PremiumFabric = memo(
  ({ columnCount, rowCount }: PremiumFabricProps): ReactElement => {
    const { colors } = useTheme();
    const { stripes, highlights } = createChevronPaths(columnCount, rowCount);
    return (
      <View
        aria-hidden
        className="absolute inset-0 overflow-hidden"
        style={{ backgroundColor: YARN_COLORS[0] }}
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
                fill={YARN_COLORS[index]}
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
