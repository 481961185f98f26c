import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a form or prompt that closes with an X. `presentation: 'modal'` would cover sheets and toasts on iOS. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
