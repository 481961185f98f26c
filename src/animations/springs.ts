import type { WithSpringConfig } from 'react-native-reanimated';

// Reanimated skips a spring under Reduce Motion, so its callers need no check of their own.
export const SPRING: WithSpringConfig = { duration: 220, dampingRatio: 1 };
