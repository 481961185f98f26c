import type { ReactElement } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryKalMembers } from '../../services/kalEndpoints';
import { MentionChips } from '../MentionChips';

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
  const q = useDebouncedValue(prefix) || undefined;
  const { data } = useQuery(
    queryKalMembers(kalId, { q, limit: MAX_SUGGESTIONS }),
  );
  return (
    <MentionChips
      users={data?.items.map(member => member.user)}
      emptyText={data && t('No maker in this KAL matches')}
      onSelect={onSelect}
    />
  );
}
