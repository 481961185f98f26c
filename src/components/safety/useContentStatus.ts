import type { ContentStatus } from '@woolgather/domain/moderation/content-status';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryContentStatus } from '../../services/safetyEndpoints';

/** A record says only that it is hidden. This says why. Pass undefined for one that is not. */
export function useContentStatus(
  target: TargetReference | undefined,
): ContentStatus | undefined {
  return useQuery(target && queryContentStatus(target)).data;
}

/** "Hidden" is true of both states, and so is the label until the status is known. */
export function getHiddenLabel(
  status: Pick<ContentStatus, 'state'> | undefined,
): string {
  switch (status?.state) {
    case 'under_review':
      return t('Under review');
    case 'removed':
      return t('Removed');
    default:
      return t('Hidden');
  }
}
