import { filterYarns } from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import {
  EmptyState,
  ListGroupItem,
  PagedList,
  SearchField,
  SectionLabel,
} from '../ui';

interface YarnSearchListProps {
  /** Undefined until the stash has loaded. */
  yarns: StashYarn[] | undefined;
  /** Neighbors with the same title form a section. */
  getSectionTitle?: (yarn: StashYarn) => string;
  renderYarn: (yarn: StashYarn) => ReactElement;
}

/** The body of a sheet that picks a stash yarn. */
export function YarnSearchList({
  yarns,
  getSectionTitle = () => '',
  renderYarn,
}: YarnSearchListProps): ReactElement {
  const { error, refetch } = useStash();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const items = useMemo(
    () => yarns && filterYarns(yarns, { query, weights: [] }),
    [yarns, query],
  );

  function renderRow(yarn: StashYarn, index: number): ReactElement {
    const title = getSectionTitle(yarn);
    const [isFirst, isLast] = [items?.[index - 1], items?.[index + 1]].map(
      neighbor => !neighbor || getSectionTitle(neighbor) !== title,
    );
    return (
      <>
        {isFirst && title ? (
          <SectionLabel className={index > 0 ? 'pb-2 pt-5' : 'pb-2'}>
            {title}
          </SectionLabel>
        ) : null}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          {renderYarn(yarn)}
        </ListGroupItem>
      </>
    );
  }

  return (
    <>
      <View className="px-4 pb-3 pt-1">
        <SearchField
          placeholder={t('Search your stash')}
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
      </View>
      <PagedList
        list={{ items, error: items ? undefined : error, refresh: refetch }}
        keyExtractor={yarn => yarn.id}
        empty={
          <EmptyState
            icon={YarnIcon}
            title={
              yarns?.length ? t('No yarns match') : t('Your stash is empty')
            }
            message={t('Yarns that you log in the Stash tab show here.')}
          />
        }
        renderItem={({ item, index }) => renderRow(item, index)}
      />
    </>
  );
}
