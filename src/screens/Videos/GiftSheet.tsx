import type { GiftItem } from '@woolgather/domain/gifts/records';
import type { Video } from '@woolgather/domain/videos/records';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatTokenCount } from '../../components/premium/productNames';
import { TokenPackSheet } from '../../components/premium/TokenPackSheet';
import {
  Banner,
  Button,
  Icon,
  OfflineBanner,
  Sheet,
  Text,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuery } from '../../hooks/useQuery';
import { useWrites } from '../../hooks/useWrites';
import { t } from '../../i18n';
import { queryWallet } from '../../services/billingEndpoints';
import { getGiftQueueId } from '../../services/videoEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { sendWrite } from '../../store/outbox/outboxThunks';
import { GiftCatalog } from './GiftCatalog';

interface GiftSheetProps {
  video: Video;
  onClose: () => void;
}

export function GiftSheet({ video, onClose }: GiftSheetProps): ReactElement {
  const { haptics } = useDevice();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { data: wallet } = useQuery(queryWallet());
  const isSending = useWrites('gift', getGiftQueueId(video.id)).length > 0;
  const [selectedItem, setSelectedItem] = useState<GiftItem>();
  const [isAwaitingAnswer, setIsAwaitingAnswer] = useState(false);
  const [arePacksOpen, setArePacksOpen] = useState(false);
  const { username } = video.owner;

  async function handleSend({ id, name, tokenCost }: GiftItem): Promise<void> {
    if (wallet && wallet.balance < tokenCost) {
      return setArePacksOpen(true);
    }
    setIsAwaitingAnswer(true);
    const { status, failure } = await dispatch(
      sendWrite('gift', {
        videoId: video.id,
        giftItemId: id,
        giftName: name,
        username,
      }),
    );
    setIsAwaitingAnswer(false);
    if (status === 'confirmed') {
      haptics.trigger('success');
      onClose();
    } else if (status === 'waiting') {
      setSelectedItem(undefined);
    } else {
      setArePacksOpen(failure?.code === 'insufficient_tokens');
    }
  }

  return (
    <>
      <Sheet
        visible
        title={t('Send {{username}} a gift', { username })}
        onClose={onClose}
        footer={
          <>
            {isSending && !isAwaitingAnswer ? (
              <Banner
                icon={HourglassIcon}
                title={t('Your gift is on its way')}
                message={t(
                  'We’ll confirm it as soon as Woolgather can be reached. You pay for it only once.',
                )}
              />
            ) : (
              <OfflineBanner />
            )}
            <Button
              label={
                selectedItem
                  ? t('Send for {{cost}}', {
                      cost: formatTokenCount(selectedItem.tokenCost),
                    })
                  : t('Choose a gift')
              }
              disabled={
                !selectedItem || !isOnline || (isSending && !isAwaitingAnswer)
              }
              loading={isAwaitingAnswer}
              onPress={() => selectedItem && handleSend(selectedItem)}
            />
          </>
        }
      >
        <View className="flex-row items-center gap-2">
          <Icon icon={CoinsIcon} tone="accent" />
          <Text weight="medium" className="flex-1">
            {wallet
              ? t('You have {{balance}}', {
                  balance: formatTokenCount(wallet.balance),
                })
              : t('Your tokens')}
          </Text>
          <Button
            label={t('Get tokens')}
            variant="secondary"
            size="small"
            onPress={() => setArePacksOpen(true)}
          />
        </View>
        <GiftCatalog selectedId={selectedItem?.id} onSelect={setSelectedItem} />
      </Sheet>
      <TokenPackSheet
        visible={arePacksOpen}
        neededTokens={selectedItem?.tokenCost}
        onClose={() => setArePacksOpen(false)}
      />
    </>
  );
}
