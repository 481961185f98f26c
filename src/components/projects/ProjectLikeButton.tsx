import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../animations/motionStyles';
import { useLike } from '../../hooks/useLike';
import { formatNumber, tPlural } from '../../i18n';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon, Text, Touchable } from '../ui';

const VARIANTS = {
  card: { iconSize: 16, text: { variant: 'caption', tone: 'soft' } },
  footer: { iconSize: 20, text: { weight: 'semibold', tone: 'ink' } },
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
  const { iconSize, text } = VARIANTS[variant];
  const popStyle = useMotionStyle('pop');
  const [popCount, setPopCount] = useState(0);
  const heart = (
    <Icon
      icon={HeartIcon}
      size={iconSize}
      tone={liked ? 'accent' : text.tone}
      weight={liked ? 'fill' : 'regular'}
    />
  );

  function handlePress(): void {
    if (!liked) {
      setPopCount(popCount + 1);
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
      style={[styles.button, styles[variant]]}
    >
      {popCount === 0 ? (
        heart
      ) : (
        // A new key starts the animation again.
        <Animated.View key={popCount} style={popStyle}>
          {heart}
        </Animated.View>
      )}
      <Text {...text}>{formatNumber(likeCount)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  card: { minHeight: MIN_TOUCH_SIZE, gap: 4 },
  footer: { minHeight: 48, gap: 6 },
});
