import type { TagDescription } from '@reduxjs/toolkit/query';

/** A query provides the tags of what its result depends on. Invalidating a tag refetches those queries. */
export const CACHE_TAG_TYPES = [
  // Anything that can show other users or their content. A block, a moderator's action and a change of Premium invalidate it.
  'MemberContent',
  'Viewer',
  'Profile',
  'Reports',
  'Membership',
  'Wallet',
  'ProjectList',
  'Video',
  'VideoList',
  'Comments',
  // A record that holds its own `commentCount`, by the record's id.
  'CommentCount',
  'Stash',
  // Anything that the server computes from the stash.
  'Suggestions',
  'Kal',
  'KalList',
  'Milestones',
  'Conversations',
  'Messages',
  // A KAL that holds its chat's unread count or mute setting.
  'Threads',
  'Notifications',
] as const;

export type CacheTag = TagDescription<(typeof CACHE_TAG_TYPES)[number]>;
