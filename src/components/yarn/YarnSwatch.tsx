import { convertHexToLab } from '@woolgather/domain/color/distance';
import { convertLabToHex } from '@woolgather/domain/color/lab';
import type { ColorPattern } from '@woolgather/domain/stash/color-patterns';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { Box } from '../ui';
import { getStitchPaths, STITCH_HEIGHT, STITCH_WIDTH } from './stitchPaths';

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 28;
/** A large swatch has stitches this wide, and so fewer of them to draw. */
const DRAWN_STITCH_WIDTH = 12;
/** On a narrower swatch the highlights cost more than they show. */
const MIN_HIGHLIGHTED_WIDTH = 200;
const GAP_BRIGHTNESS = 0.72;

function scaleBrightness(hex: string, scale: number): string {
  const { l, a, b } = convertHexToLab(hex);
  return convertLabToHex({ l: l * scale, a: a * scale, b: b * scale });
}

/** A yarn of several colors, of which only one is known, is drawn in two tones of that one. */
function listDrawnColors(
  hexes: string[],
  pattern: ColorPattern = 'solid',
): string[] {
  return hexes.length === 1 && pattern !== 'solid'
    ? [hexes[0], scaleBrightness(hexes[0], GAP_BRIGHTNESS)]
    : hexes;
}

interface YarnSwatchProps {
  /** One color, several to stripe, or null for a color that is not known. */
  color: string | readonly string[] | null;
  /** How several colors are arranged. */
  pattern?: ColorPattern;
  size?: number;
  width?: number;
  height?: number;
  borderRadius?: number;
}

/** A knitted sample of a color. It is hidden from screen readers, so show the color's name beside it. */
export const YarnSwatch = memo(function YarnSwatchContent({
  color,
  pattern,
  size = 40,
  width = size,
  height = size,
  borderRadius = Math.min(RADII.md, height / 4),
}: YarnSwatchProps): ReactElement {
  const { colors } = useTheme();
  const yarnColors = color?.length
    ? listDrawnColors([color].flat(), pattern)
    : [colors.edge];
  const columnCount = Math.min(
    Math.max(Math.ceil(width / DRAWN_STITCH_WIDTH), MIN_COLUMN_COUNT),
    MAX_COLUMN_COUNT,
  );
  const viewWidth = columnCount * STITCH_WIDTH;
  const viewHeight = width > 0 ? (viewWidth * height) / width : STITCH_HEIGHT;
  const { stripes, highlights } = getStitchPaths(
    columnCount,
    Math.ceil(viewHeight / STITCH_HEIGHT),
    yarnColors.length,
    pattern,
  );

  return (
    <Box
      aria-hidden
      style={[
        styles.frame,
        {
          width,
          height,
          borderRadius,
          backgroundColor: scaleBrightness(yarnColors[0], GAP_BRIGHTNESS),
        },
      ]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${viewWidth} ${viewHeight}`}
      >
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
        {width >= MIN_HIGHLIGHTED_WIDTH && (
          <Path
            d={highlights}
            fill="none"
            stroke={colors.white}
            strokeOpacity={0.14}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </Box>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
