import type { ContentStatus } from '@woolgather/domain/moderation/content-status';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import type { ComponentProps, ReactElement } from 'react';
import { t } from '../../i18n';
import { NotFoundState } from '../NotFoundState';
import { useContentStatus } from './useContentStatus';

/** A block must read the same as a deletion. */
function describeStatus(status: ContentStatus | undefined): string {
  switch (status?.state) {
    case 'under_review':
      return t('It’s hidden while a moderator looks at it.');
    case 'removed':
      return t('A moderator removed it.');
    default:
      return t('It may have been deleted or hidden.');
  }
}

/** `NotFoundState` for a record that moderation may have hidden from the viewer. */
export function UnavailableContent({
  targetType,
  targetId,
  ...props
}: TargetReference &
  Omit<ComponentProps<typeof NotFoundState>, 'message'>): ReactElement {
  const status = useContentStatus({ targetType, targetId });
  return <NotFoundState message={describeStatus(status)} {...props} />;
}
