import type { LegalDocument } from './document.ts';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  introduction:
    'We don’t sell your personal data, and we collect only what Woolgather needs to work.',
  sections: [
    {
      heading: 'Your account',
      body: 'We keep your username and a hash of your password, never the password itself. If you sign in with Apple, we keep the identifier and token that Apple gives us. An email address is used to send your code and then forgotten, unless you keep it for resetting your password.',
    },
    {
      heading: 'What you make and do',
      body: 'We store what you post, like, send and report, your stash, your KALs and the members you block. Other members see your profile and what you publish. Your stash is private. Messages are seen by the people you send them to, and by a moderator if one is reported.',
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
      body: 'Drafts, saved patterns and row counts stay on your phone. To notify you, we keep a push token for each signed-in device. We use your network address briefly to limit repeated sign-in attempts.',
    },
    {
      heading: 'Your choices',
      body: 'In Settings you can export your data or delete your account. Deleting removes your records within 30 days. Gifts you sent and the store’s transaction numbers are kept, with no link to you.',
    },
  ],
};
