import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';
import {
  HIGHLIGHT,
  STITCH,
  STITCH_HEIGHT,
  STITCH_WIDTH,
} from '../../components/yarn/stitchPaths';
import { CHART, YARN_COLORS } from './fairIsleChart';

// Lengths are in viewBox units.
const FABRIC_HEIGHT = CHART.length * STITCH_HEIGHT;
const ART_HEIGHT = FABRIC_HEIGHT + 84;
const BALL_RADIUS = 28;

const MIN_HEIGHT = 112;
const MAX_WINDOW_HEIGHT_RATIO = 0.4;
/** The space that keeps "Create account" in view on a short phone. */
const FORM_HEIGHT = 470;

const NEEDLE_COLOR = '#C99A62';
const WORKING_YARN_COLOR = YARN_COLORS.m;

// Like STITCH, these shapes are drawn from the point of a stitch's V.
const CELL = `m${-STITCH_WIDTH / 2} 0v${-STITCH_HEIGHT}h${STITCH_WIDTH}v${STITCH_HEIGHT}z`;
const NEEDLE_LOOP = 'm-1 -1q2.5 5 1.5 10';

interface Stitch {
  x: number;
  y: number;
  symbol: string;
}

function layOutStitches(width: number): Stitch[] {
  return CHART.flatMap((row, rowIndex) =>
    Array.from(
      { length: Math.ceil(width / STITCH_WIDTH) },
      (_, columnIndex) => ({
        x: (columnIndex + 0.5) * STITCH_WIDTH,
        y: (rowIndex + 1) * STITCH_HEIGHT,
        symbol: row[columnIndex % row.length],
      }),
    ),
  );
}

/** Joins all stitches into one path, so that the picture has a few dozen native views instead of thousands. */
function repeatShape(shape: string, stitches: Stitch[]): string {
  return stitches.map(({ x, y }) => `M${x} ${y}${shape}`).join('');
}

function Fabric({ width }: { width: number }): ReactElement {
  const stitches = layOutStitches(width);
  const lastRow = stitches.filter(stitch => stitch.y === FABRIC_HEIGHT);

  function renderInYarnColors(shape: string): ReactElement[] {
    return Object.entries(YARN_COLORS).map(([symbol, color]) => (
      <Path
        key={symbol}
        fill={color}
        d={repeatShape(
          shape,
          stitches.filter(stitch => stitch.symbol === symbol),
        )}
      />
    ));
  }

  return (
    <G fill="none" strokeLinecap="round">
      {renderInYarnColors(CELL)}
      <Rect width={width} height={FABRIC_HEIGHT} fill="black" opacity={0.3} />
      <G stroke="black" strokeOpacity={0.2} strokeWidth={0.4}>
        {renderInYarnColors(STITCH)}
      </G>
      <Path
        d={repeatShape(HIGHLIGHT, stitches)}
        stroke="white"
        opacity={0.16}
      />
      <Path
        d={`M0 ${FABRIC_HEIGHT + 4}H${width}`}
        stroke={NEEDLE_COLOR}
        strokeWidth={8}
      />
      <Path
        d={repeatShape(NEEDLE_LOOP, lastRow)}
        stroke={WORKING_YARN_COLOR}
        strokeWidth={4}
      />
    </G>
  );
}

function YarnBall({ x }: { x: number }): ReactElement {
  return (
    <G
      transform={`translate(${x} ${ART_HEIGHT - BALL_RADIUS - 1})`}
      fill="none"
      strokeLinecap="round"
    >
      <Path
        d="M-186 -50C-186 4 -96 22 -92 -12C-90 -32 -122 -30 -116 -4C-108 30 -56 26 -10 24"
        stroke={WORKING_YARN_COLOR}
        strokeWidth={3.5}
      />
      <ClipPath id="yarn-ball">
        <Circle r={BALL_RADIUS} />
      </ClipPath>
      <Circle r={BALL_RADIUS} fill={WORKING_YARN_COLOR} />
      <G
        clipPath="url(#yarn-ball)"
        stroke="black"
        strokeOpacity={0.32}
        strokeWidth={1.1}
      >
        {[-50, 20, 75].map(angle => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path
              d="M-32 -9Q0 -24 32 -9V7Q0 14 -32 7Z"
              fill={WORKING_YARN_COLOR}
            />
            <Path d="M-32 -6Q0 -16 32 -6M-32 -3Q0 -8 32 -3M-32 0Q0 -1 32 0M-32 4Q0 6 32 4" />
          </G>
        ))}
      </G>
    </G>
  );
}

/** Fair Isle knitting on its needle, which runs under the status bar. */
export const WelcomeArt = memo(function FairIsleArt(): ReactElement {
  const { width, height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const height = Math.min(
    Math.max(windowHeight - FORM_HEIGHT, MIN_HEIGHT),
    windowHeight * MAX_WINDOW_HEIGHT_RATIO,
  );
  const viewBoxWidth = (width * ART_HEIGHT) / height;

  return (
    <View aria-hidden>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${viewBoxWidth} ${ART_HEIGHT}`}
      >
        <YarnBall x={viewBoxWidth - 2 * BALL_RADIUS} />
        <Fabric width={viewBoxWidth} />
      </Svg>
    </View>
  );
});
