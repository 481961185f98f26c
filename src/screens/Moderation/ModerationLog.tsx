import { useNavigation } from '@react-navigation/native';
import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ListGroupItem,
  PagedList,
  Tag,
  Text,
  Touchable,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { joinFacts, t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import { queryModerationLog } from '../../services/moderationEndpoints';
import { ACTION_LABELS, TARGET_LABELS } from './moderationLabels';
import { useUndoAction } from './useActionFeedback';

function describeActor(
  username: string | null,
  timestamp: string,
): { name: string; time: string } {
  return {
    name: username ?? t('a former moderator'),
    time: formatRelativeTime(timestamp),
  };
}

function LogRow({ entry }: { entry: ModerationLogEntry }): ReactElement {
  const navigation = useNavigation();
  const { undoAction, isLoading } = useUndoAction();
  const { reportId } = entry;
  const action = t(ACTION_LABELS[entry.action]);
  const subject = [
    t(TARGET_LABELS[entry.targetType]),
    entry.ownerUsername,
    entry.targetType !== 'user' && entry.reportedText.split('\n')[0],
  ];

  return (
    <View className="flex-row items-center gap-3 p-3">
      <Touchable
        disabled={!reportId}
        pressedScale={0.99}
        className="flex-1 gap-0.5"
        onPress={() =>
          reportId && navigation.navigate('ModerationCase', { reportId })
        }
      >
        <Text weight="semibold">{action}</Text>
        <Text variant="label" numberOfLines={2}>
          {joinFacts(subject)}
        </Text>
        <Text variant="caption" tone="soft">
          {t(
            'By {{name}} · {{time}}',
            describeActor(entry.moderatorUsername, entry.createdAt),
          )}
        </Text>
        {entry.undoneAt && (
          <Text variant="caption" tone="soft">
            {t(
              'Undone by {{name}} · {{time}}',
              describeActor(entry.undoneByUsername, entry.undoneAt),
            )}
          </Text>
        )}
        {reportId && (
          <Text variant="caption" weight="medium" tone="accent">
            {t('See the item and its reports')}
          </Text>
        )}
      </Touchable>
      {entry.undoneAt && <Tag label={t('Undone')} />}
      {entry.undoable && (
        <Button
          label={t('Undo')}
          aria-label={t('Undo: {{action}}', { action })}
          variant="secondary"
          size="small"
          disabled={isLoading}
          onPress={() => undoAction(entry)}
        />
      )}
    </View>
  );
}

export function ModerationLog(): ReactElement {
  const list = usePagedList(queryModerationLog());
  return (
    <PagedList
      list={list}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={item === list.items?.at(-1)}
        >
          <LogRow entry={item} />
        </ListGroupItem>
      )}
      empty={
        <EmptyState
          icon={ClockCounterClockwiseIcon}
          title={t('No actions yet')}
          message={t(
            'Everything a moderator does is listed here, and can be undone.',
          )}
        />
      }
    />
  );
}
