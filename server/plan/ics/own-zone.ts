import { datesBetween, recurrenceRule } from '@/core/plan/recurrence';
import { dateOfStamp } from '@/core/plan/recurrence-rule';
import { HOUR_MS, MINUTE_MS, zoneOffset } from '@/core/time';
import type { Block } from './blocks';

/** Compares a file's own VTIMEZONE with named zones, since a series needs a name that every phone knows. */

interface Change {
  at: number;
  offset: number;
}

const MAX_RULES = 8;
const MARGIN_MS = 2 * HOUR_MS;

export function offsetFrom(text: string): number | undefined {
  const [, sign, hours, minutes = '0'] = /([+-])(\d\d?)[:.]?(\d\d)?/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS) : undefined;
}

function changesUpTo(definition: Block, year: number): Change[] {
  let rules = 0;
  return definition.children
    .toReversed()
    .flatMap((observance) => {
      const [from, offset] = [offsetFrom(observance.text('TZOFFSETFROM')), offsetFrom(observance.text('TZOFFSETTO'))];
      const start = observance.text('DTSTART');
      const first = dateOfStamp(start);
      if (offset === undefined || Number.isNaN(Date.parse(first))) return [];
      const rule = recurrenceRule.safeParse(observance.text('RRULE').replace(/;BY(HOUR|MINUTE)=\d+/g, '')).data;
      const isWalked = rule?.includes('YEARLY') && (rules += 1) <= MAX_RULES;
      const dates = [
        first,
        ...observance.all('RDATE').flatMap(({ value }) => value.split(',').map(dateOfStamp)),
        ...(rule && isWalked ? datesBetween(rule, first, `${year - 1}-01-01`, `${year}-12-31`, 2) : []),
      ];
      const time = Number(start.slice(9, 11)) * HOUR_MS + Number(start.slice(11, 13)) * MINUTE_MS;
      return dates.map((date) => ({ at: Date.parse(date) + time - (from ?? offset), offset }));
    })
    .filter(({ at }) => at < Date.UTC(year + 1, 0))
    .sort((a, b) => a.at - b.at);
}

/** The definition's offsets in each month of a year and around each clock change. */
export function offsetSamples(definition: Block, year: number): Change[] {
  const changes = changesUpTo(definition, year);
  const inYear = changes.filter(({ at }) => at >= Date.UTC(year, 0)).slice(0, MAX_RULES);
  const moments = [
    ...Array.from({ length: 12 }, (_, month) => Date.UTC(year, month, 15)),
    ...inYear.flatMap(({ at }) => [at - MARGIN_MS, at + MARGIN_MS]),
  ];
  return moments.flatMap((at) => {
    const offset = (changes.findLast((change) => change.at <= at) ?? changes[0])?.offset;
    return offset === undefined ? [] : { at, offset };
  });
}

export function agreement(zone: string, samples: Change[]): number {
  return samples.filter(({ at, offset }) => zoneOffset(at, zone) === offset).length;
}
