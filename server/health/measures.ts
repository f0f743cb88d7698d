import { InvalidInput } from '@/core/errors';
import { parseAmount } from '@/core/health/decimal';
import { isReadingKind, READING_KINDS, unitFor, type ReadingKind } from '@/core/health/kinds';
import type { Measurement } from '@/core/health/reading';
import { roundTo, toMetric, UNITS, type Unit, type UnitSystem } from '@/core/units';
import type { Column, Role } from './table';

const SPELLINGS = new Map<string, Unit>([
  ...UNITS.map((unit): [string, Unit] => [unit.toLowerCase(), unit]),
  ['lbs', 'lb'],
  ['kgs', 'kg'],
  ['inches', 'in'],
]);
const EMPTY = /^(-*|[–—]|#?n\/?a|null|nan|none)$/i;

export interface Found extends Measurement {
  unitIsAssumed: boolean;
}

/** Reads the measurements of one row. Each throws `InvalidInput` on its own, so that a bad cell loses no other. */
export class RowReader {
  constructor(
    private readonly columns: Column[],
    private readonly cells: string[],
    private readonly system: UnitSystem,
  ) {}

  cell(role: Role): string {
    const text = this.cells[this.column(role)?.index ?? -1] ?? '';
    return EMPTY.test(text) ? '' : text;
  }

  /** The columns that hold something to read. */
  measured(): Role[] {
    const roles = this.columns.map(({ role }) => role).filter((role) => this.cell(role));
    if (this.column('kind')) return roles.filter((role) => role === 'value');
    return roles.filter((role) => isReadingKind(role) || (role === 'fatMass' && !this.cell('bodyFat')));
  }

  /** Undefined where a scale wrote zero for "not measured". */
  read(role: Role): Found | undefined {
    if (role === 'value') return this.quantity(role, this.namedKind(), this.cell('unit'));
    const found = this.quantity(role, isReadingKind(role) ? role : 'weight');
    if (found.value === 0) return undefined;
    const isFatMass = role === 'fatMass' || (role === 'bodyFat' && ['kg', 'lb'].includes(found.unit));
    if (!isFatMass) return found;
    const weight = this.quantity('weight', 'weight');
    const share =
      toMetric(found.value, found.unitIsAssumed ? weight.unit : found.unit) / toMetric(weight.value, weight.unit);
    return { kind: 'bodyFat', value: roundTo(share * 100, 1), unit: '%', unitIsAssumed: false };
  }

  private column(role: Role): Column | undefined {
    return this.columns.find((column) => column.role === role);
  }

  private namedKind(): ReadingKind {
    const name = this.cell('kind');
    const kind = READING_KINDS.find((known) => known.toLowerCase() === name.toLowerCase());
    if (!kind) throw new InvalidInput({ kind: `“${name.slice(0, 40)}” is not a kind of reading.` });
    return kind;
  }

  private quantity(role: Role, kind: ReadingKind, unitBeside = ''): Found {
    const text = this.cell(role).slice(0, 40);
    const [, number = '', exponent = 0, suffix = ''] = /^([\d.,+-]*)(?:e([+-]?\d+))?\s*(.*)$/is.exec(text) ?? [];
    const written = suffix || unitBeside || this.column(role)?.unit;
    const value = Number(`${parseAmount(number, kind)}e${exponent}`);
    if (Number.isNaN(value))
      throw new InvalidInput({ value: text ? `“${text}” is not a number.` : `The ${role} is missing.` });
    const unit = written ? SPELLINGS.get(written.toLowerCase().replace(/[°\s.]/g, '')) : unitFor(kind, this.system);
    if (!unit) throw new InvalidInput({ unit: `“${written?.slice(0, 40)}” is not a unit that can be read.` });
    return { kind, value, unit, unitIsAssumed: !written && unitFor(kind, 'metric') !== unitFor(kind, 'imperial') };
  }
}
