import { USERNAME_RESERVATION_DAYS } from '../users/usernames.ts';
import type { LegalDocument } from './document.ts';

export const ACCOUNT_DELETION: LegalDocument = {
  title: 'Delete account',
  introduction:
    'Deleting signs you out everywhere and hides your account at once. It can’t be undone.',
  sections: [
    {
      heading: 'What is erased',
      body: 'Your profile, projects, photos, videos, comments, likes, messages, milestones, stash, notebook and unspent tokens are erased within 30 days.',
    },
    {
      heading: 'What stays',
      body: `KALs you host pass to another member, or close. Members who wrote to you keep their own messages, under “Deleted member”. Gifts you sent, reports you made and the store’s transaction numbers are kept, with no link to you. No one can take your username for ${USERNAME_RESERVATION_DAYS} days.`,
    },
    {
      heading: 'Cancel Premium in the store',
      body: 'Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play, or the store will keep charging you.',
    },
  ],
};

/** The web version adds how to ask, since its reader may no longer have the app. */
export function createAccountDeletionDocument(email: string): LegalDocument {
  return {
    ...ACCOUNT_DELETION,
    sections: [
      {
        heading: 'How to delete your Woolgather account',
        body: `In the app, open Profile, then Settings, then Delete account. Without the app, send your username to ${email}, from your recovery address if you kept one. We’ll check that the account is yours, then delete it.`,
      },
      ...ACCOUNT_DELETION.sections,
    ],
  };
}
