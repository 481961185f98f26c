import { STASH_SKEINS } from './workload.ts';

function buildEngagementQuery(tableName: string) {
  return `
    select id from ${tableName} as target
    where like_count <> (select count(*) from likes where target_id = target.id)
      or comment_count <> (select count(*) from comments where target_id = target.id)
      or engagement_count <> (select count(*) from likes where target_id = target.id and user_id <> owner_id)
        + (select count(*) from comments where target_id = target.id and author_id <> owner_id)`;
}

/** Each query returns the rows that break its invariant after the workload. */
export const VIOLATION_QUERIES = {
  'every wallet equals its ledger': `
    select user_id from wallets
    full join (select user_id, sum(amount) as total from ledger_entries group by 1) as ledger using (user_id)
    where balance is distinct from total`,
  'every purchase and gift has exactly one ledger entry': `
    with expected as (
      select id, user_id, tokens_granted from purchases union all select id, from_id, -tokens from gift_sends
    ), actual as (select reference_id, user_id, amount from ledger_entries)
    (table expected except all table actual) union all (table actual except all table expected)`,
  'every project’s counters equal its likes and comments':
    buildEngagementQuery('projects'),
  'every video’s counters equal its likes and comments':
    buildEngagementQuery('videos'),
  'every video’s token total equals its gifts': `
    select id from videos
    where gift_token_total <> (select coalesce(sum(tokens), 0) from gift_sends where video_id = videos.id)`,
  'every thread’s sequence equals its messages': `
    select id from threads where last_sequence <> (select count(*) from messages where thread_id = threads.id)`,
  'every KAL’s histogram equals its members': `
    select id from kals where progress_histogram is distinct from (
      select jsonb_object_agg(progress, member_count)
      from (select progress, count(*) as member_count from kal_members where kal_id = kals.id group by 1) as counts)`,
  'every KAL member’s progress equals their highest milestone': `
    select user_id from kal_members as member where progress <> (
      select coalesce(max(percent), 0) from milestones where kal_id = member.kal_id and user_id = member.user_id)`,
  'every project took its skein from the stash once': `
    select id from stash_yarns as yarn
    where skeins <> ${STASH_SKEINS} - (select count(*) from projects where owner_id = yarn.owner_id)`,
  'every project has its photo, yarn and search rows': `
    select id from projects except (
      select project_id from project_photos intersect select project_id from project_yarns
      intersect select project_id from project_search)`,
  'every clip is published': `select id, status from videos where status <> 'published'`,
};
