import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatTokenCount } from '../../components/premium/productNames';
import { TokenPackSheet } from '../../components/premium/TokenPackSheet';
import {
  Button,
  Card,
  Header,
  IconTile,
  ListRow,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryWallet } from '../../services/billingEndpoints';
import { LedgerList, PurchaseList } from './HistoryLists';

export function PurchasesScreen({
  route,
}: ScreenProps<'Purchases'>): ReactElement {
  const [tab, setTab] = useState(route.params?.tab ?? 'tokens');
  const { data: wallet } = useQuery(queryWallet());
  const [isBuyingTokens, setIsBuyingTokens] = useState(false);

  const walletCard = wallet && (
    <Card>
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

  const header = (
    <View className="gap-4 pb-4 pt-2">
      {walletCard}
      <SegmentedControl
        label={t('History')}
        options={[
          { value: 'tokens', label: t('Tokens') },
          { value: 'purchases', label: t('Purchases') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <Screen header={<Header title={t('Tokens and purchases')} />}>
      {tab === 'tokens' ? (
        <LedgerList header={header} />
      ) : (
        <PurchaseList header={header} />
      )}
      <TokenPackSheet
        visible={isBuyingTokens}
        onClose={() => setIsBuyingTokens(false)}
      />
    </Screen>
  );
}
