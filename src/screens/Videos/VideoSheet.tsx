import type { Video } from '@woolgather/domain/videos/records';
import type { ReactElement } from 'react';
import { CommentsSheet } from '../../components/comments/CommentsSheet';
import { GiftSheet } from './GiftSheet';

export interface OpenSheet {
  name: 'comments' | 'gifts';
  video: Video;
}

/** Mount it outside `VideoPage`, so that it follows the member's theme and outlives a reload of the pager. */
export function VideoSheet({
  name,
  video,
  onClose,
}: OpenSheet & { onClose: () => void }): ReactElement {
  return name === 'comments' ? (
    <CommentsSheet
      target={{ type: 'video', id: video.id }}
      ownerId={video.ownerId}
      onClose={onClose}
    />
  ) : (
    <GiftSheet video={video} onClose={onClose} />
  );
}
