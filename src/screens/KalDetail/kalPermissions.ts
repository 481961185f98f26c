import type { KalDetail, KalMembership } from '@woolgather/domain/kals/records';
import { getReadOnlyReason } from '@woolgather/domain/kals/status';
import { useViewer } from '../../hooks/useViewer';

export type JoinedKal = KalDetail & { membership: KalMembership };

export function isJoined(kal: KalDetail): kal is JoinedKal {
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
}

export function useKalPermissions(kal: KalDetail): KalPermissions {
  const viewer = useViewer();
  const isHost = kal.hostId === viewer.id;
  const canWrite = isJoined(kal) && getReadOnlyReason(kal, viewer) === null;
  return {
    isHost,
    canWrite,
    canEdit: isHost && canWrite,
    canTransfer: isHost && kal.status !== 'closed' && !kal.hidden,
  };
}
