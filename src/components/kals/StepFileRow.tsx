import { useNavigation } from '@react-navigation/native';
import type { KalStep } from '@woolgather/domain/kals/records';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { PatternFileRow } from '../patterns/PatternFileRow';

/** The reader keeps the member's place under the step's id, so it survives a corrected file. */
export function StepFileRow({
  kalId,
  step,
  label = t('Open the pattern'),
  flush,
}: {
  kalId: string;
  step: KalStep;
  label?: string;
  flush?: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const { id: documentId, patternFileId: fileId, title } = step;
  return fileId ? (
    <PatternFileRow
      flush={flush}
      fileId={fileId}
      title={label}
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
