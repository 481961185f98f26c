import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import type { ReactElement } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useQuery } from '../../hooks/useQuery';
import { queryComments } from '../../services/engagementEndpoints';
import { querySearchOffers } from '../../services/searchEndpoints';
import { MentionChips } from '../MentionChips';

interface CommentMentionsProps {
  target: EngagementTarget;
  /** The part of the username that has been typed. */
  prefix: string;
  onSelect: (username: string) => void;
}

/** Offers those who have commented, then any maker whose name matches. */
export function CommentMentions({
  target,
  prefix,
  onSelect,
}: CommentMentionsProps): ReactElement {
  const { data: comments } = useQuery(queryComments(target));
  const q = useDebouncedValue(prefix);
  const { data: offers } = useQuery(q ? querySearchOffers(q) : undefined);
  const candidates = [
    ...(comments?.items.map(comment => comment.author) ?? []),
    ...(offers?.makers ?? []),
  ];
  const users = [
    ...new Map(candidates.map(user => [user.id, user])).values(),
  ].filter(({ username }) =>
    username.toLowerCase().includes(prefix.toLowerCase()),
  );
  return <MentionChips users={users} onSelect={onSelect} />;
}
