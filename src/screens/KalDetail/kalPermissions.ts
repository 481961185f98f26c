import type { KalDetail, KalMembership } from '@woolgather/domain/kals/records';
import { getVisiblePercent } from '@woolgather/domain/kals/spoilers';
import { getReadOnlyReason } from '@woolgather/domain/kals/status';
import { useViewer } from '../../hooks/useViewer';

/** A preview is the host's KAL, reduced to what a member would get. */
export type ShownKal = KalDetail & { previewStepId?: string };

export type JoinedKal = ShownKal & { membership: KalMembership };

export function isJoined(kal: ShownKal): kal is JoinedKal {
  return kal.membership !== null;
}

interface KalPermissions {
  isHost: boolean;
  /** The viewer has joined, and the KAL is not read-only for them. */
  canWrite: boolean;
  /** The viewer is the host and can write. */
  canEdit: boolean;
  /** True also for a host whose Premium has lapsed. */
  canTransfer: boolean;
  /** The highest percent of the design that is no spoiler for the viewer. */
  visiblePercent: number;
}

export function useKalPermissions(kal: ShownKal): KalPermissions {
  const viewer = useViewer();
  const userId = kal.previewStepId ? '' : viewer.id;
  const { membership } = kal;
  const isHost = kal.hostId === userId;
  const canWrite =
    isJoined(kal) &&
    !kal.previewStepId &&
    getReadOnlyReason(kal, viewer) === null;
  return {
    isHost,
    canWrite,
    canEdit: isHost && canWrite,
    canTransfer: isHost && kal.status !== 'closed' && !kal.hidden,
    visiblePercent: getVisiblePercent(
      kal,
      membership && { ...membership, userId },
    ),
  };
}
