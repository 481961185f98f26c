import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const nativeHaptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
