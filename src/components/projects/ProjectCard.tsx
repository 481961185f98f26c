import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useOpenProject } from '../../hooks/useOpenProject';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADII } from '../../theme/tokens';
import { HiddenTag } from '../safety/HiddenTag';
import { Box, Card, Photo, Skeleton, Tag, Text, Touchable } from '../ui';
import { ProjectLikeButton } from './ProjectLikeButton';

/** Other cards in the grid use it too, so that their pictures line up. */
export const COVER_STYLE = { aspectRatio: 0.92 };

interface ProjectProps {
  project: ProjectSummary;
}

/** Each dot overflows its slot, so the dots overlap, and more so on a narrow card. */
function PaletteDots({ palette }: { palette: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.dots}>
      {palette.map((hex, index) => (
        <Box key={index} style={styles.dotSlot}>
          <Box style={[styles.dot, { backgroundColor: hex }]} />
        </Box>
      ))}
    </Box>
  );
}

function StatusTag({ project }: ProjectProps): ReactElement | null {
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

function isEqualExceptLikes(
  previous: ProjectProps,
  { project }: ProjectProps,
): boolean {
  const { liked, likeCount, curatedScore } = project;
  return shallowEqual(
    { ...previous.project, liked, likeCount, curatedScore },
    project,
  );
}

const CardButton = memo(function CardButtonContent({
  project,
}: ProjectProps): ReactElement {
  const openProject = useOpenProject();
  const styles = useStyles();
  const { title, owner, cover, palette } = project;
  const difficulty = t(DIFFICULTY_LABELS[project.difficulty]);

  return (
    <Touchable
      aria-label={t('{{title}} by {{username}}, {{difficulty}}', {
        title,
        username: owner.username,
        difficulty,
      })}
      pressedScale={1}
      onPress={() => openProject(project)}
      style={styles.grow}
    >
      <Photo
        uri={cover.thumbUrl}
        placeholderColor={palette[0]}
        style={COVER_STYLE}
      >
        <StatusTag project={project} />
      </Photo>
      <Box style={styles.details}>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Box style={styles.facts}>
          <Tag label={difficulty} />
          <PaletteDots palette={palette} />
        </Box>
        <Box style={styles.owner}>
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {owner.username}
          </Text>
        </Box>
      </Box>
    </Touchable>
  );
}, isEqualExceptLikes);

export const ProjectCard = memo(function ProjectCardContent({
  project,
}: ProjectProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.grow}>
      <CardButton project={project} />
      {/* A sibling of the card's button, because a screen reader can't reach a control inside another. */}
      <Box style={styles.like}>
        <ProjectLikeButton project={project} variant="card" />
      </Box>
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

const useStyles = createThemedStyles(colors => ({
  grow: { flexGrow: 1 },
  details: { flexGrow: 1, paddingHorizontal: 10, paddingTop: 10 },
  facts: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 6,
  },
  dots: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: 8,
  },
  dotSlot: { width: 10, flexShrink: 1 },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.line,
  },
  owner: { minHeight: 38, width: '66%', justifyContent: 'center' },
  like: { position: 'absolute', bottom: -3, right: 0 },
}));
