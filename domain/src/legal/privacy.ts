import { APPEAL_DAYS } from '../moderation/content-status.ts';
import { USERNAME_RESERVATION_DAYS } from '../users/usernames.ts';
import type { LegalDocument } from './document.ts';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  introduction:
    'We don’t sell your personal data, and we collect only what Woolgather needs to work.',
  sections: [
    {
      heading: 'Your account',
      body: 'We keep your username and a hash of your password, never the password itself. If you sign in with Apple, we keep the identifier and token that Apple gives us. We keep your email address for resetting your password, unless you decline or remove it.',
    },
    {
      heading: 'One person, many accounts',
      body: 'For as long as your account exists, we keep a keyed hash of each mailbox, push token or Apple identifier that you confirmed. It can’t be turned back into an address. We use it only to count one person’s reports once, and to keep a suspended member from verifying a new account.',
    },
    {
      heading: 'What you make and do',
      body: 'We store what you post, like, send and report, your stash, your notebook, your KALs and the members you block. Other members see your profile and what you publish. Your stash and notebook are private. Messages are seen by the people you send them to, and by a moderator if one is reported. A report about a member can include the latest messages between the two of you.',
    },
    {
      heading: 'Your notebook and patterns',
      body: 'We store your notebook, row counts, pattern files and marks so that they reach all your phones. No other member or moderator can see them, except a file that you attach to a KAL’s clue. A PDF’s password is used to prepare its pages, and then erased.',
    },
    {
      heading: 'Moderation',
      body: `Public text is checked automatically against a list of terms and link domains. Private messages are not. Moderators keep what was reported, even if you then change or delete it: photos and videos for ${APPEAL_DAYS} days after the decision, and text until you delete your account.`,
    },
    {
      heading: 'Photos and videos',
      body: 'We remove location and camera details from every photo and video before anyone else sees it. Woolgather receives only the ones you choose.',
    },
    {
      heading: 'Payments',
      body: 'The App Store or Google Play takes your payment, so we never see your card or billing address. We give the store your account’s random identifier, and keep what you bought, when, and the store’s number for the transaction.',
    },
    {
      heading: 'Ads and tracking',
      body: 'Ads come from our own server and are the same for everyone. We don’t record which ones you see or open, sponsors get no data about you from us, and the app contains no advertising or analytics trackers. A sponsor’s website has its own policy.',
    },
    {
      heading: 'Your phone',
      body: 'Drafts and offline copies of patterns stay on your phone, though a draft’s photos are uploaded when you pick them. To notify you, we keep a push token for each signed-in device. We use your network address briefly to limit repeated sign-in attempts. After an error, the app tells us its version, platform and screen and where its code failed, with nothing about you.',
    },
    {
      heading: 'Your choices',
      body: `In Settings you can export your data or delete your account. Deleting removes your records within 30 days. Gifts you sent, reports you made and the store’s transaction numbers are kept, with no link to you. We also keep a keyed hash of your username for ${USERNAME_RESERVATION_DAYS} days, so that no one poses as you, and of your random account and sign-in identifiers, so that your other phones erase their copies.`,
    },
  ],
};
