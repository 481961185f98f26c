import type { ShoppingLine } from '@woolgather/domain/notebook/allocation';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { formatFiber } from '@woolgather/domain/yarn/fiber';
import { BasketIcon } from 'phosphor-react-native/src/icons/Basket';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeNeededYarn } from '../../components/notebook/entryText';
import {
  CheckboxRow,
  EmptyState,
  Header,
  ListGroupItem,
  OfflineBanner,
  PagedList,
  Screen,
  Text,
} from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useShoppingList } from '../../hooks/useAllocations';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useStash } from '../../hooks/useStash';
import { joinFacts, t } from '../../i18n';
import { PurchaseSheet } from './PurchaseSheet';

function describeLine(
  { allocations }: ShoppingLine,
  stashYarn: StashYarn | undefined,
): string {
  const [{ yarn }] = allocations;
  const titles = [...new Set(allocations.map(({ entry }) => entry.title))].join(
    ', ',
  );
  const dyeLot = stashYarn?.dyeLot;
  return [
    joinFacts([
      yarn.name,
      formatFiber(yarn.fiber),
      dyeLot && t('Dye lot {{dyeLot}}', { dyeLot }),
    ]),
    t('For {{titles}}', { titles }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ShoppingListScreen(): ReactElement {
  const formatLength = useFormatLength();
  const { yarns, error, refetch } = useStash();
  const lines = useShoppingList();
  const [tickedKey, setTickedKey] = useState<string>();
  const tickedLine = lines.find(({ key }) => key === tickedKey);
  const findStashYarn = ({
    allocations,
  }: ShoppingLine): StashYarn | undefined =>
    yarns?.find(
      ({ id, yardsPerSkein }) =>
        id === allocations[0].stashYarnId && yardsPerSkein > 0,
    );

  return (
    <Screen header={<Header title={t('Shopping list')} />}>
      <PagedList
        list={{
          items: yarns && lines,
          error: yarns ? undefined : error,
          refresh: refetch,
        }}
        keyExtractor={line => line.key}
        header={
          <View className="gap-3 pb-3">
            <OfflineBanner message={t('You can still tick things off.')} />
            {lines.length > 0 && (
              <Text variant="label" tone="soft">
                {t('Tick a yarn off to add it to your stash and set it aside.')}
              </Text>
            )}
          </View>
        }
        empty={
          <EmptyState
            icon={BasketIcon}
            title={t('Nothing to buy')}
            message={t(
              'Yarn that your queue still lacks is listed here, and stays readable in a shop with no signal.',
            )}
          />
        }
        renderItem={({ item: line, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === lines.length - 1}
          >
            <CheckboxRow
              title={t('{{length}} of {{yarn}}', {
                length: formatLength(line.missingYards),
                yarn: describeNeededYarn(line.allocations[0]),
              })}
              subtitle={describeLine(line, findStashYarn(line))}
              trailing={
                <YarnSwatch
                  color={line.allocations[0].yarn.colorHex}
                  size={52}
                />
              }
              checked={line === tickedLine}
              onChange={() => setTickedKey(line.key)}
            />
          </ListGroupItem>
        )}
      />
      {tickedLine && (
        <PurchaseSheet
          line={tickedLine}
          stashYarn={findStashYarn(tickedLine)}
          onClose={() => setTickedKey(undefined)}
        />
      )}
    </Screen>
  );
}
