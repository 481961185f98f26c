import type { ReportReason } from '../moderation/reports.ts';
import type { LegalDocument, LegalSection } from './document.ts';

const KINDNESS = {
  heading: 'Be kind',
  body: 'Every maker began with a lumpy scarf. Offer critique only when it’s asked for. Harassment, threats, hate and remarks about anyone’s body have no place here.',
};

const OWN_WORK = {
  heading: 'Share your own work, and credit designers',
  body: 'Post photos and videos that you took of things that you made. Name the pattern and its designer. Your own changes and tips are welcome; someone else’s instructions or charts are not, unless they said yes.',
};

const SAFETY = {
  heading: 'Keep it safe for all',
  body: 'No nudity, sexual content, graphic violence or anything illegal. We never tolerate content that sexualizes or endangers a child, and we report it to the authorities.',
};

const NO_SPAM = {
  heading: 'No spam or scams',
  body: 'Don’t send unwanted promotions, ask members for money, or pose as another person or shop.',
};

export const GUIDELINES: LegalDocument = {
  title: 'Community guidelines',
  introduction:
    'Woolgather is for everyone who knits or crochets. These rules cover all that you post, from projects and videos to comments and messages.',
  sections: [
    KINDNESS,
    OWN_WORK,
    SAFETY,
    NO_SPAM,
    {
      heading: 'Respect privacy',
      body: 'Ask before you post someone’s picture, and never share their address, contact details or private messages.',
    },
    {
      heading: 'Speak up',
      body: 'You can report or block anyone at any time, and they won’t be told who did. Moderators review each report, remove what breaks these rules, and suspend accounts for serious or repeated breaches.',
    },
  ],
};

export const GUIDELINES_BY_REASON: Partial<Record<ReportReason, LegalSection>> =
  {
    spam: NO_SPAM,
    harassment: KINDNESS,
    nudity: SAFETY,
    copyright: OWN_WORK,
  };
