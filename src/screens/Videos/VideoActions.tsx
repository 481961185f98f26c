import type { Video } from '@woolgather/domain/videos/records';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, showToast, Text } from '../../components/ui';
import { useLike } from '../../hooks/useLike';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { useViewer } from '../../hooks/useViewer';
import { formatNumber, t, tPlural } from '../../i18n';
import { useVideoMenu } from './useVideoMenu';
import type { OpenSheet } from './VideoSheet';

const MAX_COUNT_FONT_SCALE = 1.4;

export interface VideoActionsProps {
  video: Video;
  onOpenSheet: (sheet: OpenSheet) => void;
  /** Called after the viewer deletes the video or blocks its maker. */
  onRemoved?: () => void;
}

function CountButton({
  count,
  ...props
}: ComponentProps<typeof IconButton> & { count: number }): ReactElement {
  return (
    <View className="items-center rounded-full bg-black/60 pb-3">
      <IconButton tone="white" size={26} hitSlop={{ bottom: 20 }} {...props} />
      <View aria-hidden pointerEvents="none" className="-mt-2 px-1">
        <Text
          variant="micro"
          weight="semibold"
          tone="white"
          maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
        >
          {formatNumber(count)}
        </Text>
      </View>
    </View>
  );
}

export function VideoActions({
  video,
  onOpenSheet,
  onRemoved,
}: VideoActionsProps): ReactElement {
  const isOwner = useViewer().id === video.ownerId;
  const { liked, likeCount, toggleLike } = useLike('video', video);
  const runVerified = useVerifiedAction();
  const openMenu = useVideoMenu(video, onRemoved);
  const { commentCount, giftTokenTotal } = video;
  const receivedText = tPlural(
    giftTokenTotal,
    'Your video has received {{count}} token in gifts',
    'Your video has received {{count}} tokens in gifts',
  );
  const giftAction = isOwner
    ? { label: receivedText, onPress: () => showToast(receivedText) }
    : {
        label: tPlural(
          giftTokenTotal,
          'Send a gift, {{count}} token so far',
          'Send a gift, {{count}} tokens so far',
        ),
        onPress: () => runVerified(() => onOpenSheet({ name: 'gifts', video })),
      };

  return (
    <View className="items-center gap-2">
      <CountButton
        role="checkbox"
        aria-checked={liked}
        icon={HeartIcon}
        tone={liked ? 'accent' : 'white'}
        weight={liked ? 'fill' : 'regular'}
        label={tPlural(
          likeCount,
          'Like, {{count}} like',
          'Like, {{count}} likes',
        )}
        count={likeCount}
        onPress={toggleLike}
      />
      <CountButton
        icon={ChatCircleIcon}
        label={tPlural(commentCount, '{{count}} comment', '{{count}} comments')}
        count={commentCount}
        onPress={() => onOpenSheet({ name: 'comments', video })}
      />
      <CountButton icon={GiftIcon} count={giftTokenTotal} {...giftAction} />
      <IconButton
        icon={DotsThreeIcon}
        label={t('Video options')}
        variant="overlay"
        weight="bold"
        onPress={openMenu}
      />
    </View>
  );
}
