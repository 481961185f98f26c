import { CommentsService } from '../../server/src/engagement/comments.service.ts';
import { LikesService } from '../../server/src/engagement/likes.service.ts';
import { GiftsService } from '../../server/src/gifts/gifts.service.ts';
import { insertSampleVideo } from './clips/insert-sample-video.ts';
import type { SampleClipName } from './clips/sample-clips.ts';
import type { Username } from './content/makers.ts';
import { seedPurchase } from './premium.ts';
import type { SeedContext } from './seed-context.ts';

interface SampleVideo {
  owner: Username;
  clipName: SampleClipName;
  caption: string;
  daysAgo: number;
  likedBy: Username[];
  comments: [Username, string][];
  giftItemIds: string[];
}

const GIFT_SENDER: Username = 'granny_sq';

const SAMPLE_VIDEOS: SampleVideo[] = [
  {
    owner: 'fernloop',
    clipName: 'lattice',
    caption:
      'Swatching the lattice for a pair of plum mittens. Eight rows, and you have it by heart.',
    daysAgo: 9,
    likedBy: ['juniper_wren', 'mossstitch', 'tomas_knits'],
    comments: [['mossstitch', 'That fleck of gold makes it.']],
    giftItemIds: ['stitch-marker'],
  },
  {
    owner: 'yarnfox',
    clipName: 'hearts',
    caption:
      'Hearts for my niece’s first cardigan. First time my floats have behaved!',
    daysAgo: 4,
    likedBy: ['fernloop', 'loopy_lin', 'granny_sq', 'amara_makes', 'purl_jam'],
    comments: [
      ['loopy_lin', 'I could watch this all day.'],
      ['fernloop', 'Lovely even tension. It will block beautifully.'],
    ],
    giftItemIds: ['yarn-ball'],
  },
  {
    owner: 'oddskein',
    clipName: 'chevron',
    caption:
      'Three leftovers, one chevron. Spread the stitches on the right needle before each color change and nothing puckers.',
    daysAgo: 2,
    likedBy: ['yarnfox', 'skeinwalker', 'hook_and_hazel', 'granny_sq'],
    comments: [
      ['skeinwalker', 'Desert at sunset. Off to dig through my scraps.'],
    ],
    giftItemIds: ['tea'],
  },
  {
    owner: 'fernloop',
    clipName: 'fair-isle',
    caption:
      'One evening of Fair Isle in ten seconds. The diamonds always feel like magic.',
    daysAgo: 0.3,
    likedBy: [
      'tomas_knits',
      'purl_jam',
      'oddskein',
      'granny_sq',
      'juniper_wren',
      'mossstitch',
      'amara_makes',
      'loopy_lin',
    ],
    comments: [
      ['purl_jam', 'One color in each hand, or both in one?'],
      [
        'fernloop',
        'One in each, with the pattern color on the left so it stands out.',
      ],
      ['tomas_knits', 'My grandfather would have approved.'],
    ],
    giftItemIds: ['sweater', 'yarn-ball'],
  },
];

async function seedVideo(
  context: SeedContext,
  video: SampleVideo,
): Promise<void> {
  const { app, server } = context;
  const owner = await context.getViewer(video.owner);
  const id = await insertSampleVideo(server, { ...video, ownerId: owner.id });
  const target = { type: 'video', id } as const;
  for (const username of video.likedBy) {
    await app
      .get(LikesService)
      .addLike(await context.getViewer(username), target);
  }
  for (const [username, body] of video.comments) {
    await app
      .get(CommentsService)
      .createComment(await context.getViewer(username), target, { body });
  }
  for (const giftItemId of video.giftItemIds) {
    await app
      .get(GiftsService)
      .sendGift(await context.getViewer(GIFT_SENDER), id, { giftItemId });
  }
}

export async function seedVideos(context: SeedContext): Promise<void> {
  await context.runDaysAgo(10, () =>
    seedPurchase(context, GIFT_SENDER, 'tokens_200'),
  );
  for (const video of SAMPLE_VIDEOS) {
    await context.runDaysAgo(video.daysAgo, () => seedVideo(context, video));
  }
}
