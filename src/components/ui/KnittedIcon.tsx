import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { getStitchPaths } from '../yarn/stitchPaths';
import { Icon, type IconProps } from './Icon';

const WIDTH = 170;
const HEIGHT = 116;
const COLUMN_COUNT = 9;
const ROW_COUNT = 9;
const STRIPE_OPACITIES = [0.5, 0.2];

// The origin of these paths is the top left corner of the fabric.
const NEEDLE = 'M-18 -7.5H102L118 -5L102 -2.5H-18Z';
const NEEDLE_LOOPS = `M4 -9${'q2 4 1 8m9 -8'.repeat(COLUMN_COUNT)}`;
const YARN_TAIL = 'M85 80c2 20 30 20 28 4c-2 -10 -16 -4 -10 8c4 8 14 10 23 7';

/** An icon as a button on a striped swatch that is still on its needle. */
export function KnittedIcon({ icon }: Pick<IconProps, 'icon'>): ReactElement {
  const { colors } = useTheme();
  const { stripes } = getStitchPaths(
    COLUMN_COUNT,
    ROW_COUNT,
    STRIPE_OPACITIES.length,
  );

  return (
    <View aria-hidden className="-mb-2">
      <Svg width={WIDTH} height={HEIGHT} viewBox={`-40 -12 ${WIDTH} ${HEIGHT}`}>
        {stripes.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill={colors.accent}
            fillOpacity={STRIPE_OPACITIES[index]}
          />
        ))}
        <Path d={NEEDLE} fill={colors.edge} />
        <Circle cx={-20} cy={-5} r={5} fill={colors.soft} />
        <G
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.55}
          strokeLinecap="round"
        >
          <Path d={NEEDLE_LOOPS} strokeWidth={3.5} />
          <Path d={YARN_TAIL} strokeWidth={2.5} />
        </G>
      </Svg>
      <View className="absolute inset-x-0 top-[26px] items-center">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-card">
          <Icon icon={icon} size={26} tone="accent" />
        </View>
      </View>
    </View>
  );
}
