import { createRange } from './noise.ts';
import {
  createFlatProjection,
  createPiece,
  createPiecePair,
  createRoundProjection,
  createTubeProjection,
  placeOnce,
  type Garment,
} from './pieces.ts';

const SLEEVE_PROJECTION = createFlatProjection(215, -250, -17);
const SLEEVE_OUTLINE =
  'M170,-262 Q236,-246 266,-160 Q340,20 366,170 Q368,200 352,216 L278,230 Q256,214 248,186 L170,-30Z';
const CUFFS = createPiecePair(
  'ribbing',
  'M276,214 L350,200 L360,280 Q326,294 294,292Z',
  createFlatProjection(0, 0, -10),
);
const HEM = createPiece('ribbing', 'M-184,230 H184 L182,306 Q0,320 -182,306Z');
const BACK_NECK = createPiece(
  'lining',
  'M-82,-312 Q0,-298 82,-312 L70,-60 H-70Z',
);
const COLLAR = createPiece(
  'ribbing',
  'M-76,-318 C-60,-246 60,-246 76,-318 L108,-296 C84,-202 -84,-202 -108,-296Z',
  createRoundProjection(-345, 0, 110),
);

export const SWEATER_GARMENTS = {
  yokeSweater: {
    stitchWidth: 9.5,
    placements: placeOnce(),
    pieces: [
      BACK_NECK,
      CUFFS,
      HEM,
      createPiecePair('plain', SLEEVE_OUTLINE, SLEEVE_PROJECTION),
      createPiece(
        'plain',
        'M-190,-160 H190 Q204,100 198,222 Q196,244 180,248 Q0,260 -180,248 Q-196,244 -198,222 Q-204,100 -190,-160Z',
      ),
      createPiece(
        'pattern',
        'M-98,-302 C-70,-222 70,-222 98,-302 Q150,-282 190,-262 Q242,-236 270,-152 A381,381 0 0 1 -270,-152 Q-242,-236 -190,-262 Q-150,-282 -98,-302Z',
        createRoundProjection(-420, 196, 290),
      ),
      COLLAR,
    ],
  },
  sweater: {
    stitchWidth: 9.5,
    placements: placeOnce(),
    pieces: [
      BACK_NECK,
      CUFFS,
      HEM,
      createPiecePair('pattern', SLEEVE_OUTLINE, SLEEVE_PROJECTION),
      createPiece(
        'pattern',
        'M-98,-302 C-70,-222 70,-222 98,-302 L206,-254 Q186,-150 194,-60 Q204,100 198,222 Q196,244 180,248 Q0,260 -180,248 Q-196,244 -198,222 Q-204,100 -194,-60 Q-186,-150 -206,-254Z',
        createTubeProjection(-250, 260, 10),
      ),
      COLLAR,
    ],
  },
  cardigan: {
    stitchWidth: 9.5,
    placements: placeOnce(),
    buttonPositions: createRange(5).map(index => [0, -72 + index * 88]),
    pieces: [
      BACK_NECK,
      CUFFS,
      HEM,
      createPiecePair('pattern', SLEEVE_OUTLINE, SLEEVE_PROJECTION),
      createPiecePair(
        'pattern',
        'M98,-304 L206,-254 Q186,-150 194,-60 Q204,100 198,222 Q196,244 180,248 L4,254 L4,-90Z',
        createFlatProjection(24, -222),
      ),
      createPiecePair(
        'ribbing',
        'M70,-316 L110,-302 Q84,-190 22,-84 L0,-84 L0,-122 Q52,-210 70,-316Z',
        createFlatProjection(0, 0, 112),
      ),
      createPiece(
        'ribbing',
        'M0,-122 L24,-90 V315 H-24 V-90Z',
        createFlatProjection(0, 0, 90),
      ),
    ],
  },
} satisfies Record<string, Garment>;
