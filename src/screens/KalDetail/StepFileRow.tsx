import { useNavigation } from '@react-navigation/native';
import type { KalStep } from '@woolgather/domain/kals/records';
import type { ReactElement } from 'react';
import { PatternFileRow } from '../../components/patterns/PatternFileRow';
import { t } from '../../i18n';

/** The reader keeps the member's place under the step's id, so it survives a corrected file. */
export function StepFileRow({
  kalId,
  step,
  flush,
}: {
  kalId: string;
  step: KalStep;
  flush?: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const { id: documentId, patternFileId: fileId, title } = step;
  return fileId ? (
    <PatternFileRow
      flush={flush}
      fileId={fileId}
      title={t('Open the pattern')}
      onPress={() =>
        navigation.navigate('PatternReader', {
          fileId,
          documentId,
          kalId,
          title,
        })
      }
    />
  ) : null;
}
