import { createHash } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { InvalidInput } from '@/core/errors';
import { recordId } from '@/core/models/fields';
import { parseFields, type Model } from '@/core/models/model';
import { OWN_UID_SUFFIX, type CalendarImport } from '@/core/plan/calendar-file';
import { eventModel } from '@/core/plan/event';
import { todoModel } from '@/core/plan/todo';
import { toIso } from '@/core/time';
import { Refusal } from '../http/errors';
import { readBlocks, Unreadable, type Block } from './ics/blocks';
import { readEvent } from './ics/events';
import { readTodo } from './ics/todos';
import { isCancelled, shortened } from './ics/values';
import { Zones } from './ics/zones';

const MAX_BLOCKS = 100_000;
const TURN_MS = 20;
const TIME_LIMIT_MS = 60_000;

const OTHER_KINDS: Partial<Record<string, string>> = { VJOURNAL: 'Journal entry', VFREEBUSY: 'Free/busy times' };

interface Item {
  key: string;
  block: Block;
  overrides: Block[];
}

function idFor(key: string): string {
  const own = key.endsWith(OWN_UID_SUFFIX) ? recordId.safeParse(key.slice(0, -OWN_UID_SUFFIX.length)).data : undefined;
  return own ?? `ics-${createHash('sha256').update(key).digest('hex').slice(0, 32)}`;
}

const nameOf = (block: Block): string => shortened(block.text('SUMMARY') || (OTHER_KINDS[block.name] ?? block.name), 100);
const sequenceOf = (block: Block): number => Number(block.text('SEQUENCE')) || 0;

function fingerprint(block: Block): string {
  return JSON.stringify(['SUMMARY', 'DTSTART', 'DTEND', 'DUE', 'RRULE', 'LOCATION', 'DESCRIPTION'].map((name) => block.lines.get(name)));
}

/** Joins each series to its changed dates, in whatever order they come. The highest SEQUENCE of a UID wins. */
function itemsOf(blocks: Block[], skip: (block: Block, why: string) => void): Item[] {
  const items = new Map<string, Item>();
  const add = (key: string, block: Block): void => {
    const earlier = items.get(`${block.name} ${key}`)?.block;
    // Some tools give unrelated events one UID.
    if (earlier && sequenceOf(earlier) === sequenceOf(block) && fingerprint(earlier) !== fingerprint(block))
      return add(`${key} ${fingerprint(block)}`, block);
    if (earlier) skip(earlier, 'The file holds it twice. The later version was kept.');
    items.set(`${block.name} ${key}`, { key, block, overrides: [] });
  };
  const ordered = blocks.toSorted((a, b) => sequenceOf(a) - sequenceOf(b));
  const isOverride = (block: Block): boolean => block.lines.has('RECURRENCE-ID');
  for (const block of ordered) if (!isOverride(block)) add(block.text('UID') || fingerprint(block), block);
  for (const block of ordered.filter(isOverride)) {
    const series = block.name === 'VEVENT' ? items.get(`VEVENT ${block.text('UID')}`) : undefined;
    if (series) series.overrides.push(block);
    else add(`${block.text('UID')} ${block.text('RECURRENCE-ID')}`, block);
  }
  return [...items.values()];
}

/** Reads a file into changes that can be pushed as they are. One bad item never stops the rest. */
export async function importCalendar(file: Buffer, timeZone: string, now: number): Promise<CalendarImport> {
  const blocks = readBlocks(file);
  if (!blocks) throw new InvalidInput({ file: 'This is not a calendar file. Choose one that ends in .ics, unzipped.' });
  const tooMuch = new Refusal(422, 'too_much', 'This calendar holds too much. Export a shorter period.');
  if (blocks.length > MAX_BLOCKS) throw tooMuch;

  const { changes, skipped }: CalendarImport = { changes: [], skipped: [] };
  const skip = (block: Block, why: string): void => void skipped.push({ what: nameOf(block), why });
  const zones = new Zones(blocks, timeZone, new Date(now).getUTCFullYear());

  function keep(resource: 'events' | 'todos', model: Model, key: string, draft: unknown): void {
    changes.push({ resource, record: { id: idFor(key), updatedAt: toIso(now), ...parseFields(model, draft, now) } });
  }

  function read({ key, block, overrides }: Item): void {
    if (!block.isClosed) throw new Unreadable('The file ends in the middle of it.');
    if (isCancelled(block)) throw new Unreadable('It is cancelled.');
    if (block.name === 'VTODO') return keep('todos', todoModel, key, readTodo(block, zones));
    const events = readEvent(block, overrides, zones, (why) => skip(block, why));
    events.forEach((event, part) => keep('events', eventModel, part ? `${key} ${part}` : key, event));
  }

  const isWanted = ({ name }: Block): boolean => name === 'VEVENT' || name === 'VTODO';
  const started = performance.now();
  let turnStarted = started;
  for (const item of itemsOf(blocks.filter(isWanted), skip)) {
    try {
      read(item);
    } catch (error) {
      const isExplained = error instanceof Unreadable || error instanceof InvalidInput;
      if (!isExplained && !(error instanceof RangeError)) throw error;
      skip(item.block, isExplained ? error.message : 'Its dates are out of range.');
    }
    if (performance.now() - turnStarted < TURN_MS) continue;
    // Other members' requests get their turn during a large file.
    await breathe();
    turnStarted = performance.now();
    if (turnStarted - started > TIME_LIMIT_MS) throw tooMuch;
  }
  for (const block of blocks) if (!isWanted(block) && block.name !== 'VTIMEZONE') skip(block, 'Only events and to-dos are imported.');
  for (const name of zones.unknown)
    skipped.push({ what: `Time zone “${name}”`, why: 'It is not known, so its times were read on your own clock.' });
  return { changes, skipped };
}
