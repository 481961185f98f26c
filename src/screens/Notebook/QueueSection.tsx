import { useNavigation } from '@react-navigation/native';
import { getQueueMoves } from '@woolgather/domain/notebook/queue';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowLineDownIcon } from 'phosphor-react-native/src/icons/ArrowLineDown';
import { ArrowLineUpIcon } from 'phosphor-react-native/src/icons/ArrowLineUp';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { SectionLink } from '../../components/notebook/SectionLink';
import {
  Card,
  ListGroupItem,
  Section,
  Text,
  useActionMenu,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useAllocations, useShoppingList } from '../../hooks/useAllocations';
import { formatNumber, joinFacts, t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';
import { QueueRow } from './QueueRow';
import { useShownItems } from './useShownItems';

const INITIAL_ROW_COUNT = 6;

export interface QueueSectionProps {
  entries: NotebookEntry[];
  scrollRef: NonNullable<SortableGridProps<NotebookEntry>['scrollableRef']>;
}

export function QueueSection({
  entries,
  scrollRef,
}: QueueSectionProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const showMenu = useActionMenu();
  const allocations = useAllocations();
  const { shownItems, moreButton } = useShownItems(entries, INITIAL_ROW_COUNT);
  const lineCount = useShoppingList().length;

  function moveEntry(fromIndex: number, toIndex: number): void {
    for (const { id, queuePosition } of getQueueMoves(
      entries,
      fromIndex,
      toIndex,
    )) {
      dispatch(changeNotebookEntry(id, { queuePosition }));
    }
  }

  function showMoveMenu(index: number): void {
    const lastIndex = entries.length - 1;
    showMenu({
      title: entries[index].title,
      actions: [
        index > 1 && {
          label: t('Move to the top'),
          icon: ArrowLineUpIcon,
          onPress: () => moveEntry(index, 0),
        },
        index > 0 && {
          label: t('Move up'),
          icon: ArrowUpIcon,
          onPress: () => moveEntry(index, index - 1),
        },
        index < lastIndex && {
          label: t('Move down'),
          icon: ArrowDownIcon,
          onPress: () => moveEntry(index, index + 1),
        },
        index < lastIndex - 1 && {
          label: t('Move to the end'),
          icon: ArrowLineDownIcon,
          onPress: () => moveEntry(index, lastIndex),
        },
      ],
    });
  }

  return (
    <Section
      title={t('Queue')}
      trailing={
        <SectionLink
          label={joinFacts([
            t('Shopping list'),
            lineCount > 0 && formatNumber(lineCount),
          ])}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      }
    >
      {entries.length === 0 ? (
        <Card className="p-3">
          <Text variant="label" tone="soft">
            {t(
              'Nothing is waiting. Tap “Make this” on any project to queue it.',
            )}
          </Text>
        </Card>
      ) : (
        <Sortable.Grid
          data={shownItems}
          customHandle
          dragActivationDelay={0}
          overDrag="vertical"
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.trigger('selection')}
          onDragEnd={({ fromIndex, toIndex }) =>
            fromIndex === toIndex
              ? showMoveMenu(fromIndex)
              : moveEntry(fromIndex, toIndex)
          }
          renderItem={({ item: entry, index }) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === shownItems.length - 1}
            >
              <QueueRow
                entry={entry}
                allocations={allocations.filter(
                  allocation => allocation.entry.id === entry.id,
                )}
                onReorder={
                  entries.length > 1 ? () => showMoveMenu(index) : undefined
                }
              />
            </ListGroupItem>
          )}
        />
      )}
      {moreButton}
    </Section>
  );
}
