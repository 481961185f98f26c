import { useNavigation } from '@react-navigation/native';
import {
  hasUnconfirmedColor,
  listColorShares,
  sumYards,
} from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { EyedropperIcon } from 'phosphor-react-native/src/icons/Eyedropper';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card, Text } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { formatNumber, t, tPlural } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';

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

interface StashSummaryProps {
  yarns: StashYarn[];
  /** Those of `yarns` that the search and the filter keep. The totals describe these. */
  matchingYarns: StashYarn[];
}

export const StashSummary = memo(
  ({ yarns, matchingYarns }: StashSummaryProps) => {
    const navigation = useNavigation();
    const formatLength = useFormatLength();
    const unconfirmedCount = yarns.filter(hasUnconfirmedColor).length;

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
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('Suggest projects')}
              icon={SparkleIcon}
              className="grow-[8]"
              onPress={() => navigation.navigate('Suggestions', {})}
            />
            <Button
              label={t('Color Swapper')}
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => navigation.navigate('ColorSwapper', {})}
            />
          </View>
        </Card>
        {unconfirmedCount > 0 && (
          <Banner
            tone="accent"
            icon={EyedropperIcon}
            title={tPlural(
              unconfirmedCount,
              '{{count}} color to confirm',
              '{{count}} colors to confirm',
            )}
            message={t('True colors make better suggestions.')}
            action={{
              label: t('Review'),
              onPress: () => navigation.navigate('ConfirmColors'),
            }}
          />
        )}
      </>
    );
  },
);
