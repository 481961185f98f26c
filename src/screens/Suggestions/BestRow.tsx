import type { StashYarn } from '@woolgather/domain/stash/records';
import { listPlannedColors } from '@woolgather/domain/suggestions/plan';
import type { BestSuggestion } from '@woolgather/domain/suggestions/records';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';
import { memo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { PreviewTile } from '../../components/color/ProjectPreview';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  Card,
  Section,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { useYarnPlan } from '../../hooks/useYarnPlan';
import { t } from '../../i18n';
import { MODE_LABELS } from './modes';
import { useOpenSuggestion, type SuggestionProps } from './SuggestionCard';

const BestTile = memo(function BestTileContent(
  props: SuggestionProps,
): ReactElement {
  const { project, mode, inventory } = props;
  const { hasLargeText } = useResponsive();
  const openSuggestion = useOpenSuggestion(props);
  const plan = useYarnPlan(inventory, project.yarns, mode);
  const yarnNames = plan.flatMap(substitute =>
    substitute ? getYarnTitle(substitute.yarn) : [],
  );

  return (
    <Touchable
      pressedScale={0.97}
      className={`mr-2 ${hasLargeText ? 'w-52' : 'w-32'}`}
      onPress={() => openSuggestion()}
    >
      <Card>
        <PreviewTile
          project={project}
          colors={listPlannedColors(project.yarns, plan)}
        />
        <View className="px-2 py-1.5">
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {project.title}
          </Text>
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {mode === 'one_short'
              ? t(MODE_LABELS[mode])
              : t('In {{names}}', { names: yarnNames.join(', ') })}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});

interface BestRowProps {
  /** Undefined while loading. The row then holds its place, so that the cards below don't move. */
  suggestions: BestSuggestion[] | undefined;
  inventory: Inventory<StashYarn>;
}

/** Scrolls sideways, out through its parent's 16 dp padding. */
export function BestRow({
  suggestions,
  inventory,
}: BestRowProps): ReactElement {
  return (
    <Section
      title={t('Best for my stash')}
      trailing={
        <Text variant="micro" tone="soft">
          {t('Right weight, length and fiber')}
        </Text>
      }
    >
      <View className="-mx-4">
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          initialNumToRender={3}
          windowSize={3}
          data={suggestions}
          keyExtractor={({ project }) => project.id}
          ListHeaderComponent={<View className="w-4" />}
          ListEmptyComponent={
            <SkeletonGroup className="flex-row gap-2">
              {[0, 1, 2].map(index => (
                <Skeleton key={index} className="h-[178px] w-32" />
              ))}
            </SkeletonGroup>
          }
          ListFooterComponent={<View className="w-2" />}
          renderItem={({ item }) => (
            <BestTile {...item} inventory={inventory} />
          )}
        />
      </View>
    </Section>
  );
}
