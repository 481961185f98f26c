import { useNavigation } from '@react-navigation/native';
import type { KalDetail } from '@woolgather/domain/kals/records';
import type { UserSummary } from '@woolgather/domain/users/records';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { showToast, useActionMenu } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import {
  useRemoveKalMemberMutation,
  useTransferKalMutation,
} from '../../services/kalEndpoints';
import { useKalPermissions } from './kalPermissions';

interface MemberActions {
  /** Opens the member's profile or, for the host, a menu of what can be done with them. */
  openMember: (user: UserSummary) => void;
  confirmTransfer: (user: UserSummary) => void;
}

export function useMemberActions(kal: KalDetail): MemberActions {
  const navigation = useNavigation();
  const { closeScreen } = useCloseScreen();
  const openMenu = useActionMenu();
  const sendConfirmed = useConfirmedRequest();
  const { canEdit, canTransfer } = useKalPermissions(kal);
  const [transferKal] = useTransferKalMutation();
  const [removeMember] = useRemoveKalMemberMutation();

  async function confirmTransfer({
    id: userId,
    username,
  }: UserSummary): Promise<void> {
    const question = {
      title: t('Make {{username}} the host?', { username }),
      message: t('You stay in the KAL as a maker. Only they can hand it back.'),
      confirmLabel: t('Hand over'),
      destructive: false,
    };
    if (
      await sendConfirmed(question, () =>
        transferKal({ kalId: kal.id, userId }),
      )
    ) {
      showToast(t('{{username}} is now the host', { username }));
      closeScreen();
    }
  }

  function confirmRemoval({ id: userId, username }: UserSummary): void {
    sendConfirmed(
      {
        title: t('Remove {{username}}?', { username }),
        message: t(
          'They leave the KAL at once, with their milestones, and can’t join it again.',
        ),
        confirmLabel: t('Remove'),
      },
      () => removeMember({ kalId: kal.id, userId }),
    );
  }

  function openMember(user: UserSummary): void {
    const openProfile = () =>
      navigation.navigate('Profile', { username: user.username });
    if (!canTransfer || user.id === kal.hostId) {
      return openProfile();
    }
    openMenu({
      title: user.username,
      actions: [
        { label: t('View profile'), icon: UserIcon, onPress: openProfile },
        {
          label: t('Make host'),
          icon: UserSwitchIcon,
          onPress: () => confirmTransfer(user),
        },
        canEdit && {
          label: t('Remove from KAL'),
          icon: UserMinusIcon,
          destructive: true,
          onPress: () => confirmRemoval(user),
        },
      ],
    });
  }

  return { openMember, confirmTransfer };
}
