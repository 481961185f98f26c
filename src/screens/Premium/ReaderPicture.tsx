import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon, Text } from '../../components/ui';
import { t } from '../../i18n';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { COLORS } from '../../theme/tokens';

const CHART_ROWS = [
  '...#....',
  '..###...',
  '.##.##..',
  '##...##.',
  '.##.##..',
  '..###...',
  '...#....',
].map(row => row.repeat(4));
const COLUMN_COUNT = CHART_ROWS[0].length;
const ROW_COUNT = CHART_ROWS.length;
const MARKED_ROW = 3;
const STITCH_COLOR = '#24507A';

const STITCHES_PATH = CHART_ROWS.flatMap((row, y) =>
  [...row].map((symbol, x) => (symbol === '#' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');
const GRID_PATH = [
  ...CHART_ROWS.map((_row, y) => `M0 ${y}h${COLUMN_COUNT}`),
  ...[...CHART_ROWS[0]].map((_symbol, x) => `M${x} 0v${ROW_COUNT}`),
].join('');

/** The reader at work with no connection: a chart, its row bar and a counter. */
export function ReaderPicture(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t(
        'A chart with a row bar and a counter, open with no connection',
      )}
      className="h-[104px] overflow-hidden rounded-lg border border-edge"
    >
      <ThemeProvider preference="dark">
        <View className="flex-1 flex-row bg-card">
          <View className="flex-1 bg-white">
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
              preserveAspectRatio="xMinYMid slice"
            >
              <Path d={STITCHES_PATH} fill={STITCH_COLOR} />
              <Path
                d={GRID_PATH}
                stroke={COLORS.light.edge}
                strokeWidth={0.06}
              />
              <Rect
                x={-1}
                y={ROW_COUNT - MARKED_ROW}
                width={COLUMN_COUNT + 2}
                height={1}
                fill="none"
                stroke={COLORS.light.accent}
                strokeWidth={0.17}
              />
            </Svg>
          </View>
          <View className="w-36 justify-between p-3">
            <View className="flex-row items-center gap-1.5">
              <Icon icon={WifiSlashIcon} size={14} tone="good" />
              <Text
                variant="micro"
                weight="medium"
                tone="good"
                allowFontScaling={false}
              >
                {t('No signal needed')}
              </Text>
            </View>
            <View className="flex-row items-center justify-between pl-2">
              <Text variant="display" allowFontScaling={false}>
                {MARKED_ROW}
              </Text>
              <View className="h-12 w-16 items-center justify-center rounded-md bg-ink">
                <Icon icon={PlusIcon} tone="page" />
              </View>
            </View>
          </View>
        </View>
      </ThemeProvider>
    </View>
  );
}
