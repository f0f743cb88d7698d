import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { User } from '@/core/account/user';
import { InvalidInput } from '@/core/errors';
import type { HealthImport } from '@/core/health/csv';
import { healthReadingModel, type HealthReading } from '@/core/health/reading';
import { recordId } from '@/core/models/fields';
import { parseFields } from '@/core/models/model';
import { toIso } from '@/core/time';
import type { Unit } from '@/core/units';
import { RowReader, type Found } from './measures';
import { readDate, readMoment, startsWithDay, type Moment } from './moments';
import { readTable } from './table';

const ROWS_PER_TURN = 500;
const MAX_READINGS = 300_000;
const MAX_SKIPPED = 10_000;

interface Reader {
  user: Pick<User, 'id' | 'units'>;
  timeZone: string;
  now: number;
}

/** Our own export carries ids. Otherwise a reading's kind, time and value name it, whichever file brings it. */
function idOf(row: RowReader, { kind, value }: Found, moment: Moment): string {
  const given = row.cell('kind') && recordId.safeParse(row.cell('id').replace(/^'/, '')).data;
  return given || `csv-${createHash('sha256').update(`${kind} ${moment.written} ${value}`).digest('hex').slice(0, 32)}`;
}

function toReading(row: RowReader, found: Found, moment: Moment, { user, now }: Reader): HealthReading {
  const source = row.cell('source') === 'device' ? 'device' : 'manual';
  const fields = parseFields(
    healthReadingModel,
    { ...found, takenAt: toIso(moment.instant), source, imported: true },
    now,
  );
  return { id: idOf(row, found, moment), updatedAt: toIso(now), userId: user.id, ...fields };
}

/** Saves nothing. What cannot be read is listed with its row and the reason. */
export async function importReadings(bytes: Buffer, reader: Reader): Promise<HealthImport> {
  const { columns, width, rows } = readTable(bytes);
  const entries = rows.map(({ line, cells }) => {
    const row = new RowReader(columns, cells, reader.user.units);
    const when = `${row.cell('date')} ${row.cell('time')}`.replace(/\s+/g, ' ').trim();
    return { line, row, when, overflows: cells.slice(width).some(Boolean) };
  });
  const dayFirst = startsWithDay(entries.map(({ when }) => when));
  const hasDateRows = !columns.some(({ role }) => role === 'date');
  const readings = new Map<string, HealthReading>();
  const assumed = new Set<Unit>();
  const skipped: HealthImport['skipped'] = [];
  let dateAbove: string | undefined;

  for (const [index, { line, row, when, overflows }] of entries.entries()) {
    // Other people's requests go on while a large file is read.
    if (index % ROWS_PER_TURN === 0) await nextTurn();
    if (readings.size > MAX_READINGS || skipped.length > MAX_SKIPPED) {
      const cause =
        skipped.length > MAX_SKIPPED
          ? `Too many rows cannot be read. ${skipped[0]?.what}: ${skipped[0]?.why}`
          : 'This file has over 300,000 readings. Split it in two.';
      throw new InvalidInput({ file: cause });
    }
    const skip = (why: string): unknown => skipped.push({ what: `Row ${line}`, why });
    const roles = row.measured();
    if (!roles.length) {
      // Garmin puts a day on a row of its own, above that day's times.
      if (hasDateRows && when && !when.includes(':')) dateAbove = readDate(when, dayFirst);
      continue;
    }
    const moment = readMoment(when, { dayFirst, dateAbove, timeZone: reader.timeZone });
    if (overflows) skip('It has more cells than there are headings.');
    else if (!moment)
      skip(when ? `“${when.slice(0, 60)}” is not a full date. Write it as 2026-03-31 07:05.` : 'It has no date.');
    if (overflows || !moment) continue;
    for (const role of roles) {
      try {
        const found = row.read(role);
        if (!found) continue;
        const reading = toReading(row, found, moment, reader);
        if (readings.has(reading.id)) skip('It repeats an earlier row.');
        else readings.set(reading.id, reading);
        if (found.unitIsAssumed) assumed.add(found.unit);
      } catch (error) {
        if (!(error instanceof InvalidInput)) throw error;
        skip(error.message);
      }
    }
  }
  const changes = [...readings.values()].map((record) => ({ resource: healthReadingModel.resource, record }));
  return { changes, skipped, assumedUnits: [...assumed] };
}
