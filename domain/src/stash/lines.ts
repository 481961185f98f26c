import { createListSearch } from '../search/list-search.ts';
import { groupByLabel } from '../suggestions/labels.ts';
import { foldText } from '../validation/text.ts';
import { coversLength } from '../yarn/length.ts';
import type { YarnWeight } from '../yarn/weights.ts';
import { getFreeYards, isUsedUp } from './quantity.ts';
import type { StashYarn } from './records.ts';

const MAX_BRAND_COMPLETIONS = 2;
const MAX_LINE_COMPLETIONS = 4;

interface YarnNeed {
  weight: YarnWeight;
  yardsNeeded: number;
}

export interface RankedLine {
  yarns: StashYarn[];
  freeYards: number;
  /** The number of projects for which the line has a yarn that the lines with more length leave open. */
  projectCount: number;
}

/** A line is one brand, name and weight, in any color. */
export function groupByLine(yarns: readonly StashYarn[]): StashYarn[][] {
  const groups = groupByLabel(
    yarns.map(yarn => ({ yarn })),
    'line',
  );
  return [...groups.values()].map(items => items.map(({ yarn }) => yarn));
}

export function lacksFiber(yarn: Pick<StashYarn, 'fiber'>): boolean {
  return Object.keys(yarn.fiber).length === 0;
}

export function listLinesWithoutFiber(
  yarns: readonly StashYarn[],
): StashYarn[][] {
  return groupByLine(yarns.filter(yarn => lacksFiber(yarn) && !isUsedUp(yarn)));
}

/** Orders by how many of `projects` each line adds a yarn to, and then by free length. */
export function rankLines(
  lines: StashYarn[][],
  projects: readonly { yarns: readonly YarnNeed[] }[],
): RankedLine[] {
  const openNeedsByProject = projects.map(project =>
    [...project.yarns].sort(
      (first, second) => second.yardsNeeded - first.yardsNeeded,
    ),
  );

  /** Removes from each project the largest need that `yards` of `weight` covers. Returns how many it removed. */
  function claimNeeds(weight: YarnWeight, yards: number): number {
    let count = 0;
    for (const needs of openNeedsByProject) {
      const index = needs.findIndex(
        need => need.weight === weight && coversLength(yards, need.yardsNeeded),
      );
      if (index >= 0) {
        needs.splice(index, 1);
        count += 1;
      }
    }
    return count;
  }

  return lines
    .map(yarns => ({
      yarns,
      longestYards: Math.max(...yarns.map(getFreeYards)),
    }))
    .sort((first, second) => second.longestYards - first.longestYards)
    .map(({ yarns, longestYards }) => ({
      yarns,
      freeYards: yarns.reduce((sum, yarn) => sum + getFreeYards(yarn), 0),
      projectCount: claimNeeds(yarns[0].weight, longestYards),
    }))
    .sort(
      (first, second) =>
        second.projectCount - first.projectCount ||
        second.freeYards - first.freeYards,
    );
}

type YarnLabel = Pick<StashYarn, 'brand' | 'name'>;

export interface LabelCompletions {
  brands: string[];
  /** One yarn of each matching line. */
  yarns: StashYarn[];
}

const searchLabels = createListSearch<StashYarn>(yarn => [
  yarn.brand,
  yarn.name,
]);

/** One yarn of each named line, preferring one whose fiber is known. */
export function listLineTemplates(yarns: readonly StashYarn[]): StashYarn[] {
  return groupByLine(yarns.filter(yarn => yarn.brand || yarn.name)).map(
    line => line.find(yarn => !lacksFiber(yarn)) ?? line[0],
  );
}

/** `templates` is the result of `listLineTemplates`. */
export function completeLabel(
  templates: readonly StashYarn[],
  { brand, name }: YarnLabel,
): LabelCompletions {
  const typedText = `${brand} ${name}`.trim();
  const matches = typedText ? searchLabels(templates, typedText) : [];
  const brands = [...new Set(matches.map(yarn => yarn.brand))].filter(
    known =>
      !name && known !== brand && foldText(known).includes(foldText(brand)),
  );
  return {
    brands: brands.slice(0, MAX_BRAND_COMPLETIONS),
    yarns: matches.filter(yarn => yarn.name).slice(0, MAX_LINE_COMPLETIONS),
  };
}
