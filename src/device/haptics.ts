export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
