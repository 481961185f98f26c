import { useNavigation } from '@react-navigation/native';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  Button,
  ErrorState,
  Header,
  ScrollScreen,
  SkeletonRows,
  useDiscardGuard,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { endImport, selectImportSession } from '../../store/stashImport';
import { ChooseFileStep } from './ChooseFileStep';
import { ColumnsStep } from './ColumnsStep';
import { ReviewStep } from './ReviewStep';
import { usePreview, type StepProps } from './usePreview';

function needsMatching({ sheets, rows }: ImportPreview): boolean {
  const incompleteRows = rows.filter(row => row.status === 'incomplete');
  return (
    sheets.some(sheet => sheet.isIncluded && !sheet.isRecognized) ||
    incompleteRows.length > rows.length / 2
  );
}

function ResumeStep({ onLoad }: { onLoad: () => Promise<void> }): ReactElement {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>();
  const loadPreview = useEffectEvent(() => onLoad().catch(setError));
  useEffect(() => {
    if (!error) {
      loadPreview();
    }
  }, [error]);

  return (
    <ScrollScreen
      header={<Header title={t('Import a stash')} />}
      footer={
        error ? (
          <Button
            label={t('Start over')}
            variant="secondary"
            onPress={() => dispatch(endImport())}
          />
        ) : null
      }
    >
      {error ? (
        <ErrorState error={error} onRetry={() => setError(undefined)} />
      ) : (
        <SkeletonRows />
      )}
    </ScrollScreen>
  );
}

function FileSteps({
  isLoading,
  ...props
}: StepProps & { isLoading: boolean }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { closeScreen } = useCloseScreen();
  const { layout, editsByRowKey, openRowKey } = props.session;
  const [startsWithMatching] = useState(
    () => !openRowKey && needsMatching(props.preview),
  );
  const [isMatching, setIsMatching] = useState(startsWithMatching);
  const hasEdits = Object.keys({ ...layout, ...editsByRowKey }).length > 0;
  const allowLeaving = useDiscardGuard(hasEdits, () => dispatch(endImport()));

  useEffect(
    () =>
      hasEdits
        ? undefined
        : navigation.addListener('beforeRemove', () => dispatch(endImport())),
    [hasEdits, navigation, dispatch],
  );

  function handleImported(): void {
    allowLeaving();
    closeScreen();
    dispatch(endImport());
  }

  return isMatching ? (
    <ColumnsStep
      {...props}
      isLoading={isLoading}
      onBack={startsWithMatching ? undefined : () => setIsMatching(false)}
      onDone={() => setIsMatching(false)}
    />
  ) : (
    <ReviewStep
      {...props}
      onOpenColumns={() => setIsMatching(true)}
      onImported={handleImported}
    />
  );
}

export function StashImportScreen(): ReactElement {
  const session = useAppSelector(selectImportSession);
  const { preview, isLoading, openFile, loadPreview } = usePreview();

  if (!session) {
    return <ChooseFileStep onChoose={openFile} />;
  }
  return preview ? (
    <FileSteps
      session={session}
      preview={preview}
      isLoading={isLoading}
      onLayoutChange={layout => loadPreview(session, layout)}
    />
  ) : (
    <ResumeStep onLoad={() => loadPreview(session, session.layout)} />
  );
}
