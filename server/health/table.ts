import Papa from 'papaparse';
import { InvalidInput } from '@/core/errors';
import type { ReadingKind } from '@/core/health/kinds';

export type Role = ReadingKind | 'fatMass' | 'date' | 'time' | 'kind' | 'value' | 'unit' | 'source' | 'id';

/** By heading, in lower case without its unit or punctuation. A scale's "water" is a percentage, so it is not here. */
const HEADINGS: [Role, RegExp][] = [
  ['date', /^(date|datetime|takenat|timestamp)$/],
  ['time', /^time$/],
  ['weight', /^(body)?weight$/],
  ['bodyFat', /^(body)?fat(ratio|percent(age)?)?$/],
  ['fatMass', /^fatmass$/],
  ['height', /^height$/],
  ['waist', /^waist$/],
  ['hip', /^hips?$/],
  ['chest', /^chest$/],
  ['heartRate', /^(heartrate|pulse)$/],
  ['temperature', /^(body)?temperature$/],
  ...(['kind', 'value', 'unit', 'source', 'id'] as const).map((role): [Role, RegExp] => [
    role,
    new RegExp(`^${role}$`),
  ]),
];
const NOT_MEASURES: Role[] = ['date', 'time', 'kind', 'unit', 'source', 'id'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;

export interface Column {
  role: Role;
  index: number;
  /** As the heading writes it. */
  unit: string;
}

export interface Table {
  columns: Column[];
  width: number;
  rows: { line: number; cells: string[] }[];
}

function columnsOf(headings: string[]): Column[] {
  const columns = headings.flatMap((heading, index) => {
    const bracketed = heading.slice(0, 100).replace(/[\s_/-](kg|lbs?|cm|in|%)\s*$/i, '($1)');
    const [, name = '', unit = ''] = /^([^([]*)[([]?([^)\]]*)/.exec(bracketed) ?? [];
    const key = name.toLowerCase().replace(/[^a-z]/g, '');
    const role = HEADINGS.find(([, pattern]) => pattern.test(key))?.[0];
    return role ? { role, index, unit: unit.trim() } : [];
  });
  return columns.filter((column) => columns.find(({ role }) => role === column.role) === column);
}

function isHeader(cells: string[]): boolean {
  const roles = columnsOf(cells).map(({ role }) => role);
  return (roles.includes('date') || roles.includes('time')) && roles.some((role) => !NOT_MEASURES.includes(role));
}

/** Finds the row of headings, under any title rows and with any usual delimiter. A row of units may follow it. */
export function readTable(bytes: Buffer): Table {
  const encoding = { 0xff: 'utf-16le', 0xfe: 'utf-16be' }[bytes[0] ?? 0] ?? 'utf-8';
  const text = new TextDecoder(encoding).decode(bytes).normalize('NFKC').replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const top = Papa.parse<string[]>(text, { delimiter, preview: HEADER_WITHIN_ROWS }).data;
    const at = top.findIndex(isHeader);
    const headings = top[at];
    if (!headings) continue;
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    const [broken] = errors;
    if (broken)
      throw new InvalidInput({
        file: `Row ${(broken.row ?? 0) + 1} has a stray quotation mark. Fix it and try again.`,
      });
    const rows = data
      .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => cell.trim()) }))
      .filter(({ line, cells }) => line > at + 1 && cells.some(Boolean));
    const unitCells = rows[0]?.cells.some((cell) => /\d/.test(cell)) ? undefined : rows.shift()?.cells;
    const columns = columnsOf(headings).map((column) => ({
      ...column,
      unit: column.unit || (unitCells?.[column.index] ?? '').replace(/[()[\]-]/g, ''),
    }));
    return { columns, width: headings.length, rows };
  }
  throw new InvalidInput({
    file: 'This file has no row of headings with a date and a measurement. Choose a CSV from openScale, Withings, Garmin or Smart Office.',
  });
}
