import { TEST_USERNAMES } from '../test-logins.ts';

/** The bio of each sample account, by username. */
export const MAKER_BIOS = {
  [TEST_USERNAMES.member]:
    'Socks on the bus, sweaters on the sofa. Trying to knit from my stash this year. Trying.',
  [TEST_USERNAMES.premium]:
    'Colorwork, woolly wool and strong tea. I host a knit-along most seasons, and first-time steekers are always welcome.',
  [TEST_USERNAMES.moderator]:
    'I help keep Woolgather kind. Slow knitter, fast frogger.',
  [TEST_USERNAMES.unverified]: '',
  purl_jam: 'Bass player. Knits hats in the van between gigs.',
  oddskein: 'No leftover is too small. Mostly blankets, mostly stripes.',
  hook_and_hazel:
    'Crochet for people who think they don’t like crochet. US terms throughout.',
  tomas_knits:
    'Learned from my grandfather, who mended nets. Cables without a cable needle.',
  granny_sq: 'Fifty years with a hook, nine grandchildren, nine blankets.',
  mossstitch:
    'Texture over color. Gardener from March to October, knitter the rest.',
  amara_makes:
    'Knit, crochet, sew, repeat. Building a handmade wardrobe one piece at a time.',
  skeinwalker:
    'Long trails and small projects. If it doesn’t fit in a hip pocket it stays home.',
  juniper_wren: 'Lace, lifelines and audiobooks. Blocking is my favorite part.',
  loopy_lin: 'Picked up a hook last spring and haven’t put it down.',
};

export type Username = keyof typeof MAKER_BIOS;

export const USERNAMES = Object.keys(MAKER_BIOS) as Username[];
