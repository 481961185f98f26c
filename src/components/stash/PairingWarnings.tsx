import { COLOR_PATTERN_LABELS } from '@woolgather/domain/stash/color-patterns';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type {
  PairingWarning,
  Substitute,
} from '@woolgather/domain/suggestions/plan';
import type { FiberContent } from '@woolgather/domain/yarn/fiber';
import { getFiberKind } from '@woolgather/domain/yarn/fiber-kinds';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t } from '../../i18n';
import { Icon, Text } from '../ui';

/** The largest of the fibers that give a blend its kind. */
function getMainFiber(fiber: FiberContent): string {
  const [name] = Object.keys(fiber)
    .filter(key => getFiberKind({ [key]: 100 }) === getFiberKind(fiber))
    .sort((first, second) => fiber[second] - fiber[first]);
  return name;
}

function describeWarning(
  warning: PairingWarning,
  { yarn, shortfallYards }: Substitute<StashYarn>,
  formatLength: (yards: number) => string,
): string {
  switch (warning.type) {
    case 'short':
      return t('{{length}} short', { length: formatLength(shortfallYards) });
    case 'other_weight':
      return t('{{weight}} is another weight, so the size will change', {
        weight: t(YARN_WEIGHT_LABELS[yarn.weight].name),
      });
    case 'repeated_color':
      return t('Already stands in for another of the colors');
    case 'unlike_fiber':
      return t('Yours is {{own}}, where the maker used {{other}}', {
        own: getMainFiber(yarn.fiber),
        other: getMainFiber(warning.fiber),
      });
    case 'unknown_fiber':
      return t('Check its fiber: the maker used {{other}}', {
        other: getMainFiber(warning.fiber),
      });
    case 'mixed_fibers':
      return t('This mixes {{own}} with {{other}}', {
        own: getMainFiber(yarn.fiber),
        other: getMainFiber(warning.fiber),
      });
    case 'multicolor':
      return t('{{pattern}}, in place of a solid color', {
        pattern: t(COLOR_PATTERN_LABELS[yarn.colorPattern]),
      });
    case 'mixed_lots':
      return t('Mixes dye lots. Alternate skeins to hide the change');
  }
}

export function PairingWarnings({
  substitute,
}: {
  substitute: Substitute<StashYarn>;
}): ReactElement {
  const formatLength = useFormatLength();
  return (
    <>
      {substitute.warnings.map(warning => {
        const tone = warning.type === 'short' ? 'danger' : 'caution';
        return (
          <View key={warning.type} className="flex-row gap-1">
            <View className="pt-0.5">
              <Icon icon={WarningIcon} size={14} tone={tone} />
            </View>
            <Text variant="caption" tone={tone} className="flex-1">
              {describeWarning(warning, substitute, formatLength)}
            </Text>
          </View>
        );
      })}
    </>
  );
}
