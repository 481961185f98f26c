import type { WithSpringConfig } from 'react-native-reanimated';

// Reanimated skips a spring under Reduce Motion, so its callers need no check of their own.
export const SPRINGS = {
  sheet: { duration: 220, dampingRatio: 1 },
  pop: { duration: 380, dampingRatio: 0.45 },
} satisfies Record<string, WithSpringConfig>;
