import { useNavigation } from '@react-navigation/native';
import type { KalStep } from '@woolgather/domain/kals/records';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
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
  const dispatch = useAppDispatch();
  const { id: documentId, patternFileId: fileId, title, correctedAt } = step;
  return fileId ? (
    <PatternFileRow
      flush={flush}
      fileId={fileId}
      title={label}
      subtitle={
        correctedAt
          ? t('Corrected on {{date}}', { date: formatDate(correctedAt) })
          : undefined
      }
      onPress={() => {
        dispatch(queueWrite('stepOpened', { kalId, stepId: documentId }));
        navigation.navigate('PatternReader', {
          fileId,
          documentId,
          kalId,
          title,
        });
      }}
    />
  ) : null;
}
