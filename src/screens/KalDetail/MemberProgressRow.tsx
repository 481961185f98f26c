import type { KalMember } from '@woolgather/domain/kals/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PercentBar } from '../../components/kals/PercentBar';
import { Avatar, Text } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';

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
    <View className="flex-row items-center gap-2">
      <Avatar user={user} size={28} />
      <View className="w-[32%]">
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {isViewer ? t('You') : user.username}
        </Text>
        {isHost && (
          <Text variant="micro" tone="soft">
            {t('Host')}
          </Text>
        )}
      </View>
      <PercentBar
        percent={progress}
        label={
          isViewer
            ? t('Your progress')
            : t('Progress of {{username}}', { username: user.username })
        }
      />
    </View>
  );
}
