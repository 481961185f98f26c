import type { GiftItem } from '@woolgather/domain/gifts/records';
import type { Video } from '@woolgather/domain/videos/records';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { formatTokenCount } from '../../components/premium/productNames';
import { TokenPackSheet } from '../../components/premium/TokenPackSheet';
import {
  Button,
  ErrorText,
  Icon,
  Sheet,
  showToast,
  Text,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useGetWalletQuery } from '../../services/billingEndpoints';
import { getErrorCode, getErrorMessage } from '../../services/errors';
import { useSendGiftMutation } from '../../services/videoEndpoints';
import { GiftCatalog } from './GiftCatalog';

interface GiftSheetProps {
  video: Video;
  onClose: () => void;
}

interface Selection {
  item: GiftItem;
  /** Kept across attempts, so that sending again after a lost reply is charged once. */
  giftSendId: string;
}

export function GiftSheet({ video, onClose }: GiftSheetProps): ReactElement {
  const { haptics } = useDevice();
  const { data: wallet } = useGetWalletQuery();
  const [sendGift, { isLoading }] = useSendGiftMutation();
  const [selection, setSelection] = useState<Selection>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [arePacksOpen, setArePacksOpen] = useState(false);
  const { username } = video.owner;

  function handleSelect(item: GiftItem): void {
    if (item.id !== selection?.item.id) {
      setSelection({ item, giftSendId: createUuid() });
    }
  }

  async function handleSend({ item, giftSendId }: Selection): Promise<void> {
    setErrorMessage(undefined);
    const { error } = await sendGift({
      videoId: video.id,
      id: giftSendId,
      giftItemId: item.id,
    });
    if (!error) {
      haptics.trigger('success');
      showToast(
        t('{{gift}} sent to {{username}}', { gift: item.name, username }),
        { tone: 'success' },
      );
      onClose();
    } else if (getErrorCode(error) === 'insufficient_tokens') {
      setArePacksOpen(true);
    } else {
      setErrorMessage(getErrorMessage(error));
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
            <ErrorText message={errorMessage} />
            <Button
              label={
                selection
                  ? t('Send for {{cost}}', {
                      cost: formatTokenCount(selection.item.tokenCost),
                    })
                  : t('Choose a gift')
              }
              disabled={!selection}
              loading={isLoading}
              onPress={() => selection && handleSend(selection)}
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
        <GiftCatalog selectedId={selection?.item.id} onSelect={handleSelect} />
      </Sheet>
      <TokenPackSheet
        visible={arePacksOpen}
        neededTokens={selection?.item.tokenCost}
        onClose={() => setArePacksOpen(false)}
      />
    </>
  );
}
