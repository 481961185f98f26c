import { useNavigation } from '@react-navigation/native';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { pairYarns } from '@woolgather/domain/suggestions/pairing';
import { proposeYarns } from '@woolgather/domain/suggestions/proposal';
import type { SuggestedProject } from '@woolgather/domain/suggestions/records';
import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SharedYarnNote } from '../../components/stash/SharedYarnNote';
import {
  Button,
  Icon,
  ListGroup,
  Photo,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../components/ui';
import { useOpenProject } from '../../hooks/useOpenProject';
import { joinFacts, t } from '../../i18n';
import { PairingRow } from './PairingRow';

function CardHeading({ project }: { project: SuggestedProject }): ReactElement {
  const openProject = useOpenProject();
  return (
    <Touchable
      pressedScale={0.99}
      className="flex-row items-center gap-3 p-3"
      onPress={() => openProject(project)}
    >
      <Photo
        uri={project.cover.thumbUrl}
        placeholderColor={project.palette[0]}
        className="h-20 w-20 rounded-md"
      />
      <View className="flex-1">
        <Text variant="lead" numberOfLines={2}>
          {project.title}
        </Text>
        <Text variant="caption" tone="soft">
          {joinFacts([
            t(CRAFT_LABELS[project.craft]),
            t(DIFFICULTY_LABELS[project.difficulty]),
            t(YARN_WEIGHT_LABELS[project.yarnWeight].name),
          ])}
        </Text>
        <Text variant="caption" tone="soft" numberOfLines={1}>
          {t('by {{username}}', { username: project.owner.username })}
        </Text>
      </View>
      <Icon icon={CaretRightIcon} size={16} tone="soft" />
    </Touchable>
  );
}

interface SuggestionCardProps {
  project: SuggestedProject;
  mode: SuggestionMode;
  inventory: Inventory<StashYarn>;
}

export const SuggestionCard = memo(function SuggestionCardContent({
  project,
  mode,
  inventory,
}: SuggestionCardProps): ReactElement {
  const navigation = useNavigation();
  const { stashYarns, sharedYarns } = useMemo(
    () =>
      mode === 'any_color'
        ? {
            stashYarns: proposeYarns(inventory, project.yarns),
            sharedYarns: [],
          }
        : pairYarns(inventory, project.yarns),
    [mode, inventory, project.yarns],
  );

  return (
    <ListGroup className="mb-3">
      <CardHeading project={project} />
      {project.yarns.map((projectYarn, index) => (
        <PairingRow
          key={index}
          projectYarn={projectYarn}
          stashYarn={stashYarns[index]}
        />
      ))}
      {sharedYarns.map(shared => (
        <SharedYarnNote key={shared.yarn.id} shared={shared} />
      ))}
      <Button
        label={t('Make it from my stash')}
        aria-label={t('Make {{title}} from my stash', { title: project.title })}
        variant="link"
        size="small"
        onPress={() =>
          navigation.navigate('MakeFromStash', {
            projectId: project.id,
            yarnId: inventory.requiredSupply?.yarn.id,
          })
        }
      />
    </ListGroup>
  );
});

export function SuggestionSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: 3 }, (_, index) => (
        <ListGroup key={index}>
          <View className="flex-row items-center gap-3 p-3">
            <Skeleton className="h-20 w-20" />
            <Skeleton className="h-4 w-2/5" />
          </View>
          <Skeleton className="m-3 h-8" />
          <Skeleton className="m-3 h-8" />
        </ListGroup>
      ))}
    </SkeletonGroup>
  );
}
