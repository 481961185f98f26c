import { useNavigation } from '@react-navigation/native';
import { getStanding } from '@woolgather/domain/kals/standing';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KalCover } from '../../components/kals/KalCover';
import {
  formatCountdown,
  formatMemberCount,
} from '../../components/kals/kalText';
import { Header, IconButton, Text, Touchable } from '../../components/ui';
import { joinFacts, t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { HostTools } from './HostTools';
import {
  isJoined,
  useKalPermissions,
  type JoinedKal,
  type ShownKal,
} from './kalPermissions';
import { useKalMenu } from './useKalMenu';
import { useShareKal } from './useShareKal';

/** Where the viewer stands, for the header. */
function formatPosition(kal: JoinedKal, isHost: boolean): string | undefined {
  const { progress, completedAt } = kal.membership;
  if (kal.status !== 'active') {
    return (
      formatCountdown(kal) ??
      t('Closed {{date}}', { date: formatDate(kal.endDate) })
    );
  }
  if (isHost || completedAt) {
    return isHost ? t('You’re hosting') : t('You finished');
  }
  const standing = kal.mystery ? getStanding(kal, progress) : null;
  if (!standing) {
    return formatCountdown(kal);
  }
  return standing.pace === 'waiting'
    ? t('You’re caught up')
    : t('You’re on clue {{number}}', {
        number: kal.steps.indexOf(standing.nextStep) + 1,
      });
}

function KalTitle({ kal }: { kal: JoinedKal }): ReactElement {
  const navigation = useNavigation();
  const { isHost } = useKalPermissions(kal);
  return (
    <Touchable
      accessibilityHint={t('About this KAL')}
      pressedScale={0.99}
      className="min-h-touch flex-row items-center gap-2.5"
      onPress={() =>
        navigation.navigate('KalAbout', {
          kalId: kal.id,
          previewStepId: kal.previewStepId,
        })
      }
    >
      <KalCover kal={kal} size={36} />
      <View className="flex-1">
        <Text
          variant="lead"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {kal.name}
        </Text>
        <Text
          variant="micro"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {joinFacts([
            formatPosition(kal, isHost),
            formatMemberCount(kal.memberCount),
          ])}
        </Text>
      </View>
    </Touchable>
  );
}

export function KalTopBar({ kal }: { kal: ShownKal }): ReactElement {
  const navigation = useNavigation<ScreenProps<'KalDetail'>['navigation']>();
  const { isHost } = useKalPermissions(kal);
  const shareKal = useShareKal(kal);
  const openMenu = useKalMenu(kal);
  const title = isJoined(kal) && <KalTitle kal={kal} />;
  const endPreview = (): void =>
    navigation.setParams({ previewStepId: undefined });

  if (kal.previewStepId) {
    return (
      <Header variant="close" onBack={endPreview}>
        {title}
      </Header>
    );
  }
  return (
    <Header
      actions={
        <>
          {kal.membership ? (
            isHost && <HostTools kal={kal} />
          ) : (
            <IconButton
              icon={ShareNetworkIcon}
              label={t('Share')}
              onPress={shareKal}
            />
          )}
          <IconButton
            icon={DotsThreeIcon}
            weight="bold"
            label={t('More options')}
            onPress={openMenu}
          />
        </>
      }
    >
      {title}
    </Header>
  );
}
