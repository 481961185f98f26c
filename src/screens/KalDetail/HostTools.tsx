import { useNavigation } from '@react-navigation/native';
import type { KalDetail } from '@woolgather/domain/kals/records';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useState, type ReactElement } from 'react';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { DaySheet } from '../../components/kals/DaySheet';
import {
  IconButton,
  useActionMenu,
  type MenuAction,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import {
  useCloseKalMutation,
  useDeleteKalMutation,
} from '../../services/kalEndpoints';
import { AnnouncementSheet } from './AnnouncementSheet';
import { useKalPermissions } from './kalPermissions';
import { usePreviewMenu } from './memberPreview';
import { useExtendKal } from './useExtendKal';

/** The actions that end the viewer's hosting. They remain after Premium lapses. */
function useEndingActions(kal: KalDetail): (MenuAction | false)[] {
  const { id: kalId, name } = kal;
  const navigation = useNavigation();
  const { closeScreen } = useCloseScreen();
  const sendConfirmed = useConfirmedRequest();
  const { canTransfer } = useKalPermissions(kal);
  const [closeKal] = useCloseKalMutation();
  const [deleteKal] = useDeleteKalMutation();
  const isAlone = kal.memberCount === 1;

  function confirmClose(): void {
    sendConfirmed(
      {
        title: t('Close {{name}}?', { name }),
        message: t(
          'It becomes a read-only keepsake for everyone, and can’t be reopened.',
        ),
        confirmLabel: t('Close for everyone'),
      },
      () => closeKal({ kalId }),
    );
  }

  async function confirmDelete(): Promise<void> {
    const question = {
      title: t('Delete {{name}}?', { name }),
      message: t('Its steps, milestones and chat are deleted for good.'),
      confirmLabel: t('Delete'),
    };
    if (await sendConfirmed(question, () => deleteKal({ kalId }))) {
      closeScreen();
    }
  }

  return [
    canTransfer &&
      !isAlone && {
        label: t('Hand over to another maker'),
        icon: UserSwitchIcon,
        onPress: () =>
          navigation.navigate('KalMembers', { kalId, isChoosingHost: true }),
      },
    kal.status !== 'closed' && {
      label: t('Close KAL'),
      icon: ArchiveIcon,
      destructive: true,
      onPress: confirmClose,
    },
    isAlone && {
      label: t('Delete KAL'),
      icon: TrashIcon,
      destructive: true,
      onPress: confirmDelete,
    },
  ];
}

/** The host's menu button, with the sheets that it opens. */
export function HostTools({ kal }: { kal: KalDetail }): ReactElement | null {
  const kalId = kal.id;
  const navigation = useNavigation();
  const openMenu = useActionMenu();
  const { canEdit } = useKalPermissions(kal);
  const endingActions = useEndingActions(kal);
  const { extendKal } = useExtendKal(kalId);
  const openPreviewMenu = usePreviewMenu(kal);
  const [openSheet, setOpenSheet] = useState<'announcement' | 'endDate' | null>(
    null,
  );

  const editActions: (MenuAction | false)[] = [
    {
      label: kal.announcement
        ? t('Edit announcement')
        : t('Pin an announcement'),
      icon: PushPinIcon,
      onPress: () => setOpenSheet('announcement'),
    },
    {
      label: t('Yarn list'),
      icon: YarnIcon,
      onPress: () => navigation.navigate('EditKalSupplies', { kalId }),
    },
    kal.steps.length > 0 && {
      label: t('View as a member'),
      icon: EyeIcon,
      onPress: openPreviewMenu,
    },
    {
      label: t('Manage makers'),
      icon: UsersThreeIcon,
      onPress: () => navigation.navigate('KalMembers', { kalId }),
    },
    {
      label: t('Edit KAL'),
      icon: PencilSimpleIcon,
      onPress: () => navigation.navigate('EditKal', { kalId }),
    },
    {
      label: t('Extend the end date'),
      icon: CalendarPlusIcon,
      onPress: () => setOpenSheet('endDate'),
    },
  ];
  const actions = [...(canEdit ? editActions : []), ...endingActions];

  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={GearSixIcon}
        label={t('Host tools')}
        onPress={() => openMenu({ title: t('Host tools'), actions })}
      />
      {openSheet === 'announcement' && (
        <AnnouncementSheet kal={kal} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'endDate' && (
        <DaySheet
          title={t('New end date')}
          day={kal.endDate}
          minDay={kal.endDate}
          onSelect={endDate => {
            setOpenSheet(null);
            extendKal(endDate);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
