import { useNavigation } from '@react-navigation/native';
import type { KalStep } from '@woolgather/domain/kals/records';
import type { ShownKal } from './kalPermissions';

export function useOpenStep({
  id: kalId,
  previewStepId,
}: ShownKal): (step: KalStep) => void {
  const navigation = useNavigation();
  return step =>
    navigation.navigate('KalStep', { kalId, stepId: step.id, previewStepId });
}
