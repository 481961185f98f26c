import type { Purchase } from '@woolgather/domain/billing/records';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useState, type ReactElement } from 'react';
import {
  formatTokenCount,
  getStoreProductName,
} from '../../components/premium/productNames';
import { TokenPackSheet } from '../../components/premium/TokenPackSheet';
import {
  Button,
  Card,
  EmptyState,
  Header,
  IconTile,
  ListGroupItem,
  ListRow,
  PagedList,
  Screen,
  Tag,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import { queryPurchases, queryWallet } from '../../services/billingEndpoints';

function PurchaseRow({ purchase }: { purchase: Purchase }): ReactElement {
  return (
    <ListRow
      icon={purchase.kind === 'tokens' ? CoinsIcon : CrownSimpleIcon}
      title={getStoreProductName(purchase.productId)}
      subtitle={formatLongDate(purchase.createdAt)}
      accessory={purchase.refunded && <Tag label={t('Refunded')} />}
    />
  );
}

export function PurchasesScreen(): ReactElement {
  const list = usePagedList(queryPurchases());
  const { data: wallet } = useQuery(queryWallet());
  const [isBuyingTokens, setIsBuyingTokens] = useState(false);

  const walletCard = wallet && (
    <Card className="mb-5 mt-2">
      <ListRow
        leading={<IconTile icon={CoinsIcon} />}
        title={formatTokenCount(wallet.balance)}
        subtitle={t('Your balance for gifts')}
        accessory={
          <Button
            label={t('Get tokens')}
            variant="secondary"
            size="small"
            onPress={() => setIsBuyingTokens(true)}
          />
        }
      />
    </Card>
  );

  return (
    <Screen header={<Header title={t('Tokens and purchases')} />}>
      <PagedList
        list={list}
        header={walletCard}
        keyExtractor={purchase => purchase.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={item === list.items?.at(-1)}
          >
            <PurchaseRow purchase={item} />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={ReceiptIcon}
            title={t('No purchases yet')}
            message={t('Premium payments and token packs are listed here.')}
          />
        }
      />
      <TokenPackSheet
        visible={isBuyingTokens}
        onClose={() => setIsBuyingTokens(false)}
      />
    </Screen>
  );
}
