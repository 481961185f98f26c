import { useNavigation } from '@react-navigation/native';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Divider, IconTile } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t, tPlural } from '../../i18n';
import { queryKalMembers } from '../../services/kalEndpoints';
import type { JoinedKal } from './kalPermissions';
import { MemberProgressRow } from './MemberProgressRow';
import { ProgressRow } from './ProgressRow';
import { useShareKal } from './useShareKal';

const LEADER_COUNT = 3;

interface GroupProgressCardProps {
  kal: JoinedKal;
  showsViewer: boolean;
}

export function GroupProgressCard({
  kal,
  showsViewer,
}: GroupProgressCardProps): ReactElement {
  const navigation = useNavigation();
  const viewer = useViewer();
  const shareKal = useShareKal(kal);
  const { data } = useQuery(
    queryKalMembers(kal.id, { limit: LEADER_COUNT + 1 }),
  );
  const leaders = data?.items
    .filter(member => member.userId !== viewer.id)
    .slice(0, LEADER_COUNT);
  const action =
    kal.memberCount === 1 && kal.status !== 'closed'
      ? { label: t('Invite makers'), onPress: shareKal }
      : {
          label: tPlural(
            kal.memberCount,
            'See {{count}} maker',
            'See all {{count}} makers',
          ),
          onPress: () => navigation.navigate('KalMembers', { kalId: kal.id }),
        };

  return (
    <Card>
      <View className="px-3 py-2.5">
        <ProgressRow
          leading={<IconTile icon={UsersThreeIcon} size={28} />}
          title={t('Together')}
          percent={kal.groupProgress}
          label={t('The group’s progress')}
        />
      </View>
      <Divider />
      <View className="gap-2 px-3 pt-3">
        {showsViewer && (
          <MemberProgressRow user={viewer} progress={kal.membership.progress} />
        )}
        {leaders?.map(({ user, progress }) => (
          <MemberProgressRow key={user.id} user={user} progress={progress} />
        ))}
      </View>
      <Button variant="link" size="small" className="self-start" {...action} />
    </Card>
  );
}
