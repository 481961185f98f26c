import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';
import { clearUndos, type ToastOptions } from './toast';
import { Touchable } from './Touchable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;
const SLIDE_DURATION_MS = 180;

const TONE_ICONS = {
  neutral: null,
  success: CheckCircleIcon,
  error: WarningCircleIcon,
};

function ToastAction({
  action,
  onHide,
}: {
  action: NonNullable<ToastOptions['action']>;
  onHide: () => void;
}): ReactElement {
  const isGuarded = useDoubleTapGuard(action);
  return (
    <Touchable
      disabled={isGuarded}
      className="-mr-2 min-h-touch justify-center px-2"
      onPress={() => {
        onHide();
        action.onPress();
      }}
    >
      <Text variant="label" weight="bold" tone="page" className="underline">
        {action.label}
      </Text>
    </Touchable>
  );
}

function renderToast({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  const { tone = 'neutral', action } = props;
  const icon = TONE_ICONS[tone];

  return (
    <View className="w-full max-w-column px-4">
      <View
        role="status"
        className="min-h-12 flex-row items-center gap-2 rounded-lg bg-ink px-4"
      >
        {icon && <Icon icon={icon} tone="page" weight="fill" />}
        <Text
          variant="label"
          weight="medium"
          tone="page"
          className="flex-1 py-3"
        >
          {text1}
        </Text>
        {action && <ToastAction action={action} onHide={hide} />}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The host unmounts when the account changes.
  useEffect(() => clearUndos, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      animationConfig={{
        type: 'timing',
        duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      }}
      bottomOffset={bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
    />
  );
}
