import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenProject } from '../../hooks/useOpenProject';
import { t } from '../../i18n';
import { HiddenTag } from '../safety/HiddenTag';
import { Card, Photo, Skeleton, Tag, Text, Touchable } from '../ui';
import { ProjectLikeButton } from './ProjectLikeButton';

/** Other cards in the grid use it too, so that their pictures line up. */
export const COVER_STYLE = { aspectRatio: 0.92 };

/** Each dot overflows its slot, so the dots overlap, and more so on a narrow card. */
function PaletteDots({ palette }: { palette: string[] }): ReactElement {
  return (
    <View className="flex-1 flex-row justify-end pr-2">
      {palette.map(hex => (
        <View key={hex} className="w-2.5 shrink">
          <View
            className="h-[18px] w-[18px] rounded-full border border-line"
            style={{ backgroundColor: hex }}
          />
        </View>
      ))}
    </View>
  );
}

function StatusTag({
  project,
}: {
  project: ProjectSummary;
}): ReactElement | null {
  const className = 'absolute left-2 top-2';
  if (project.status === 'hidden') {
    return (
      <HiddenTag
        targetType="project"
        targetId={project.id}
        variant="overlay"
        icon={EyeSlashIcon}
        className={className}
      />
    );
  }
  return project.featured ? (
    <Tag
      variant="overlay"
      icon={StarIcon}
      label={t('Featured')}
      className={className}
    />
  ) : null;
}

export const ProjectCard = memo(function ProjectCardContent({
  project,
}: {
  project: ProjectSummary;
}): ReactElement {
  const openProject = useOpenProject();
  const { title, owner, cover, palette } = project;
  const difficulty = t(DIFFICULTY_LABELS[project.difficulty]);

  return (
    <Card className="grow">
      <Touchable
        aria-label={t('{{title}} by {{username}}, {{difficulty}}', {
          title,
          username: owner.username,
          difficulty,
        })}
        pressedScale={1}
        onPress={() => openProject(project)}
        className="grow"
      >
        <Photo
          uri={cover.thumbUrl}
          placeholderColor={palette[0]}
          style={COVER_STYLE}
        >
          <StatusTag project={project} />
        </Photo>
        <View className="grow px-2.5 pt-2.5">
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <View className="mt-auto flex-row items-center gap-1 pt-1.5">
            <Tag label={difficulty} />
            <PaletteDots palette={palette} />
          </View>
          <View className="min-h-[38px] w-2/3 justify-center">
            <Text variant="caption" tone="soft" numberOfLines={1}>
              {owner.username}
            </Text>
          </View>
        </View>
      </Touchable>
      {/* A sibling of the card's button, because a screen reader can't reach a control inside another. */}
      <View className="absolute -bottom-[3px] right-0">
        <ProjectLikeButton project={project} variant="card" />
      </View>
    </Card>
  );
});

export function ProjectCardSkeleton(): ReactElement {
  return (
    <Card>
      <View className="bg-well" style={COVER_STYLE} />
      <View className="gap-2.5 p-3">
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-5 w-2/5" />
        <Skeleton className="h-4 w-3/5" />
      </View>
    </Card>
  );
}
