import { createRange, getNoise } from './noise.ts';
import {
  createFlatProjection,
  createFringe,
  createPiece,
  createRoundProjection,
  createTubeProjection,
  mirrorProjection,
  placeOnce,
  type Garment,
  type Projection,
} from './pieces.ts';

const projectHatCrown: Projection = (x, y) => {
  const halfWidth =
    260 * Math.sqrt(Math.max(0.05, 1 - (Math.min(0, y - 90) / 345) ** 2));
  const side = Math.max(-1.1, Math.min(1.1, x / halfWidth));
  return [side * 240 * (1 + 0.14 * side ** 2), y + 160 + 24 * side ** 2];
};

/** Runs down the leg, turns around the instep, then runs along the foot. */
const projectSock: Projection = (x, y) => {
  const [pivotX, pivotY, turn] = [-150, 10, 0.9];
  const angle = Math.min(turn, Math.max(0, Math.atan2(y - pivotY, x - pivotX)));
  const across =
    (x - pivotX) * Math.cos(angle) + (y - pivotY) * Math.sin(angle);
  const along = (y - pivotY) * Math.cos(angle) - (x - pivotX) * Math.sin(angle);
  return [across + pivotX, along + angle * 150 + 270];
};

export const ACCESSORY_GARMENTS = {
  hat: {
    stitchWidth: 15,
    placements: [{ x: 0, y: 16, degrees: 5 }],
    pieces: [
      createPiece(
        'pattern',
        'M-236,190 C-262,-60 -170,-212 0,-212 C170,-212 262,-60 236,190Z',
        projectHatCrown,
      ),
      createPiece(
        'ribbing',
        'M-238,140 Q0,184 238,140 Q256,142 256,164 L250,280 Q248,298 230,302 Q0,340 -230,302 Q-248,298 -250,280 L-256,164 Q-256,142 -238,140Z',
        createTubeProjection(140, 230, 22),
      ),
      createPiece(
        'pile',
        `M${createRange(140)
          .map(index => {
            const radius = 82 + 14 * getNoise(index, 7);
            const angle = (index / 70) * Math.PI;
            return `${radius * Math.sin(angle)},${radius * Math.cos(angle) - 262}`;
          })
          .join(' ')}Z`,
        createRoundProjection(-268, 0, 76),
      ),
    ],
  },
  mittens: {
    stitchWidth: 12,
    placements: [
      { x: -196, y: -14, degrees: -7 },
      { x: 196, y: 22, degrees: 8, isMirrored: true },
    ],
    pieces: [
      createPiece(
        'ribbing',
        'M-92,140 H92 L96,300 Q0,316 -96,300Z',
        createTubeProjection(140, 100, 8),
      ),
      createPiece(
        'pattern',
        'M60,30 L122,-62 C150,-100 204,-70 184,-22 Q150,80 92,146Z',
        createFlatProjection(160, -90, 28),
      ),
      createPiece(
        'pattern',
        'M-98,156 Q-124,40 -118,-140 C-114,-250 -50,-300 0,-302 C50,-300 112,-250 114,-140 Q116,40 98,156 Q0,174 -98,156Z',
        createTubeProjection(-226, 130, 8),
      ),
    ],
  },
  socks: {
    stitchWidth: 10,
    placements: [
      { x: -14, y: -40, degrees: 3 },
      { x: 232, y: 18, degrees: -2 },
    ],
    pieces: [
      createPiece('ribbing', 'M-78,-336 Q0,-326 78,-336 L80,-240 H-80Z'),
      createPiece(
        'pattern',
        'M-84,-262 Q0,-252 84,-262 Q80,-80 84,60 L20,188 Q-70,236 -156,308 L-256,184 Q-150,104 -106,52 Q-80,20 -80,-40Z',
        projectSock,
      ),
      createPiece(
        'edging',
        'M84,40 C112,130 84,176 -6,204 Q-16,130 -6,84 Q30,50 84,40Z',
        createFlatProjection(0, 0, 20),
      ),
      createPiece(
        'edging',
        'M-248,176 Q-186,228 -146,302 C-220,358 -290,352 -308,316 C-326,276 -300,220 -248,176Z',
        createFlatProjection(0, 0, 52),
      ),
    ],
  },
  shawl: {
    stitchWidth: 8.5,
    placements: [{ x: 30, y: -22, degrees: -10 }],
    pieces: [
      createPiece(
        'edging',
        `M-372,-190 ${'a28,28 0 0 0 31,42 '.repeat(12)} ${'a28,28 0 0 0 31,-42 '.repeat(12)} L335,-192 L0,250 L-335,-192Z`,
        mirrorProjection(createFlatProjection(0, 0, -51)),
      ),
      createPiece(
        'pattern',
        'M-346,-194 Q-140,-214 -60,-186 Q0,-168 60,-186 Q140,-214 346,-194 L0,276Z',
        mirrorProjection(createFlatProjection(0, -230, -53.6)),
      ),
    ],
  },
  scarf: {
    stitchWidth: 11,
    placements: placeOnce(4),
    pieces: [
      createFringe(-212, 226, 8),
      createFringe(22, 276, 8),
      createPiece(
        'lining',
        'M-170,-300 Q0,-390 170,-300 L150,-170 H-150Z',
        createFlatProjection(0, 0, 90),
      ),
      createPiece(
        'pattern',
        'M-180,-200 H4 Q-4,40 -16,240 H-218 Q-204,20 -180,-200Z',
        createFlatProjection(-100, -140, 3),
      ),
      createPiece(
        'pattern',
        'M-6,-200 H180 Q206,40 218,290 H16 Q10,40 -6,-200Z',
        createFlatProjection(96, -120, -3),
      ),
      createPiece(
        'pattern',
        'M-168,-306 C-130,-196 130,-196 168,-306 Q246,-270 240,-170 C190,10 -190,10 -240,-170 Q-246,-270 -168,-306Z',
        (x, y) => [
          Math.sqrt(x * x + (y + 390) ** 2) - 262,
          Math.atan2(x, y + 390) * 260 + 240,
        ],
      ),
    ],
  },
  cowl: {
    stitchWidth: 15,
    placements: placeOnce(-3),
    pieces: [
      createPiece(
        'lining',
        'M-262,-220 C-220,-312 220,-312 262,-220 L200,-100 H-200Z',
      ),
      createPiece(
        'ribbing',
        'M-284,170 H284 L286,236 Q0,356 -286,236Z',
        createTubeProjection(0, 280, 60),
      ),
      createPiece(
        'ribbing',
        'M-264,-224 Q0,-104 264,-224 L268,-80 H-268Z',
        createTubeProjection(0, 270, 60),
      ),
      createPiece(
        'pattern',
        'M-270,-174 Q0,-54 270,-174 Q300,-80 286,0 Q306,100 290,186 Q0,306 -290,186 Q-304,90 -284,10 Q-298,-90 -270,-174Z',
        createTubeProjection(-160, 280, 60),
      ),
    ],
  },
} satisfies Record<string, Garment>;
