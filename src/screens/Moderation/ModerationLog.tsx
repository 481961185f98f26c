import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ListGroupItem,
  PagedList,
  showErrorToast,
  Tag,
  Text,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { joinFacts, t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import {
  queryModerationLog,
  useUndoModerationActionMutation,
} from '../../services/moderationEndpoints';
import { ACTION_LABELS, TARGET_LABELS } from './moderationLabels';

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
  const [undoAction, { isLoading }] = useUndoModerationActionMutation();
  const action = t(ACTION_LABELS[entry.action]);
  const subject = [
    t(TARGET_LABELS[entry.targetType]),
    entry.ownerUsername,
    entry.targetType !== 'user' && entry.reportedText.split('\n')[0],
  ];

  return (
    <View className="flex-row items-center gap-3 p-3">
      <View accessible className="flex-1 gap-0.5">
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
      </View>
      {entry.undoneAt ? (
        <Tag label={t('Undone')} />
      ) : (
        <Button
          label={t('Undo')}
          aria-label={t('Undo: {{action}}', { action })}
          variant="secondary"
          size="small"
          disabled={isLoading}
          onPress={() => undoAction(entry.id).unwrap().catch(showErrorToast)}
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
