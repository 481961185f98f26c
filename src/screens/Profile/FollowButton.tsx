import type { FollowListItem } from '@woolgather/domain/follows/records';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';

interface FollowButtonProps {
  user: FollowListItem;
  className?: string;
}

export function FollowButton({
  user: { id, username, followed },
  className,
}: FollowButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const runVerified = useVerifiedAction();

  function toggleFollow(): void {
    dispatch(queueWrite('follow', { userId: id, followed: !followed }));
  }

  return (
    <Button
      label={followed ? t('Following') : t('Follow')}
      aria-label={
        followed
          ? t('Following {{username}}', { username })
          : t('Follow {{username}}', { username })
      }
      icon={followed ? CheckIcon : undefined}
      variant={followed ? 'secondary' : 'primary'}
      size="small"
      className={className}
      onPress={() => runVerified(toggleFollow)}
    />
  );
}
