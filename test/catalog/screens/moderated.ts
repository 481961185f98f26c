import { getBody } from '../../support/api-client.ts';
import { sendDirectMessage } from '../../support/conversation-fixtures.ts';
import {
  postDecision,
  reportTarget,
} from '../../support/moderation-fixtures.ts';
import { publishProject } from '../../support/project-fixtures.ts';
import { pressButton } from '../catalog-screen.ts';
import type { Community } from '../community.ts';

/** A member with a removed project, a held bio, no recovery address, and a correspondent who has left. */
export async function createModeratedSession({ server, signIn }: Community) {
  const [user, reporter, formerMember] = await server.createUsers(3);
  const project = await publishProject(user, {
    title: 'Bargain cashmere cowl',
  });
  const report = await reportTarget([reporter], 'project', project);
  await getBody(postDecision(await signIn('moderator'), report, 'hide'));
  await getBody(user.patch('/me', { bio: 'Buy followers from me' }));
  await sendDirectMessage(reporter, user, 'Is this really cashmere?');
  await getBody(user.put(`/blocks/${reporter.id}`));
  const { conversationId } = await sendDirectMessage(
    user,
    formerMember,
    'Did the hat fit?',
  );
  await getBody(
    formerMember.delete('/me', { password: formerMember.password }),
  );

  return {
    user,
    screens: [
      { name: 'own-profile', route: 'MyProfile' },
      {
        name: 'project',
        route: 'ProjectDetail',
        params: { projectId: project.id },
      },
      {
        name: 'notice',
        route: 'ContentStatus',
        params: { targetType: 'project', targetId: project.id },
      },
      {
        name: 'deleted-member',
        route: 'Conversation',
        params: { conversationId },
      },
      { name: 'blocked-members', route: 'BlockedMembers' },
      { name: 'report-member', route: 'ReportMember' },
      {
        name: 'report-conversation',
        route: 'ReportMember',
        steps: [pressButton(`Report ${reporter.username}`)],
      },
      { name: 'sign-out', route: 'Settings', steps: [pressButton('Sign out')] },
    ],
  };
}
