import { useNavigation } from '@react-navigation/native';
import type { KalDetail, KalMembership } from '@woolgather/domain/kals/records';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import {
  showErrorToast,
  showToast,
  useActionMenu,
  type MenuAction,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useMuteThreadMutation } from '../../services/chatEndpoints';
import {
  useLeaveKalMutation,
  useUpdateKalMembershipMutation,
} from '../../services/kalEndpoints';
import { useKalPermissions } from './kalPermissions';
import { useShareKal } from './useShareKal';

export function useKalMenu(kal: KalDetail): () => void {
  const { id: kalId, host, membership } = kal;
  const isClosed = kal.status === 'closed';
  const navigation = useNavigation();
  const { closeScreen } = useCloseScreen();
  const openMenu = useActionMenu();
  const sendConfirmed = useConfirmedRequest();
  const { createSafetyActions } = useSafetyActions();
  const { isHost } = useKalPermissions(kal);
  const shareKal = useShareKal(kal);
  const [muteThread] = useMuteThreadMutation();
  const [updateMembership] = useUpdateKalMembershipMutation();
  const [leaveKal] = useLeaveKalMutation();

  function setMuted(muted: boolean): void {
    muteThread({ threadId: kalId, muted })
      .unwrap()
      .then(
        () => showToast(muted ? t('KAL muted') : t('KAL unmuted')),
        showErrorToast,
      );
  }

  function setArchived(archived: boolean): void {
    updateMembership({ kalId, archived })
      .unwrap()
      .then(
        () => showToast(archived ? t('KAL archived') : t('Back in My KALs')),
        showErrorToast,
      );
  }

  function confirmLeave(): void {
    const message = isClosed
      ? t(
          'Your milestones go with you, and a closed KAL can’t be joined again.',
        )
      : t(
          'Your milestones go with you. Join again while it’s open and they come back.',
        );
    sendConfirmed(
      {
        title: t('Leave {{name}}?', { name: kal.name }),
        message,
        confirmLabel: t('Leave'),
      },
      () => leaveKal({ kalId }),
    );
  }

  function createMemberActions({
    muted,
    showsSpoilers,
    archived,
  }: KalMembership): (MenuAction | false)[] {
    return [
      {
        label: t('About this KAL'),
        icon: InfoIcon,
        onPress: () => navigation.navigate('KalAbout', { kalId }),
      },
      {
        label: muted ? t('Unmute notifications') : t('Mute notifications'),
        icon: muted ? BellIcon : BellSlashIcon,
        onPress: () => setMuted(!muted),
      },
      kal.mystery &&
        !isHost && {
          label: showsSpoilers ? t('Hide spoilers') : t('Show all spoilers'),
          icon: showsSpoilers ? EyeSlashIcon : EyeIcon,
          onPress: () =>
            updateMembership({ kalId, showsSpoilers: !showsSpoilers })
              .unwrap()
              .catch(showErrorToast),
        },
      (isClosed || archived) && {
        label: archived ? t('Move back to My KALs') : t('Archive'),
        icon: ArchiveIcon,
        onPress: () => setArchived(!archived),
      },
      (!isHost || isClosed) && {
        label: t('Leave KAL'),
        icon: SignOutIcon,
        onPress: confirmLeave,
      },
    ];
  }

  return () =>
    openMenu({
      title: kal.name,
      actions: [
        { label: t('Share'), icon: ShareNetworkIcon, onPress: shareKal },
        ...(membership ? createMemberActions(membership) : []),
        ...(host && !isHost
          ? createSafetyActions({
              target: { type: 'kal', id: kalId },
              author: host,
              onBlocked: closeScreen,
            })
          : []),
      ],
    });
}
