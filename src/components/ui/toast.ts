import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export interface ToastOptions {
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsAttention =
    options.action !== undefined || options.tone === 'error';
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the message of a failed request. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { action: { label: t('Undo'), onPress: onUndo } });
}
