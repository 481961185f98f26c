import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { queryKalMembers } from '../../services/kalEndpoints';
import { Avatar, Chip, ChipRow, Text } from '../ui';

const MAX_SUGGESTIONS = 8;

interface MentionSuggestionsProps {
  kalId: string;
  /** The part of the username that has been typed. */
  prefix: string;
  onSelect: (username: string) => void;
}

export function MentionSuggestions({
  kalId,
  prefix,
  onSelect,
}: MentionSuggestionsProps): ReactElement {
  const viewerId = useViewer().id;
  const q = useDebouncedValue(prefix) || undefined;
  const { data, error } = useQuery(
    queryKalMembers(kalId, { q, limit: MAX_SUGGESTIONS }),
  );
  const members = data?.items.filter(member => member.userId !== viewerId);

  return (
    <View className="min-h-touch justify-center">
      {members?.length ? (
        <ChipRow>
          {members.map(({ user }) => (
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
          {members && !error
            ? t('No maker in this KAL matches')
            : t('Type a username to notify that maker')}
        </Text>
      )}
    </View>
  );
}
