import { getColorName } from '@woolgather/domain/color/names';
import type { PreviewYarn } from '@woolgather/domain/stash/records';
import type { FiberContent } from '@woolgather/domain/yarn/fiber';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { joinFacts, t, tPlural } from '../../i18n';

/** What a row shows of a stash yarn, or of one that is about to be imported. */
export type YarnDescription = Pick<
  PreviewYarn,
  | 'colorHex'
  | 'colorName'
  | 'colorGuessed'
  | 'brand'
  | 'name'
  | 'weight'
  | 'yardsPerSkein'
  | 'skeins'
> &
  Partial<
    Pick<PreviewYarn, 'colorPattern' | 'extraColorHexes' | 'weightGuessed'>
  >;

const MIN_DISPLAYED_SKEINS = 0.01;

export function getYarnTitle({
  colorName,
  colorHex,
}: Partial<Pick<YarnDescription, 'colorName' | 'colorHex'>>): string {
  return colorName || t(colorHex ? getColorName(colorHex) : 'Unnamed color');
}

/** The brand and the yarn's name, such as "Cascade 220". Empty if neither is known. */
export function getProductName({
  brand,
  name,
}: Pick<YarnDescription, 'brand' | 'name'>): string {
  return `${brand} ${name}`.trim();
}

/** Formats as "Merino, nylon", largest part first. Empty when unknown. */
export function formatFiberNames(fiber: FiberContent): string {
  return Object.keys(fiber)
    .sort((first, second) => fiber[second] - fiber[first])
    .join(', ')
    .replace(/^./u, letter => letter.toUpperCase());
}

export function formatSkeins(skeins: number): string {
  const count = Math.max(Number(skeins.toFixed(2)), MIN_DISPLAYED_SKEINS);
  return skeins === 0
    ? t('Used up')
    : tPlural(count, '{{count}} skein', '{{count}} skeins');
}

/** Says that the color is a guess or is missing. Undefined for a confirmed color. */
export function getColorCaveat({
  colorHex,
  colorGuessed,
}: Pick<YarnDescription, 'colorHex' | 'colorGuessed'>): string | undefined {
  if (colorHex === null) {
    return t('No color yet');
  }
  return colorGuessed ? t('Color guessed') : undefined;
}

export function formatWeight({
  weight,
  weightGuessed,
}: Pick<YarnDescription, 'weight' | 'weightGuessed'>): string {
  const name = weight ? t(YARN_WEIGHT_LABELS[weight].name) : '';
  return name && weightGuessed ? t('{{name}} (guess)', { name }) : name;
}

export function getYarnFacts(yarn: YarnDescription): string {
  return joinFacts([
    formatWeight(yarn),
    yarn.skeins !== null && formatSkeins(yarn.skeins),
    getColorCaveat(yarn),
  ]);
}
