import type { SuggestionFilters } from '@woolgather/domain/suggestions/requests';
import { foldText } from '@woolgather/domain/validation/text';
import { convertToCentiyards } from '@woolgather/domain/yarn/length';
import type { Column } from 'drizzle-orm';
import { getFiberTerms } from '../../feed/search-terms.ts';
import { projects } from '../../projects/projects.table.ts';

type Scalar = string | number | null;

/** Undefined when the filter is not set. */
type ValueTest<Value> = ((value: Value) => boolean) | undefined;

/** For each project of a block, the code of its value for one filter. */
export type FilterColumn = Uint16Array | Uint32Array;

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

export const COLUMN_FILTERS: {
  column: Column;
  createTest(filters: SuggestionFilters): ValueTest<Scalar>;
}[] = [
  {
    column: projects.craft,
    createTest: filters => createListTest(filters.craft),
  },
  {
    column: projects.difficulty,
    createTest: filters => createListTest(filters.difficulty),
  },
  {
    column: projects.needleMm,
    createTest: filters =>
      createRangeTest(filters.needleMin, filters.needleMax),
  },
  {
    column: projects.totalYards,
    createTest: filters =>
      createRangeTest(
        ...[filters.yardsMin, filters.yardsMax].map(
          yards => yards && convertToCentiyards(yards) / 100,
        ),
      ),
  },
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
  return codes.every(code => code < 2 ** 16)
    ? new Uint16Array(codes)
    : new Uint32Array(codes);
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
  encodeFilters(filters: SuggestionFilters): FilterTest[] {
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
  for (let index = 0; index < tests.length; index++) {
    const { columnIndex, isAllowed } = tests[index];
    if (isAllowed[columns[columnIndex][projectIndex]] === 0) {
      return false;
    }
  }
  return true;
}
