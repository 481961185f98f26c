import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { getStitchPaths, STITCH_HEIGHT, STITCH_WIDTH } from './stitchPaths';

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 28;

interface YarnSwatchProps {
  /** One color, several to stripe, or null for a color that is not known. */
  color: string | readonly string[] | null;
  size?: number;
  width?: number;
  height?: number;
  borderRadius?: number;
}

/** A knitted sample of a color. It is hidden from screen readers, so show the color's name beside it. */
export const YarnSwatch = memo(function YarnSwatchContent({
  color,
  size = 40,
  width = size,
  height = size,
  borderRadius = Math.min(RADII.md, height / 4),
}: YarnSwatchProps): ReactElement {
  const { colors } = useTheme();
  const yarnColors = color?.length ? [color].flat() : [colors.edge];
  const columnCount = Math.min(
    Math.max(Math.round(width / STITCH_WIDTH), MIN_COLUMN_COUNT),
    MAX_COLUMN_COUNT,
  );
  const viewWidth = columnCount * STITCH_WIDTH;
  const viewHeight = width > 0 ? (viewWidth * height) / width : STITCH_HEIGHT;
  const { stripes, highlights } = getStitchPaths(
    columnCount,
    Math.ceil(viewHeight / STITCH_HEIGHT),
    yarnColors.length,
  );

  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width, height, borderRadius, backgroundColor: yarnColors[0] }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${viewWidth} ${viewHeight}`}
      >
        <Rect
          width={viewWidth}
          height={viewHeight}
          fill={colors.black}
          fillOpacity={0.28}
        />
        {stripes.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill={yarnColors[index]}
            stroke={colors.black}
            strokeOpacity={0.2}
            strokeWidth={0.5}
          />
        ))}
        <Path
          d={highlights}
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.14}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
