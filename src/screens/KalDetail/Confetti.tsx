import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { STRIPE_PALETTES } from '../../components/kals/KalCover';

const DURATION_MS = 2200;
const PARTICLE_COUNT = 48;
const COLORS = STRIPE_PALETTES.flat();

/** Distances are in window widths and heights, and time runs from 0 to 1. */
const GRAVITY = 2.6;

interface Trajectory {
  velocityX: number;
  velocityY: number;
  turnCount: number;
}

function createTrajectory(): Trajectory {
  return {
    velocityX: (Math.random() - 0.5) * 1.6,
    velocityY: -1.2 - Math.random() * 1.2,
    turnCount: (Math.random() - 0.5) * 8,
  };
}

interface ParticleProps extends Trajectory {
  color: string;
  time: SharedValue<number>;
}

function Particle({
  velocityX,
  velocityY,
  turnCount,
  color,
  time,
}: ParticleProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const motionStyle = useAnimatedStyle(() => {
    const elapsed = time.get();
    return {
      opacity: interpolate(elapsed, [0, 0.02, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: width * velocityX * elapsed },
        { translateY: height * (velocityY + GRAVITY * elapsed) * elapsed },
        { rotate: `${360 * turnCount * elapsed}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor: color }, motionStyle]}
    />
  );
}

/** A burst of yarn ends. Reduce Motion skips to the last frame, which is empty. */
export function Confetti({ onEnd }: { onEnd: () => void }): ReactElement {
  const time = useSharedValue(0);
  const [trajectories] = useState(() =>
    Array.from({ length: PARTICLE_COUNT }, createTrajectory),
  );
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    time.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(() => handleEnd(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [time]);

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
    >
      {trajectories.map((trajectory, index) => (
        <Particle
          key={index}
          color={COLORS[index % COLORS.length]}
          time={time}
          {...trajectory}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    left: '50%',
    top: '65%',
    width: 6,
    height: 20,
    borderRadius: 3,
  },
});
