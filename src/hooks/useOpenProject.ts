import { useNavigation } from '@react-navigation/native';
import type { ProjectSummary } from '@woolgather/domain/projects/records';

/** Returns a function that opens Project detail, which shows the summary while the rest loads. */
export function useOpenProject(): (summary: ProjectSummary) => void {
  const navigation = useNavigation();
  return summary =>
    navigation.navigate('ProjectDetail', { projectId: summary.id });
}
