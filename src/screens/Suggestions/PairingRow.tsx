import { getHexDeltaE } from '@woolgather/domain/color/distance';
import type { ProjectYarn } from '@woolgather/domain/projects/records';
import { getTotalYards } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { coversLength } from '@woolgather/domain/yarn/length';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColorMatchLabel } from '../../components/stash/ColorMatchLabel';
import { StashSwatch } from '../../components/stash/StashSwatch';
import { getColorCaveat, getYarnTitle } from '../../components/stash/stashText';
import { Icon, Text, Touchable } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useResponsive } from '../../hooks/useResponsive';
import { joinFacts, t } from '../../i18n';

const SWATCH_SIZE = 28;
const ROW_CLASS = 'min-h-[56px] flex-row items-center gap-3 px-3 py-2';

interface PairProps {
  projectYarn: ProjectYarn;
  /** Null when the yarn has to be bought. */
  stashYarn: StashYarn | null;
}

function SwatchPair({ projectYarn, stashYarn }: PairProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <YarnSwatch color={projectYarn.colorHex} size={SWATCH_SIZE} />
      <Icon icon={ArrowRightIcon} size={14} tone="soft" />
      {stashYarn ? (
        <StashSwatch yarn={stashYarn} size={SWATCH_SIZE} />
      ) : (
        <View className="h-7 w-7 items-center justify-center rounded-sm bg-tint">
          <Icon icon={ShoppingBagIcon} size={16} tone="accent" />
        </View>
      )}
    </View>
  );
}

function PairStatus({
  projectYarn,
  stashYarn,
}: PairProps): ReactElement | null {
  if (!stashYarn) {
    return (
      <Text variant="caption" tone="accent">
        {t('To buy')}
      </Text>
    );
  }
  if (stashYarn.weight !== projectYarn.weight) {
    return (
      <Text variant="caption" tone="danger">
        {t('Not {{weight}}', {
          weight: t(YARN_WEIGHT_LABELS[projectYarn.weight].name),
        })}
      </Text>
    );
  }
  if (!coversLength(getTotalYards(stashYarn), projectYarn.yardsNeeded)) {
    return (
      <Text variant="caption" tone="danger">
        {t('Not enough')}
      </Text>
    );
  }
  return stashYarn.colorHex ? (
    <ColorMatchLabel
      deltaE={getHexDeltaE(projectYarn.colorHex, stashYarn.colorHex)}
    />
  ) : null;
}

function PairDescription({ projectYarn, stashYarn }: PairProps): ReactElement {
  const formatLength = useFormatLength();
  const needed = formatLength(projectYarn.yardsNeeded);
  const lines = stashYarn
    ? [
        t('Uses {{needed}} of your {{total}}', {
          needed,
          total: formatLength(getTotalYards(stashYarn)),
        }),
        getColorCaveat(stashYarn),
      ]
    : [
        joinFacts([
          needed,
          t(YARN_WEIGHT_LABELS[projectYarn.weight].name),
          projectYarn.name,
        ]),
      ];
  return (
    <Text variant="caption" tone="soft">
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}

/** One of a project's yarns beside the stash yarn that would take its place. */
export function PairingRow({
  onPress,
  ...pair
}: PairProps & { onPress?: () => void }): ReactElement {
  const { hasLargeText } = useResponsive();
  const content = (
    <>
      <SwatchPair {...pair} />
      <View className="flex-1">
        <View
          className={
            hasLargeText ? '' : 'flex-row items-center justify-between gap-2'
          }
        >
          <Text
            variant="label"
            weight="semibold"
            numberOfLines={2}
            className={hasLargeText ? '' : 'flex-1'}
          >
            {pair.stashYarn
              ? getYarnTitle(pair.stashYarn)
              : getYarnTitle(pair.projectYarn)}
          </Text>
          <PairStatus {...pair} />
        </View>
        <PairDescription {...pair} />
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityHint={t('Chooses the yarn for {{color}}', {
        color: getYarnTitle(pair.projectYarn),
      })}
      pressedScale={0.99}
      className={ROW_CLASS}
      onPress={() => onPress()}
    >
      {content}
      <Icon icon={CaretRightIcon} size={16} tone="soft" />
    </Touchable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}
