import type { Params } from '../http/recordRequests';
import { parseJsonParam, type Call } from '../http/route';
import { compilePattern } from '../model/patterns';
import type { StandInVersion } from '../types';

const DEFAULT_ROW_LIMIT = 50;

export type Row = Record<string, unknown>;

export interface GridFilter {
  field: string;
  type: 'string' | 'numeric' | 'boolean';
  value: string | number | boolean;
  comparison?: 'gt' | 'lt' | 'eq';
}

export function parseFilters(params: Params): GridFilter[] {
  const filters = parseJsonParam<GridFilter[]>(params.filter);
  return Array.isArray(filters) ? filters : [];
}

/** `gt` and `lt` are inclusive. */
function compileFilter(version: StandInVersion, filter: GridFilter): (row: Row) => boolean {
  const { field, type, value, comparison } = filter;
  if (type === 'string') {
    const matchText = compilePattern(version, String(value));
    return row => matchText(String(row[field] ?? ''));
  }
  switch (comparison) {
    case 'gt':
      return row => Number(row[field]) >= Number(value);
    case 'lt':
      return row => Number(row[field]) <= Number(value);
    default:
      return row => Number(row[field]) === Number(value);
  }
}

export function filterRows(version: StandInVersion, rows: Row[], filters: GridFilter[]): Row[] {
  const predicates = filters.map(filter => compileFilter(version, filter));
  return rows.filter(row => predicates.every(matchRow => matchRow(row)));
}

function compareValues(first: unknown, second: unknown): number {
  return typeof first === 'number' && typeof second === 'number'
    ? first - second
    : String(first ?? '').localeCompare(String(second ?? ''), 'en', { numeric: true });
}

export function sortRows(rows: Row[], { sort, dir }: Params): Row[] {
  if (!sort) {
    return rows;
  }
  const direction = dir === 'DESC' ? -1 : 1;
  return [...rows].sort((first, second) => direction * compareValues(first[sort], second[sort]));
}

/** A `limit` that is not a number, such as `all`, counts as 0. */
export function selectPage<Item>(
  items: Item[],
  params: Params,
  defaultLimit = DEFAULT_ROW_LIMIT,
): Item[] {
  const start = Number(params.start) || 0;
  const limit = params.limit === undefined ? defaultLimit : Number(params.limit) || 0;
  return items.slice(start, start + limit);
}

export function selectFields(row: Row, { list }: Params): Row {
  if (!list) {
    return row;
  }
  const fields = ['uuid', ...list.split(',')];
  return Object.fromEntries(Object.entries(row).filter(([field]) => fields.includes(field)));
}

/** `total` includes the rows that `isVisible` hides from the page. */
export function createGrid(
  { version, params }: Call,
  rows: Row[],
  isVisible: (row: Row) => boolean = () => true,
): object {
  const matchingRows = sortRows(filterRows(version, rows, parseFilters(params)), params);
  const entries = selectPage(matchingRows.filter(isVisible), params);
  return { entries: entries.map(row => selectFields(row, params)), total: matchingRows.length };
}

export function createKeyValueList(items: { uuid: string; name: string }[]): object {
  return { entries: items.map(({ uuid, name }) => ({ key: uuid, val: name })) };
}
