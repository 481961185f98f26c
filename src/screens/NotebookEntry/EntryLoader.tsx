import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import type { ReactElement } from 'react';
import { NotFoundState } from '../../components/NotFoundState';
import {
  ErrorState,
  Header,
  ScrollScreen,
  SkeletonRows,
} from '../../components/ui';
import { useNotebookEntry } from '../../hooks/useNotebook';
import { t } from '../../i18n';
import { getErrorStatus } from '../../services/errors';

interface EntryLoaderProps {
  entryId: string;
  children: (entry: NotebookEntry) => ReactElement;
}

/** Draws a whole screen's loading, missing and error states until the entry is known. */
export function EntryLoader({
  entryId,
  children,
}: EntryLoaderProps): ReactElement {
  const { entry, error, refetch } = useNotebookEntry(entryId);
  if (entry) {
    return children(entry);
  }
  const failureState =
    getErrorStatus(error) === 404 ? (
      <NotFoundState
        icon={NotebookIcon}
        title={t('This isn’t in your notebook')}
        message={t('It may have been deleted on another phone.')}
      />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );
  return (
    <ScrollScreen header={<Header />}>
      {error ? failureState : <SkeletonRows />}
    </ScrollScreen>
  );
}
