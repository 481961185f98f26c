import {
  PACK_TOKEN_COUNTS,
  TOKEN_PACK_IDS,
  type TokenPackId,
} from '@woolgather/domain/billing/products';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryWallet } from '../../services/billingEndpoints';
import {
  Banner,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Sheet,
  showToast,
  Text,
} from '../ui';
import { formatTokenCount } from './productNames';
import { StoreStatus } from './StoreStatus';
import { usePurchase } from './usePurchase';
import { useStoreProducts } from './useStoreProducts';

interface TokenPackSheetProps {
  visible: boolean;
  /** Also called after a pack has been credited. */
  onClose: () => void;
  /** The cost of the gift that the balance does not cover. */
  neededTokens?: number;
}

function describeBalance(balance: number, neededTokens: number = 0): string {
  return neededTokens > balance
    ? t('This gift takes {{cost}}. You have {{balance}}.', {
        cost: formatTokenCount(neededTokens),
        balance: formatTokenCount(balance),
      })
    : t('You have {{balance}}.', { balance: formatTokenCount(balance) });
}

function TokenPacks({
  neededTokens,
  onClose,
}: TokenPackSheetProps): ReactElement {
  const { data: wallet } = useQuery(queryWallet());
  const store = useStoreProducts(TOKEN_PACK_IDS);
  const { buyProduct, activeProductId, isWaiting, notice } =
    usePurchase(TOKEN_PACK_IDS);
  const isOnline = useIsOnline();

  async function handleBuy(packId: TokenPackId): Promise<void> {
    if (await buyProduct(packId)) {
      showToast(
        t('{{tokens}} added', {
          tokens: formatTokenCount(PACK_TOKEN_COUNTS[packId]),
        }),
        { tone: 'success' },
      );
      onClose();
    }
  }

  const rows = store.products?.map(({ id, displayPrice }) => {
    const tokens = formatTokenCount(PACK_TOKEN_COUNTS[id]);
    const isBuyingAnother =
      activeProductId !== undefined && activeProductId !== id;
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={CoinsIcon} />}
        title={tokens}
        trailing={
          <Button
            label={displayPrice}
            aria-label={t('Buy {{tokens}} for {{displayPrice}}', {
              tokens,
              displayPrice,
            })}
            size="small"
            className="min-w-20"
            loading={activeProductId === id}
            disabled={!isOnline || isBuyingAnother || isWaiting}
            onPress={() => handleBuy(id)}
          />
        }
      />
    );
  });

  return (
    <>
      {wallet && (
        <Text tone="soft">{describeBalance(wallet.balance, neededTokens)}</Text>
      )}
      {notice && <Banner {...notice} />}
      <StoreStatus {...store} />
      {rows?.length ? <ListGroup>{rows}</ListGroup> : null}
      <Text variant="caption" tone="soft">
        {t(
          'Tokens pay for gifts, which say thank you to a maker. They never expire and have no cash value.',
        )}
      </Text>
    </>
  );
}

export function TokenPackSheet(props: TokenPackSheetProps): ReactElement {
  return (
    <Sheet
      visible={props.visible}
      title={t('Get tokens')}
      onClose={props.onClose}
    >
      <TokenPacks {...props} />
    </Sheet>
  );
}
