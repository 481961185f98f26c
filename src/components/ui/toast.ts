import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** A longer pause between two changes starts a new series of undos. */
const MAX_UNDO_GAP_MS = 30_000;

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

interface Undo {
  message: string;
  onUndo: () => void;
  offeredAtMs: number;
}

/** The changes of the current series, oldest first. */
let undos: Undo[] = [];

export function clearUndos(): void {
  undos = [];
}

function undoLastChange(): void {
  undos.pop()?.onUndo();
  offerLastUndo();
}

function offerLastUndo(): void {
  const undo = undos.at(-1);
  if (undo) {
    undo.offeredAtMs = Date.now();
    showToast(undo.message, {
      action: { label: t('Undo'), onPress: undoLastChange },
    });
  }
}

/** Undoing the last of several quick changes offers the one before it. */
export function showUndoToast(message: string, onUndo: () => void): void {
  const offeredAtMs = Date.now();
  if (offeredAtMs - (undos.at(-1)?.offeredAtMs ?? 0) > MAX_UNDO_GAP_MS) {
    clearUndos();
  }
  undos.push({ message, onUndo, offeredAtMs });
  offerLastUndo();
}
