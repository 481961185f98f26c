import {
  createFlatProjection,
  createPiece,
  createPiecePair,
  createTubeProjection,
  placeOnce,
  type Garment,
  type Piece,
} from './pieces.ts';

const FACE = `
  <g fill="#221C1A"><circle cx="-62" cy="-92" r="12"/><circle cx="62" cy="-92" r="12"/></g>
  <g fill="#FFFFFF" opacity="0.8"><circle cx="-66" cy="-96" r="3.5"/><circle cx="58" cy="-96" r="3.5"/></g>
  <path d="M-17,-62 H17 L0,-44Z" fill="#3A2A26" stroke="#3A2A26" stroke-width="8" stroke-linejoin="round"/>
  <path d="M0,-44 V-26 M-22,-20 Q-8,-12 0,-26 Q8,-12 22,-20" fill="none" stroke="#3A2A26" stroke-width="5" stroke-linecap="round"/>`;

/** A sitting animal in a patterned top. */
function createToy(ears: Piece[]): Garment {
  return {
    stitchWidth: 14,
    placements: placeOnce(),
    embroidery: FACE,
    pieces: [
      ...ears,
      createPiecePair(
        'plain',
        'M70,30 C160,30 236,120 224,168 C210,214 150,196 100,130Z',
        createFlatProjection(0, 0, -40),
      ),
      createPiece(
        'pattern',
        'M-90,10 H90 C170,130 180,300 0,304 C-180,300 -170,130 -90,10Z',
        createTubeProjection(10, 150, 22),
      ),
      createPiecePair(
        'plain',
        'M50,250 C70,190 170,200 214,256 C246,310 190,356 130,336 C80,320 40,290 50,250Z',
        createFlatProjection(0, 0, -55),
      ),
      createPiece(
        'plain',
        'M0,-216 C110,-216 168,-130 166,-62 C162,16 80,48 0,48 C-80,48 -162,16 -166,-62 C-168,-130 -110,-216 0,-216Z',
        createTubeProjection(-216, 160, 26),
      ),
    ],
  };
}

export const TOY_GARMENTS = {
  bear: createToy([
    createPiecePair(
      'plain',
      'M56,-196 C50,-290 200,-290 188,-190 Q180,-150 136,-136Z',
    ),
    createPiecePair(
      'lining',
      'M90,-186 C86,-246 164,-246 158,-190 Q152,-166 126,-156Z',
    ),
  ]),
  rabbit: createToy([
    createPiecePair(
      'plain',
      'M24,-196 C0,-330 60,-404 104,-396 C156,-380 146,-270 104,-176Z',
    ),
    createPiecePair(
      'lining',
      'M52,-196 C40,-300 72,-362 96,-358 C120,-344 110,-270 80,-186Z',
    ),
  ]),
} satisfies Record<string, Garment>;
