import type {
  LedgerEntry,
  LedgerReason,
  Purchase,
} from '@woolgather/domain/billing/records';
import { isGrantId } from '@woolgather/domain/billing/products';
import type { Page } from '@woolgather/domain/pagination';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactElement } from 'react';
import { getStoreProductName } from '../../components/premium/productNames';
import {
  EmptyState,
  ListGroupItem,
  ListRow,
  PagedList,
  Tag,
  Text,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { formatNumber, t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import { queryLedger, queryPurchases } from '../../services/billingEndpoints';
import type { Query } from '../../services/cache/query';

interface HistoryListProps<Item> {
  query: Query<Page<Item>>;
  header: ReactElement;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

function HistoryList<Item extends { id: string }>({
  query,
  renderRow,
  ...props
}: HistoryListProps<Item>): ReactElement {
  const list = usePagedList(query);
  return (
    <PagedList
      list={list}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={item === list.items?.at(-1)}
        >
          {renderRow(item)}
        </ListGroupItem>
      )}
      {...props}
    />
  );
}

function renderPurchase({
  kind,
  productId,
  refunded,
  createdAt,
}: Purchase): ReactElement {
  return (
    <ListRow
      icon={kind === 'tokens' ? CoinsIcon : CrownSimpleIcon}
      title={getStoreProductName(productId)}
      subtitle={formatLongDate(createdAt)}
      accessory={
        refunded && (
          <Tag label={isGrantId(productId) ? t('Taken back') : t('Refunded')} />
        )
      }
    />
  );
}

function describeReason(reason: LedgerReason): string {
  return {
    purchase: t('Token pack'),
    gift: t('Gift sent'),
    refund: t('Pack refunded'),
    refund_reversal: t('Refund reversed'),
    grant: t('Tokens from Woolgather'),
    grant_revocation: t('Taken back by Woolgather'),
  }[reason];
}

function renderLedgerEntry({
  reason,
  amount,
  createdAt,
}: LedgerEntry): ReactElement {
  return (
    <ListRow
      icon={reason === 'gift' ? GiftIcon : CoinsIcon}
      title={describeReason(reason)}
      subtitle={formatLongDate(createdAt)}
      accessory={
        <Text weight="semibold" tone={amount > 0 ? 'good' : 'ink'}>
          {`${amount > 0 ? '+' : '−'}${formatNumber(Math.abs(amount))}`}
        </Text>
      }
    />
  );
}

export function PurchaseList({
  header,
}: {
  header: ReactElement;
}): ReactElement {
  return (
    <HistoryList
      query={queryPurchases()}
      header={header}
      renderRow={renderPurchase}
      empty={
        <EmptyState
          icon={ReceiptIcon}
          title={t('No purchases yet')}
          message={t('Premium payments and token packs are listed here.')}
        />
      }
    />
  );
}

/** Every change to the balance. */
export function LedgerList({ header }: { header: ReactElement }): ReactElement {
  return (
    <HistoryList
      query={queryLedger()}
      header={header}
      renderRow={renderLedgerEntry}
      empty={
        <EmptyState
          icon={CoinsIcon}
          title={t('No tokens yet')}
          message={t(
            'The packs you buy and the gifts you send are listed here.',
          )}
        />
      }
    />
  );
}
