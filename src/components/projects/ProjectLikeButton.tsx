import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRINGS } from '../../animations/springs';
import { useLike } from '../../hooks/useLike';
import { formatNumber, tPlural } from '../../i18n';
import { Icon, Text, Touchable } from '../ui';

const POP_SCALE = 1.4;

const VARIANTS = {
  card: {
    className: 'min-h-touch gap-1 px-2.5',
    iconSize: 16,
    text: { variant: 'caption', tone: 'soft' },
  },
  footer: {
    className: 'min-h-12 gap-1.5 px-2.5',
    iconSize: 20,
    text: { weight: 'semibold', tone: 'ink' },
  },
} as const;

interface ProjectLikeButtonProps {
  project: ProjectSummary;
  variant: keyof typeof VARIANTS;
}

export function ProjectLikeButton({
  project,
  variant,
}: ProjectLikeButtonProps): ReactElement {
  const { liked, likeCount, toggleLike } = useLike('project', project);
  const { className, iconSize, text } = VARIANTS[variant];
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress(): void {
    if (!liked) {
      scale.set(
        withSequence(
          withTiming(POP_SCALE, { duration: 80 }),
          withSpring(1, SPRINGS.pop),
        ),
      );
    }
    toggleLike();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      aria-label={tPlural(
        likeCount,
        'Like {{title}}, {{count}} like',
        'Like {{title}}, {{count}} likes',
        { title: project.title },
      )}
      onPress={handlePress}
      className={`min-w-touch flex-row items-center justify-center ${className}`}
    >
      <Animated.View style={popStyle}>
        <Icon
          icon={HeartIcon}
          size={iconSize}
          tone={liked ? 'accent' : text.tone}
          weight={liked ? 'fill' : 'regular'}
        />
      </Animated.View>
      <Text {...text}>{formatNumber(likeCount)}</Text>
    </Touchable>
  );
}
