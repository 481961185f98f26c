import { createRange, getNoise } from './noise.ts';
import { GRANNY_SQUARE_SIZE } from './textures.ts';

/** The width and height of a picture in drawing units. Coordinates are measured from its center. */
export const CANVAS_SIZE = 900;

/** Maps a point to its distance across and down the fabric. */
type Projection = (x: number, y: number) => [number, number];

export type Fabric =
  'pattern' | 'plain' | 'ribbing' | 'edging' | 'pile' | 'lining';

export interface Piece {
  fabric: Fabric;
  /** An SVG path. */
  outline: string;
  project: Projection;
}

export interface Placement {
  x: number;
  y: number;
  degrees: number;
  isMirrored?: boolean;
}

export interface Garment {
  stitchWidth: number;
  /** Back to front. */
  pieces: Piece[];
  /** One for each copy, so two for a pair. */
  placements: Placement[];
  buttonPositions?: [number, number][];
}

function createFlatProjection(
  originX = 0,
  originY = 0,
  degrees = 0,
): Projection {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return (x, y) => [
    (x - originX) * cosine + (y - originY) * sine,
    (y - originY) * cosine - (x - originX) * sine,
  ];
}

/** Rows are arcs around (0, `centerY`) from `startRadius` outward. Stitches have their true width at `gaugeRadius`. */
function createRoundProjection(
  centerY: number,
  startRadius: number,
  gaugeRadius: number,
): Projection {
  return (x, y) => [
    Math.atan2(x, y - centerY) * gaugeRadius,
    Math.sqrt(x * x + (y - centerY) ** 2) - startRadius,
  ];
}

/** Stitches narrow toward the sides of a tube, and rows dip by `sag` at its middle. */
function createTubeProjection(
  top: number,
  radius: number,
  sag: number,
): Projection {
  return (x, y) => [
    x * (1 + 0.16 * (x / radius) ** 2),
    y - top - sag * (1 - (x / radius) ** 2),
  ];
}

function mirrorProjection(project: Projection): Projection {
  return (x, y) => project(Math.abs(x), y);
}

/** Adds the reflection of an outline whose points are written `x,y`. */
function mirrorOutline(outline: string): string {
  return `${outline} ${outline.replace(/(-?\d+),/g, (_, x) => `${-x},`)}`;
}

function createPiece(
  fabric: Fabric,
  outline: string,
  project = createFlatProjection(),
): Piece {
  return { fabric, outline, project };
}

function createPiecePair(
  fabric: Fabric,
  outline: string,
  project = createFlatProjection(),
): Piece {
  return createPiece(fabric, mirrorOutline(outline), mirrorProjection(project));
}

function createFringe(left: number, top: number, tasselCount: number): Piece {
  const tassels = createRange(tasselCount).map(index => {
    const sway = Math.round(getNoise(index, left) * 14) - 9;
    return `M${left + index * 25},${top} l${sway},84 l21,2 l${-sway - 6},-86Z`;
  });
  return createPiece('pile', tassels.join(' '));
}

function placeOnce(degrees = 0): Placement[] {
  return [{ x: 0, y: 0, degrees }];
}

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

export const GARMENTS = {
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
