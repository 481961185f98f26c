import { useNavigation } from '@react-navigation/native';
import { getHexDeltaE } from '@woolgather/domain/color/distance';
import type { ProjectYarn } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { Substitute } from '@woolgather/domain/suggestions/plan';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ColorMatchLabel } from '../../components/stash/ColorMatchLabel';
import { PairingWarnings } from '../../components/stash/PairingWarnings';
import { StashSwatch } from '../../components/stash/StashSwatch';
import {
  formatFiberNames,
  getColorCaveat,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import { Icon, Text, Touchable } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useResponsive } from '../../hooks/useResponsive';
import { joinFacts, t } from '../../i18n';

const SWATCH_SIZE = 28;
const CARD_ROW_CLASS = 'min-h-touch flex-row items-center gap-2.5 px-3 py-1';

interface PairProps {
  projectYarn: ProjectYarn;
  /** Null when the yarn has to be bought. */
  substitute: Substitute<StashYarn> | null;
}

interface YarnTextProps {
  title: string;
  productName: string;
  facts: string;
  status: ReactNode;
  children?: ReactNode;
}

function YarnText({
  title,
  productName,
  facts,
  status,
  children,
}: YarnTextProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="label" numberOfLines={3}>
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        {productName && ` ${productName}`}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" tone="soft" className="shrink">
          {facts}
        </Text>
        {status}
      </View>
      {children}
    </View>
  );
}

function PairDescription({ projectYarn, substitute }: PairProps): ReactElement {
  const formatLength = useFormatLength();
  if (!substitute) {
    return (
      <YarnText
        title={getYarnTitle(projectYarn)}
        productName={projectYarn.name}
        facts={joinFacts([
          formatLength(projectYarn.yardsNeeded),
          t(YARN_WEIGHT_LABELS[projectYarn.weight].name),
          formatFiberNames(projectYarn.fiber),
        ])}
        status={
          <Text variant="caption" weight="medium" tone="accent">
            {t('To buy')}
          </Text>
        }
      />
    );
  }
  const { yarn, neededYards, availableYards, portions, strandCount, warnings } =
    substitute;
  return (
    <YarnText
      title={getYarnTitle(yarn)}
      productName={getProductName(yarn)}
      facts={joinFacts([
        formatFiberNames(yarn.fiber),
        t('{{needed}} of your {{total}}', {
          needed: formatLength(neededYards),
          total: formatLength(availableYards),
        }),
        portions.length > 1 &&
          t('{{entryCount}} entries added up', { entryCount: portions.length }),
        getColorCaveat(yarn),
      ])}
      status={
        // A near color is no match if the yarn is wrong in another way.
        warnings.length === 0 &&
        yarn.colorHex !== null && (
          <ColorMatchLabel
            deltaE={getHexDeltaE(projectYarn.colorHex, yarn.colorHex)}
          />
        )
      }
    >
      {strandCount === 2 && (
        <Text variant="caption" tone="caution">
          {t(
            'Held double, so twice the length. Swatch first to check your gauge',
          )}
        </Text>
      )}
      <PairingWarnings substitute={substitute} />
    </YarnText>
  );
}

/** A yarn on a suggestion's card. One from the stash opens. */
export function PairingRow(pair: PairProps): ReactElement {
  const navigation = useNavigation();
  const yarn = pair.substitute?.yarn;
  return yarn ? (
    <Touchable
      accessibilityHint={t('Opens this yarn')}
      pressedScale={0.99}
      className={CARD_ROW_CLASS}
      onPress={() => navigation.navigate('StashYarn', { yarnId: yarn.id })}
    >
      <StashSwatch yarn={yarn} size={SWATCH_SIZE} />
      <PairDescription {...pair} />
    </Touchable>
  ) : (
    <View className={CARD_ROW_CLASS}>
      <YarnSwatch color={pair.projectYarn.colorHex} size={SWATCH_SIZE} />
      <PairDescription {...pair} />
    </View>
  );
}

/** One of a project's yarns beside the stash yarn that would take its place. */
export function SwapRow({
  onPress,
  ...pair
}: PairProps & { onPress: () => void }): ReactElement {
  const { projectYarn, substitute } = pair;
  const { hasLargeText } = useResponsive();
  return (
    <Touchable
      accessibilityHint={t('Chooses the yarn for {{color}}', {
        color: getYarnTitle(projectYarn),
      })}
      pressedScale={0.99}
      className="min-h-[56px] flex-row items-center gap-3 px-3 py-2"
      onPress={() => onPress()}
    >
      <View
        className={`items-center gap-1.5 ${hasLargeText ? '' : 'flex-row'}`}
      >
        <YarnSwatch color={projectYarn.colorHex} size={SWATCH_SIZE} />
        <Icon
          icon={hasLargeText ? ArrowDownIcon : ArrowRightIcon}
          size={14}
          tone="soft"
        />
        {substitute ? (
          <StashSwatch yarn={substitute.yarn} size={SWATCH_SIZE} />
        ) : (
          <View className="h-7 w-7 items-center justify-center rounded-sm bg-tint">
            <Icon icon={ShoppingBagIcon} size={16} tone="accent" />
          </View>
        )}
      </View>
      <PairDescription {...pair} />
      <Icon icon={CaretRightIcon} size={16} tone="soft" />
    </Touchable>
  );
}
