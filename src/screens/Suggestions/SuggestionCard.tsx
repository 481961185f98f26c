import { useNavigation } from '@react-navigation/native';
import { AUDIENCE_LABELS } from '@woolgather/domain/projects/audiences';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { listPlannedColors } from '@woolgather/domain/suggestions/plan';
import type { SuggestedProject } from '@woolgather/domain/suggestions/records';
import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PreviewPair } from '../../components/color/ProjectPreview';
import {
  Button,
  Card,
  Divider,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../components/ui';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useYarnPlan } from '../../hooks/useYarnPlan';
import { joinFacts, t } from '../../i18n';
import { PairingRow } from './PairingRow';

export interface SuggestionProps {
  project: SuggestedProject;
  mode: SuggestionMode;
  inventory: Inventory<StashYarn>;
}

/** Returns a function that opens "Make it from my stash" with the yarns that the suggestion shows. */
export function useOpenSuggestion({
  project,
  mode,
  inventory,
}: SuggestionProps): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('MakeFromStash', {
      projectId: project.id,
      yarnId: inventory.requiredSupply?.yarn.id,
      mode,
    });
}

export const SuggestionCard = memo(function SuggestionCardContent(
  props: SuggestionProps,
): ReactElement {
  const { project, mode, inventory } = props;
  const openProject = useOpenProject();
  const openSuggestion = useOpenSuggestion(props);
  const plan = useYarnPlan(inventory, project.yarns, mode);

  return (
    <Card className="mb-3">
      <Touchable pressedScale={0.99} onPress={() => openProject(project)}>
        <PreviewPair
          label={t('Preview in your yarn')}
          project={project}
          colors={listPlannedColors(project.yarns, plan)}
        />
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-3 pb-1 pt-2.5">
          <Text variant="lead" numberOfLines={2} className="shrink">
            {project.title}
          </Text>
          <Text variant="caption" tone="soft" className="shrink">
            {joinFacts([
              t(CRAFT_LABELS[project.craft]),
              t(YARN_WEIGHT_LABELS[project.yarnWeight].name),
              project.size ||
                (project.audience && t(AUDIENCE_LABELS[project.audience])),
            ])}
          </Text>
        </View>
      </Touchable>
      <View className="pb-2">
        {project.yarns.map((projectYarn, index) => (
          <PairingRow
            key={index}
            projectYarn={projectYarn}
            substitute={plan[index]}
          />
        ))}
      </View>
      <Divider />
      <Button
        label={t('Make it from my stash')}
        aria-label={t('Make {{title}} from my stash', { title: project.title })}
        variant="link"
        size="small"
        onPress={openSuggestion}
      />
    </Card>
  );
});

export function SuggestionSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} className="gap-3 p-3">
          <Skeleton className="aspect-[2/1]" />
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-8" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
