import { normalizeHex } from '@woolgather/domain/color/hex';
import { getColorName } from '@woolgather/domain/color/names';
import {
  MAX_EXTRA_COLORS,
  type ColorPattern,
} from '@woolgather/domain/stash/color-patterns';
import type { PreviewYarn } from '@woolgather/domain/stash/records';
import { guessColor } from './color-guess.ts';
import type { RowReader } from './row-reader.ts';
import { quoteCell } from './sheet.ts';

const PATTERN_WORDS: [ColorPattern, RegExp][] = [
  ['self_striping', /strip(e[sd]?|ing)\b|\bgradient\b/i],
  ['speckled', /\bspeckle[sd]?\b/i],
  [
    'variegated',
    /\b(variegated|multis?|multi-?colou?r(ed)?|rainbow|prints?|paints|hand ?painted)\b/i,
  ],
];

function readExactColor(row: RowReader): string | null {
  for (const { cell, column } of row.listValues('colorHex')) {
    const hex = normalizeHex(cell.text);
    if (hex) {
      return hex;
    }
    row.problems.push(
      `${column.header}: ${quoteCell(cell)} isn’t a color code`,
    );
  }
  // Outside a hex column, "#815" and "370010" are a maker's shade numbers.
  const code = [row.getText('colorName'), row.getText('colorNumber')].find(
    text => /^#[0-9a-f]{6}$/i.test(text),
  );
  return code ? normalizeHex(code) : null;
}

export function readColor(
  row: RowReader,
): Pick<PreviewYarn, 'colorHex' | 'colorName' | 'colorGuessed'> {
  const name = [...new Set(row.listTexts('colorName'))].join(', ');
  const family = row.getText('colorFamily');
  const label = name || row.getText('colorNumber') || family;
  const exactHex = readExactColor(row);
  if (exactHex) {
    const isNamed = label !== '' && label.toUpperCase() !== exactHex;
    return {
      colorHex: exactHex,
      colorName: isNamed ? label : getColorName(exactHex),
      colorGuessed: row.isYes('colorGuessed'),
    };
  }
  // In our export an empty hex is deliberate.
  const colorHex = row.getText('colorGuessed')
    ? null
    : guessColor(name, family);
  return { colorHex, colorName: label, colorGuessed: colorHex !== null };
}

/** Without a column for it, the pattern is taken from words such as "Stripes" in the names. */
export function readColorPattern(
  row: RowReader,
): Pick<PreviewYarn, 'colorPattern' | 'extraColorHexes'> {
  let text = row.getText('colorPattern');
  if (text === '') {
    row.assumedFields.push('colorPattern');
    const isOwnExport = row.getText('colorGuessed') !== '';
    text = isOwnExport
      ? ''
      : `${row.getText('name')} ${row.getText('colorName')} ${row.getText('colorFamily')}`;
  }
  return {
    colorPattern:
      PATTERN_WORDS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'solid',
    extraColorHexes: (
      row.getText('extraColorHexes').match(/#[0-9a-f]{6}\b/gi) ?? []
    )
      .slice(0, MAX_EXTRA_COLORS)
      .map(hex => hex.toUpperCase()),
  };
}
