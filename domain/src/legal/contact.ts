import { APPEAL_DAYS } from '../moderation/content-status.ts';
import type { LegalDocument } from './document.ts';

export function createContactDocument(email: string): LegalDocument {
  return {
    title: 'Contact us',
    introduction: `Write to ${email}. Include your username, and never your password.`,
    sections: [
      {
        heading: 'Something that breaks the guidelines',
        body: 'The quickest way to reach a moderator is Report, in the menu on any profile, project, video, comment, message or KAL. Write to us at once about a child’s safety, and call the emergency services if anyone is in danger.',
      },
      {
        heading: 'Your pattern or photo was copied',
        body: 'Send us the maker’s username, the title of the project and a link to your original. You don’t need an account.',
      },
      {
        heading: 'A decision you disagree with',
        body: `If your content was removed or your account suspended, tell us why you think it was a mistake. Write within ${APPEAL_DAYS} days, as removed photos and videos are erased after that.`,
      },
      {
        heading: 'Payments',
        body: 'The App Store or Google Play handles refunds and cancellations. Write to us if you paid and Premium or your tokens didn’t arrive.',
      },
    ],
  };
}
