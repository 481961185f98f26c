import { ACCESSORY_GARMENTS } from './accessory-garments.ts';
import {
  createFlatProjection,
  createPiece,
  createRoundProjection,
  createTubeProjection,
  placeOnce,
  type Garment,
} from './pieces.ts';
import { SWEATER_GARMENTS } from './sweater-garments.ts';
import { TOY_GARMENTS } from './toy-garments.ts';
import { GRANNY_SQUARE_SIZE } from './crochet-textures.ts';

export const GARMENTS = {
  ...SWEATER_GARMENTS,
  ...ACCESSORY_GARMENTS,
  ...TOY_GARMENTS,
  blanket: {
    stitchWidth: 150 / GRANNY_SQUARE_SIZE,
    placements: placeOnce(-5),
    pieces: [
      createPiece(
        'edging',
        'M-306,-322 Q0,-328 306,-322 Q322,-322 322,-306 Q328,0 322,306 Q322,322 306,322 Q0,328 -306,322 Q-322,322 -322,306 Q-328,0 -322,-306 Q-322,-322 -306,-322Z',
      ),
      createPiece(
        'pattern',
        'M-300,-300 H300 V300 H-300Z',
        createFlatProjection(0, -300),
      ),
    ],
  },
  cushion: {
    stitchWidth: 200 / GRANNY_SQUARE_SIZE,
    placements: placeOnce(4),
    pieces: [
      createPiece(
        'pattern',
        'M-304,-304 Q-250,-284 -170,-290 Q0,-304 170,-290 Q250,-284 304,-304 Q284,-250 290,-170 Q304,0 290,170 Q284,250 304,304 Q250,284 170,290 Q0,304 -170,290 Q-250,284 -304,304 Q-284,250 -290,170 Q-304,0 -290,-170 Q-284,-250 -304,-304Z',
        (x, y) => {
          const stretch = 0.78 + (x * x + y * y) / 650_000;
          return [x * stretch + 100, y * stretch + 300];
        },
      ),
    ],
  },
  bag: {
    stitchWidth: 170 / GRANNY_SQUARE_SIZE,
    placements: placeOnce(-3),
    pieces: [
      createPiece(
        'lining',
        'M-140,-60 C-150,-420 190,-420 172,-60 H136 C150,-372 -112,-372 -104,-60Z',
      ),
      createPiece(
        'edging',
        'M-172,-40 C-190,-440 160,-440 156,-40 H116 C120,-386 -148,-386 -132,-40Z',
        createRoundProjection(-150, 0, 160),
      ),
      createPiece(
        'pattern',
        'M-252,-30 H252 Q266,140 254,270 Q248,322 196,324 Q0,332 -196,324 Q-248,322 -254,270 Q-266,140 -252,-30Z',
        createFlatProjection(-85, -16),
      ),
      createPiece(
        'edging',
        'M-250,-76 Q0,-60 250,-76 L256,-18 Q0,-8 -256,-18Z',
      ),
    ],
  },
  closeUp: {
    stitchWidth: 38,
    placements: placeOnce(-7),
    pieces: [
      createPiece(
        'pattern',
        'M-700,-700 H700 V700 H-700Z',
        createTubeProjection(-330, 900, 20),
      ),
    ],
  },
} satisfies Record<string, Garment>;

export type GarmentName = keyof typeof GARMENTS;
