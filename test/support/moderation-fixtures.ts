import { getBody, type ApiClient } from './api-client.ts';

interface Identified {
  id: string;
}

/** Returns the response. */
export function postReport(
  user: ApiClient,
  targetType: string,
  target: Identified,
  fields = {},
) {
  return user.post('/reports', {
    targetType,
    targetId: target.id,
    reason: 'spam',
    ...fields,
  });
}

/** Returns the response, whose body is the logged action. */
export function postDecision(
  moderator: ApiClient,
  report: Identified,
  action: string,
) {
  return moderator.post(`/moderation/reports/${report.id}`, { action });
}

/** Returns the response. */
export function postUndo(moderator: ApiClient, action: Identified) {
  return moderator.post(`/moderation/actions/${action.id}/undo`);
}

/** Reports `target` as each of `reporters` concurrently. Returns the first reporter's report. */
export async function reportTarget(
  reporters: ApiClient[],
  targetType: string,
  target: Identified,
) {
  const [report] = await Promise.all(
    reporters.map(user => getBody(postReport(user, targetType, target))),
  );
  return report;
}
