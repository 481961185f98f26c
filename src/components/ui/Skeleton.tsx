import { memo, useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../../i18n';
import { ListGroup } from './Card';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

/** A placeholder block, sized by `className`. */
export function Skeleton({
  className = '',
  ...props
}: ViewProps): ReactElement {
  return <View className={`rounded-sm bg-well ${className}`} {...props} />;
}

/** Pulses the skeletons inside it and announces them as one loading indicator. */
export function SkeletonGroup(props: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('Loading')}
      style={pulseStyle}
    >
      <View {...props} />
    </Animated.View>
  );
}

export const SkeletonRows = memo(function SkeletonRowsContent({
  count = 6,
}: {
  count?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-2/5" />
              <Skeleton className="h-3 w-3/5" />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
});
