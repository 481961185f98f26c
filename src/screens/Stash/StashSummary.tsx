import { useNavigation } from '@react-navigation/native';
import {
  hasUnconfirmedColor,
  listColorShares,
  sumYards,
} from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card, IconButton, Text } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useResponsive } from '../../hooks/useResponsive';
import { formatNumber, t, tPlural } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_WIDTH_FOR_BOTH_LABELS = 370;

function ColorStrip({ yarns }: { yarns: StashYarn[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="h-3.5 flex-row overflow-hidden rounded-sm bg-well"
    >
      {listColorShares(yarns).map(({ colorHex, yards }) => (
        <View
          key={colorHex}
          className="min-w-1"
          style={{
            flexGrow: Math.ceil(yards),
            backgroundColor: colorHex ?? colors.edge,
          }}
        />
      ))}
      <View className="absolute inset-0 rounded-sm border border-ink/10" />
    </View>
  );
}

function StashActions(): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useResponsive().windowWidth < MIN_WIDTH_FOR_BOTH_LABELS;
  const swapperProps = {
    label: t('Color Swapper'),
    onPress: () => navigation.navigate('ColorSwapper', {}),
  };

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        label={t('Suggest projects')}
        icon={SparkleIcon}
        className="max-w-full grow-[8]"
        onPress={() => navigation.navigate('Suggestions')}
      />
      {isNarrow ? (
        <IconButton icon={PaletteIcon} variant="outlined" {...swapperProps} />
      ) : (
        <Button variant="secondary" className="grow" {...swapperProps} />
      )}
    </View>
  );
}

function UnconfirmedColorsBanner({
  yarns,
}: {
  yarns: StashYarn[];
}): ReactElement | null {
  const navigation = useNavigation();
  const count = yarns.filter(hasUnconfirmedColor).length;
  return count === 0 ? null : (
    <Banner
      tone="accent"
      icon={EyedropperIcon}
      title={tPlural(
        count,
        '{{count}} color to confirm',
        '{{count}} colors to confirm',
      )}
      action={{
        label: t('Review'),
        onPress: () => navigation.navigate('ConfirmColors'),
      }}
    />
  );
}

interface StashSummaryProps {
  yarns: StashYarn[];
  /** Those of `yarns` that the search and the filter keep. The totals describe these. */
  matchingYarns: StashYarn[];
  /** Shows only the totals, which leaves room for search results above the keyboard. */
  isCompact: boolean;
}

export const StashSummary = memo(
  ({ yarns, matchingYarns, isCompact }: StashSummaryProps) => {
    const formatLength = useFormatLength();
    return (
      <>
        <Card className="gap-3 p-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="lead">
              {matchingYarns.length === yarns.length
                ? tPlural(yarns.length, '{{count}} yarn', '{{count}} yarns')
                : tPlural(
                    yarns.length,
                    '{{shown}} of {{count}} yarn',
                    '{{shown}} of {{count}} yarns',
                    {
                      shown: formatNumber(matchingYarns.length),
                    },
                  )}
            </Text>
            <Text variant="caption" tone="soft">
              {formatLength(sumYards(matchingYarns))}
            </Text>
          </View>
          <ColorStrip yarns={matchingYarns} />
          {!isCompact && <StashActions />}
        </Card>
        {!isCompact && <UnconfirmedColorsBanner yarns={yarns} />}
      </>
    );
  },
);
