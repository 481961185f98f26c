import type { KalMember } from '@woolgather/domain/kals/records';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { ProgressRow } from './ProgressRow';

interface MemberProgressRowProps extends Pick<KalMember, 'user' | 'progress'> {
  isHost?: boolean;
}

export function MemberProgressRow({
  user,
  progress,
  isHost = false,
}: MemberProgressRowProps): ReactElement {
  const isViewer = useViewer().id === user.id;
  return (
    <ProgressRow
      leading={<Avatar user={user} size={28} />}
      title={isViewer ? t('You') : user.username}
      subtitle={isHost ? t('Host') : undefined}
      percent={progress}
      label={
        isViewer
          ? t('Your progress')
          : t('Progress of {{username}}', { username: user.username })
      }
    />
  );
}
