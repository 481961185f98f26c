import { StackActions, useNavigation } from '@react-navigation/native';
import type { ProjectSummary } from '@woolgather/domain/projects/records';

/** Returns a function that opens Project detail, which shows the summary while the rest loads. */
export function useOpenProject(): (summary: ProjectSummary) => void {
  const navigation = useNavigation();
  // `navigate` would replace the project that leads to this one. The focus check ignores a second tap.
  return summary =>
    navigation.isFocused() &&
    navigation.dispatch(
      StackActions.push('ProjectDetail', { projectId: summary.id }),
    );
}
