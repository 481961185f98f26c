import { RENEWAL_TRUST_DAYS } from '../billing/premium.ts';
import type { LegalDocument } from './document.ts';

export const TERMS: LegalDocument = {
  title: 'Terms of use',
  introduction:
    'These terms apply when you use Woolgather or buy anything in it.',
  sections: [
    {
      heading: 'Your account',
      body: 'You must be at least 13, or older where your country requires it. Keep your password to yourself: you’re responsible for what is done with your account. You can delete it at any time in Settings.',
    },
    {
      heading: 'What you post',
      body: 'Your projects, photos, videos and words stay yours. You let us store them and show them to other members in Woolgather, and you confirm that you have the right to share them. Premium members can save a project to their phone for their own use, and keep that copy if you later delete the project.',
    },
    {
      heading: 'Community guidelines',
      body: 'Everything you post must follow the community guidelines. Moderators may remove content that breaks them and suspend the account behind it.',
    },
    {
      heading: 'Premium renews automatically',
      body: 'Premium is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown before you confirm. It renews until you cancel in that account, at least 24 hours before the period ends. After you cancel, you keep Premium for the time you paid for. Deleting the app or your Woolgather account doesn’t cancel it.',
    },
    {
      heading: 'When Premium ends',
      body: `Ads return, advanced filters lock, and Premium KALs become read-only. Offline copies are removed the next time you open the app. Your pattern files, marks and row counts stay, and renewing brings back each saved project that is still published. A phone with no connection keeps the patterns of a renewing plan for ${RENEWAL_TRUST_DAYS} days past its date.`,
    },
    {
      heading: 'Tokens and gifts',
      body: 'Tokens pay for gifts, which are a way to say thank you. Tokens never expire. They have no cash value, can’t be moved to another account, and pay nothing to the maker who receives a gift.',
    },
    {
      heading: 'Purchases and refunds',
      body: 'A purchase belongs to the Woolgather account that made it, and works on every device where that account is signed in. Ask the store for refunds. A refunded subscription ends at once, and a refunded token pack is taken back from whatever balance you have left.',
    },
    {
      heading: 'The service',
      body: 'Pattern notes are written by members and we don’t check them, so swatch before you cast on. Woolgather may change or be unavailable at times. Nothing in these terms limits the rights that the law of your country gives you.',
    },
  ],
};
