import { MINUTE_MS, shiftDate, toInstant, toLocal, weekdayOf } from '../time';
import type { Occurrence } from './occurrence';

export const DAY_MINUTES = 1440;
/** A shorter event is drawn this long, so that it can be read and tapped. */
const SHORTEST_BLOCK_MIN = 30;

export interface Block {
  occurrence: Occurrence;
  /** Minutes on the day's clock. */
  top: number;
  bottom: number;
  lane: number;
  lanes: number;
}

export interface DayLayout {
  date: string;
  allDay: Occurrence[];
  blocks: Block[];
  /** How many events found no room. */
  hidden: number;
}

export function datesFrom(first: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftDate(first, index));
}

export function weekStart(date: string, firstWeekday: number): string {
  return shiftDate(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

export const midnight = (date: string, zone: string): number => toInstant(date, '00:00', zone);

/** The timed occurrences that share a moment with another. They must come earliest first. */
export function overlapping(occurrences: Occurrence[]): Set<Occurrence> {
  const flagged = new Set<Occurrence>();
  let furthest: Occurrence | undefined;
  for (const occurrence of occurrences) {
    if (occurrence.allDay) continue;
    if (furthest && occurrence.startMs < furthest.endMs) flagged.add(occurrence).add(furthest);
    if (!furthest || occurrence.endMs > furthest.endMs) furthest = occurrence;
  }
  return flagged;
}

function inLanes(spans: Omit<Block, 'lane' | 'lanes'>[], maxLanes: number): Block[] {
  const blocks: Block[] = [];
  let cluster: Block[] = [];
  let laneEnds: number[] = [];
  for (const span of spans) {
    if (laneEnds.every((end) => end <= span.top)) [cluster, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= span.top);
    const lane = free < 0 ? laneEnds.length : free;
    if (lane >= maxLanes) continue;
    laneEnds[lane] = span.bottom;
    const block = { ...span, lane, lanes: 0 };
    blocks.push(block);
    cluster.push(block);
    for (const member of cluster) member.lanes = laneEnds.length;
  }
  return blocks;
}

/** Puts overlaps side by side. What exceeds `room` is counted and not drawn, so that a crowded day stays quick. */
export function layOutDay(
  date: string,
  occurrences: Occurrence[],
  zone: string,
  room: { lanes: number; allDay: number },
): DayLayout {
  const [from, to] = [midnight(date, zone), midnight(shiftDate(date, 1), zone)];
  const minuteOf = (ms: number): number => {
    if (ms <= from || ms >= to) return ms <= from ? 0 : DAY_MINUTES;
    if (to - from === DAY_MINUTES * MINUTE_MS) return (ms - from) / MINUTE_MS;
    return Date.parse(`1970-01-01T${toLocal(ms, zone).time}Z`) / MINUTE_MS;
  };
  const today = occurrences.filter(({ startMs, endMs }) => startMs < to && endMs > from);
  const spans = today
    .filter(({ allDay }) => !allDay)
    .map((occurrence) => {
      const top = Math.min(minuteOf(occurrence.startMs), DAY_MINUTES - SHORTEST_BLOCK_MIN);
      return { occurrence, top, bottom: Math.max(minuteOf(occurrence.endMs), top + SHORTEST_BLOCK_MIN) };
    })
    .sort((a, b) => a.top - b.top);
  const allDay = today.filter((occurrence) => occurrence.allDay).slice(0, room.allDay);
  const blocks = inLanes(spans, room.lanes);
  return { date, allDay, blocks, hidden: today.length - allDay.length - blocks.length };
}
