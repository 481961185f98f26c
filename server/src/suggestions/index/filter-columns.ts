import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { foldText } from '@woolgather/domain/validation/text';
import { LIST_FILTERS, RANGE_FILTERS } from '../../feed/column-filters.ts';
import { getFiberTerms } from '../../feed/search-terms.ts';
import { projects } from '../../projects/projects.table.ts';
import { createIndexArray, type IndexArray } from './index-array.ts';

type Scalar = string | number | null;

/** Undefined when the filter is not set. */
type ValueTest<Value> = ((value: Value) => boolean) | undefined;

/** For each project of a block, the code of its value for one filter. */
export type FilterColumn = IndexArray;

export interface FilterTest {
  columnIndex: number;
  /** Holds 1 at each code whose value passes. */
  isAllowed: Uint8Array;
}

function createListTest(values: Scalar[] | undefined): ValueTest<Scalar> {
  return values && (value => values.includes(value));
}

function createRangeTest(
  minimum?: number,
  maximum?: number,
): ValueTest<Scalar> {
  return (minimum ?? maximum) === undefined
    ? undefined
    : value =>
        Number(value) >= (minimum ?? 0) &&
        Number(value) <= (maximum ?? Infinity);
}

export const COLUMN_FILTERS = [
  ...LIST_FILTERS.map(({ name, field }) => ({
    column: projects[field],
    createTest: (filters: ProjectFilters) => createListTest(filters[name]),
  })),
  ...RANGE_FILTERS.map(({ field, getBounds }) => ({
    column: projects[field],
    createTest: (filters: ProjectFilters) =>
      createRangeTest(...getBounds(filters)),
  })),
];

export interface FilterValues {
  /** In the order of `COLUMN_FILTERS`. */
  columnValues: Scalar[];
  fiberNames: string[];
}

/** Numbers distinct values, so that a search tests each once instead of once for each project. */
class Dictionary<Value> {
  private readonly codes = new Map<Scalar, number>();
  private readonly values: Value[] = [];

  getCode(key: Scalar, createValue: () => Value): number {
    const code = this.codes.get(key) ?? this.values.push(createValue()) - 1;
    this.codes.set(key, code);
    return code;
  }

  evaluateTest(test: ValueTest<Value>): Uint8Array | undefined {
    return (
      test && new Uint8Array(this.values.map(value => Number(test(value))))
    );
  }
}

function packCodes(codes: number[]): FilterColumn {
  const column = createIndexArray(
    codes.length,
    codes.reduce((maximum, code) => Math.max(maximum, code), 0),
  );
  column.set(codes);
  return column;
}

/** Encodes projects and filters alike: a column for each of `COLUMN_FILTERS`, then one for fiber. */
export class FilterEncoder {
  private readonly dictionaries = COLUMN_FILTERS.map(
    () => new Dictionary<Scalar>(),
  );
  private readonly fiberDictionary = new Dictionary<string[]>();

  encodeProjects(rows: FilterValues[]): FilterColumn[] {
    const columns = this.dictionaries.map((dictionary, index) =>
      rows.map(({ columnValues }) =>
        dictionary.getCode(columnValues[index], () => columnValues[index]),
      ),
    );
    const fiberColumn = rows.map(({ fiberNames }) =>
      this.fiberDictionary.getCode(
        [...new Set(fiberNames)].sort().join('\0'),
        () => getFiberTerms(fiberNames),
      ),
    );
    return [...columns, fiberColumn].map(packCodes);
  }

  /** The tests hold only for the projects encoded so far. */
  encodeFilters(filters: ProjectFilters): FilterTest[] {
    const fibers = filters.fiber?.map(foldText);
    return [
      ...this.dictionaries.map((dictionary, index) =>
        dictionary.evaluateTest(COLUMN_FILTERS[index].createTest(filters)),
      ),
      this.fiberDictionary.evaluateTest(
        fibers && (terms => fibers.some(fiber => terms.includes(fiber))),
      ),
    ].flatMap((isAllowed, columnIndex) =>
      isAllowed ? [{ columnIndex, isAllowed }] : [],
    );
  }
}

export function passesFilters(
  tests: FilterTest[],
  columns: FilterColumn[],
  projectIndex: number,
): boolean {
  return tests.every(
    ({ columnIndex, isAllowed }) =>
      isAllowed[columns[columnIndex][projectIndex]],
  );
}

/** The indexes for which `passesFilters` holds. Narrowing a column at a time, with no branch, is many times faster. */
export function listPassingProjects(
  tests: FilterTest[],
  columns: FilterColumn[],
  projectCount: number,
): number[] {
  const indexes = new Array<number>(projectCount);
  for (let index = 0; index < projectCount; index++) {
    indexes[index] = index;
  }
  for (const { columnIndex, isAllowed } of tests) {
    const codes = columns[columnIndex];
    let keptCount = 0;
    for (let position = 0; position < indexes.length; position++) {
      const index = indexes[position];
      indexes[keptCount] = index;
      keptCount += isAllowed[codes[index]];
    }
    indexes.length = keptCount;
  }
  return indexes;
}
