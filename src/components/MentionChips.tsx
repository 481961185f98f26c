import type { UserSummary } from '@woolgather/domain/users/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewer } from '../hooks/useViewer';
import { t } from '../i18n';
import { Avatar, Chip, ChipRow, Text } from './ui';

interface MentionChipsProps {
  users: UserSummary[] | undefined;
  /** Shown when no one matches. */
  emptyText?: string;
  onSelect: (username: string) => void;
}

/** The members who can complete a mention. The viewer is left out. */
export function MentionChips({
  users = [],
  emptyText = t('Type a username to notify that maker'),
  onSelect,
}: MentionChipsProps): ReactElement {
  const viewerId = useViewer().id;
  const otherUsers = users.filter(user => user.id !== viewerId);
  return (
    <View className="min-h-touch justify-center">
      {otherUsers.length > 0 ? (
        <ChipRow>
          {otherUsers.map(user => (
            <Chip
              key={user.id}
              label={user.username}
              aria-label={t('Mention {{username}}', {
                username: user.username,
              })}
              leading={<Avatar user={user} size={22} />}
              onPress={() => onSelect(user.username)}
            />
          ))}
        </ChipRow>
      ) : (
        <Text variant="caption" tone="soft">
          {emptyText}
        </Text>
      )}
    </View>
  );
}
