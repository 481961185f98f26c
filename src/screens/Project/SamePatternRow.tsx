import type { FeedPage } from '@woolgather/domain/search/records';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getYarnTitle } from '../../components/stash/stashText';
import { Photo, Text, Touchable } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useOpenProject } from '../../hooks/useOpenProject';
import { joinFacts, t, tPlural } from '../../i18n';

const MAX_LISTED_YARNS = 3;

/** One maker's version of a pattern: its size, its length and its yarns. */
export function SamePatternRow({
  project,
}: {
  project: FeedPage['items'][number];
}): ReactElement {
  const openProject = useOpenProject();
  const formatLength = useFormatLength();
  const { title, owner, cover, size, totalYards, yarns = [] } = project;
  const otherYarnCount = yarns.length - MAX_LISTED_YARNS;

  return (
    <Touchable
      pressedScale={0.99}
      className="flex-row gap-3 p-3"
      onPress={() => openProject(project)}
    >
      <Photo
        aria-hidden
        uri={cover.thumbUrl}
        className="h-20 w-20 rounded-md"
      />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="soft">
          {joinFacts([owner.username, size, formatLength(totalYards)])}
        </Text>
        {yarns.slice(0, MAX_LISTED_YARNS).map(yarn => (
          <View key={yarn.id} className="flex-row items-center gap-1.5">
            <View
              className="h-3 w-3 rounded-full border border-line"
              style={{ backgroundColor: yarn.colorHex }}
            />
            <Text variant="caption" numberOfLines={1} className="shrink">
              {joinFacts([
                getYarnTitle(yarn),
                yarn.name || t(YARN_WEIGHT_LABELS[yarn.weight].name),
              ])}
            </Text>
          </View>
        ))}
        {otherYarnCount > 0 && (
          <Text variant="caption" tone="soft">
            {tPlural(
              otherYarnCount,
              'and {{count}} more yarn',
              'and {{count}} more yarns',
            )}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
