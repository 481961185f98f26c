import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { NotFoundState } from '../../components/NotFoundState';
import {
  ErrorState,
  Header,
  ScrollScreen,
  SkeletonRows,
} from '../../components/ui';
import type { StashState } from '../../hooks/useStash';
import { t } from '../../i18n';

/** Replaces a screen about one yarn while the stash is loading, has failed to load, or lacks that yarn. */
export function StashPlaceholder({
  stash,
}: {
  stash: StashState;
}): ReactElement {
  const pendingState = stash.error ? (
    <ErrorState error={stash.error} onRetry={stash.refetch} />
  ) : (
    <SkeletonRows count={4} />
  );

  return (
    <ScrollScreen header={<Header />}>
      {stash.yarns ? (
        <NotFoundState
          icon={YarnIcon}
          title={t('This yarn isn’t in your stash')}
        />
      ) : (
        pendingState
      )}
    </ScrollScreen>
  );
}
