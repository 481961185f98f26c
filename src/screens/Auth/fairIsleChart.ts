/** Yarn colors by chart symbol. They belong to the picture, so they are the same in both themes. */
export const YARN_COLORS: Record<string, string> = {
  n: '#1F4468',
  m: '#B3264F',
  o: '#EFE6D2',
  g: '#DDA23A',
  s: '#7C9DB0',
};

/** One horizontal repeat, top row first. Each symbol is a stitch. */
export const CHART = [
  'nnnnnnnnnnnn',
  'nnnsnnnnnsnn',
  'nnnnnnnnnnnn',
  'snnnnnsnnnnn',
  'nnnnnnnnnnnn',
  'nnnnnnnnnnnn',
  'nngnnngnnngn',
  'ngggngggnggg',
  'ggogggogggog',
  'oooooooooooo',
  'oooomooomooo',
  'oooommommooo',
  'oommomomommo',
  'ooommooommoo',
  'sooooogooooo',
  'ooommooommoo',
  'oommomomommo',
  'oooommommooo',
  'oooomooomooo',
  'oooooooooooo',
  'ssosssosssos',
  'msssmsssmsss',
  'mmsmmmsmmmsm',
  'mmmmmmmmmmmm',
];
