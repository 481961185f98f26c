import type { UserSummary } from '@woolgather/domain/users/records';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactElement } from 'react';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import { IconButton, useActionMenu } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useShareProfile } from './useShareProfile';

export function ProfileMenuButton({
  user,
}: {
  user: UserSummary;
}): ReactElement {
  const { closeScreen } = useCloseScreen();
  const openMenu = useActionMenu();
  const shareProfile = useShareProfile();
  const { createSafetyActions } = useSafetyActions();

  function handlePress(): void {
    openMenu({
      title: user.username,
      actions: [
        {
          label: t('Share profile'),
          icon: ShareNetworkIcon,
          onPress: () => shareProfile(user.username),
        },
        ...createSafetyActions({
          target: { type: 'user', id: user.id },
          author: user,
          onBlocked: closeScreen,
        }),
      ],
    });
  }

  return (
    <IconButton
      icon={DotsThreeIcon}
      weight="bold"
      label={t('Share, report or block')}
      onPress={handlePress}
    />
  );
}
