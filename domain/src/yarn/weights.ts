export const YARN_WEIGHTS = [
  'thread',
  'lace',
  'fingering',
  'sport',
  'dk',
  'worsted',
  'aran',
  'bulky',
  'super_bulky',
] as const;
export type YarnWeight = (typeof YARN_WEIGHTS)[number];

/** US names, with the ply names used in Britain and Australia. */
export const YARN_WEIGHT_LABELS: Record<
  YarnWeight,
  { name: string; ply: string }
> = {
  thread: { name: 'Thread', ply: 'No. 3–30' },
  lace: { name: 'Lace', ply: '2 ply' },
  fingering: { name: 'Fingering', ply: '4 ply' },
  sport: { name: 'Sport', ply: '5 ply' },
  dk: { name: 'DK', ply: '8 ply' },
  worsted: { name: 'Worsted', ply: '10 ply' },
  aran: { name: 'Aran', ply: '10 ply' },
  bulky: { name: 'Bulky', ply: '12 ply' },
  super_bulky: { name: 'Super bulky', ply: '14 ply' },
};
