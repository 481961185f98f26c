import { differenceCiede2000 } from 'culori/fn';
import { convertHexToLab } from './distance.ts';
import { SWATCH_COLORS } from './names.ts';

/** A color between two swatches belongs to both if their distances differ by at most this. */
const SWATCH_MARGIN = 2;

/** Further shades of some swatches: bright, pale or dark colors whose nearest swatch has another name. */
const EXTRA_SHADES = [
  { name: 'Red', hex: '#E80A1E' },
  { name: 'Orange', hex: '#FF5A1E' },
  { name: 'Leaf green', hex: '#4CD23C' },
  { name: 'Sky blue', hex: '#BCDCF2' },
  { name: 'Denim', hex: '#1F3FD0' },
  { name: 'Navy', hex: '#10107A' },
  { name: 'Purple', hex: '#8A2BE2' },
  { name: 'Purple', hex: '#41204E' },
];

const getDistance = differenceCiede2000();

function toLabColor(hex: string) {
  return { mode: 'lab65' as const, ...convertHexToLab(hex) };
}

const SHADES = [...SWATCH_COLORS, ...EXTRA_SHADES].map(({ name, hex }) => ({
  name,
  color: toLabColor(hex),
}));

/** The names of the swatches that a person would file `hex` under: the nearest by CIEDE2000, and any almost as near. */
export function listSwatchNames(hex: string): string[] {
  const color = toLabColor(hex);
  const distances = SHADES.map(shade => getDistance(color, shade.color));
  const maxDistance = Math.min(...distances) + SWATCH_MARGIN;
  const shades = SHADES.filter(
    (_shade, index) => distances[index] <= maxDistance,
  );
  return [...new Set(shades.map(shade => shade.name))];
}
