import type { FiberContent } from './fiber.ts';

export const FIBER_KINDS = ['animal', 'plant', 'synthetic'] as const;
export type FiberKind = (typeof FIBER_KINDS)[number];

// In the order of testing, since "bamboo silk" and "acrylic wool" come from no animal.
// Regenerated cellulose, such as viscose, drapes and stretches as a plant fiber does.
const NAME_PATTERNS: [FiberKind, RegExp][] = [
  [
    'plant',
    /cotton|linen|flax|hemp|ramie|jute|nettle|raffia|paper|bamboo|viscose|rayon|modal|lyocell|tencel|cupro|seacell|soy|banana/,
  ],
  [
    'synthetic',
    /acryl|nylon|poly|elastane|spandex|lycra|microfib|lurex|stellina|metallic|\bpbt\b/,
  ],
  [
    'animal',
    /wool|merino|alpaca|suri|mohair|cashmere|angora|silk|\byak\b|camel|llama|possum|qiviut|bison|mink|\bbfl\b|leicester|shetland|corriedale|polwarth|targhee|rambouillet|gotland|cormo/,
  ],
];

/** The kind that has the largest share. Null when the content is unknown, or most of it has no known kind. */
export function getFiberKind(fiber: FiberContent): FiberKind | null {
  const percents = { animal: 0, plant: 0, synthetic: 0, unknown: 0 };
  for (const [name, percent] of Object.entries(fiber)) {
    const match = NAME_PATTERNS.find(([, pattern]) => pattern.test(name));
    percents[match?.[0] ?? 'unknown'] += percent;
  }
  const largestKind = FIBER_KINDS.reduce((largest, kind) =>
    percents[kind] > percents[largest] ? kind : largest,
  );
  return percents[largestKind] > percents.unknown ? largestKind : null;
}
