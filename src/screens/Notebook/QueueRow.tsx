import { useNavigation } from '@react-navigation/native';
import {
  needsPurchase,
  type Allocation,
} from '@woolgather/domain/notebook/allocation';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { EntryPicture } from '../../components/notebook/EntryPicture';
import {
  describeNeededYarn,
  describePlan,
} from '../../components/notebook/entryText';
import { Icon, Text, Touchable } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';

interface QueueRowProps {
  entry: NotebookEntry;
  allocations: Allocation[];
  /** Opens the menu that stands in for a drag. Absent if there is no other row. */
  onReorder?: () => void;
}

export function QueueRow({
  entry,
  allocations,
  onReorder,
}: QueueRowProps): ReactElement {
  const navigation = useNavigation();
  const formatLength = useFormatLength();
  const { hasLargeText } = useResponsive();
  const needs = allocations.filter(needsPurchase);
  const isCovered = allocations.length > 0 && needs.length === 0;
  const plan = describePlan(entry);

  function describeYarn(): string {
    if (needs.length === 0) {
      return isCovered ? t('Yarn set aside') : t('No yarn chosen');
    }
    return needs.length === 1
      ? t('Needs {{length}} of {{yarn}}', {
          length: formatLength(needs[0].missingYards),
          yarn: describeNeededYarn(needs[0]),
        })
      : t('Needs {{count}} yarns', { count: needs.length });
  }

  return (
    <View className="flex-row items-center">
      <Touchable
        pressedScale={0.99}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 pr-1"
        onPress={() =>
          navigation.navigate('NotebookEntry', { entryId: entry.id })
        }
      >
        {!hasLargeText && <EntryPicture entry={entry} width={52} />}
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {entry.title}
          </Text>
          <Text variant="caption" tone="soft">
            <Text variant="caption" tone={isCovered ? 'good' : 'soft'}>
              {describeYarn()}
            </Text>
            {plan && ` · ${plan}`}
          </Text>
        </View>
      </Touchable>
      {onReorder && (
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={t('Reorder {{title}}', { title: entry.title })}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={onReorder}
            onAccessibilityTap={onReorder}
            className="h-16 w-touch items-center justify-center"
          >
            <Icon icon={DotsSixVerticalIcon} tone="soft" weight="bold" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}
