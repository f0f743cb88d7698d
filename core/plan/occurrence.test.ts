import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseFields } from '../models/model';
import { shiftDate } from '../time';
import { layOutDay, overlapping } from './calendar-layout';
import { calendarText } from './calendar-export';
import { eventModel, type CalendarEvent, type EventDraft } from './event';
import { afterDelete, afterEdit } from './event-edits';
import { detailsOn, occurrencesOf } from './occurrence';
import { datesBetween, nextDate } from './recurrence';
import { followDate, ruleFor } from './recurrence-pattern';

const BERLIN = 'Europe/Berlin';
const stored = (draft: Partial<EventDraft>, id = 'e'): CalendarEvent => ({
  id,
  userId: 'u',
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...parseFields(eventModel, { title: 'Review', start: '2027-03-15T08:00:00Z', end: '2027-03-15T09:00:00Z', timeZone: BERLIN, ...draft }, 0),
});
const inSpring = (drafts: (Partial<EventDraft> | null | undefined)[], zone = BERLIN) =>
  occurrencesOf(drafts.flatMap((draft, at) => (draft ? stored(draft, `e${at}`) : [])), Date.parse('2027-03-01'), Date.parse('2027-06-01'), zone);
const starts = (...args: Parameters<typeof inSpring>) => inSpring(...args).map(({ start }) => start.slice(5, 16));
const weekly = stored({ rrule: 'FREQ=WEEKLY;COUNT=4' });

test('a series keeps its own clock through a clock change, wherever it is viewed', () => {
  const expected = ['03-15T08:00', '03-22T08:00', '03-29T07:00', '04-05T07:00'];
  assert.deepEqual(starts([weekly]), expected);
  assert.deepEqual(starts([weekly], 'Pacific/Honolulu'), expected);
});

test('an all-day event made in Berlin covers one date in Los Angeles, on screen and in an export', () => {
  const zone = 'America/Los_Angeles';
  const event = stored({ allDay: true, start: '2027-03-10', end: '2027-03-11' });
  const shown = ['09', '10', '11'].map((day) => layOutDay(`2027-03-${day}`, inSpring([event], zone), zone, { lanes: 1, allDay: 1 }).allDay.length);
  assert.deepEqual(shown, [0, 1, 0]);
  assert.match(calendarText([event], [], zone, 0), /DTSTART;VALUE=DATE:20270310\r\nDTEND;VALUE=DATE:20270311/);
});

test('a monthly repeat made on the 31st falls on short months, and an imported one skips them', () => {
  const made = ruleFor({ frequency: 'MONTHLY', interval: 1, days: [], monthlyBy: 'date' }, '2027-01-31');
  const dates = (rule: string) => datesBetween(rule, '2027-01-31', '2027-02-01', '2027-04-30');
  assert.deepEqual(dates(made), ['2027-02-28', '2027-03-31', '2027-04-30']);
  assert.deepEqual(dates('FREQ=MONTHLY;BYMONTHDAY=31'), ['2027-03-31']);
  assert.equal(followDate('FREQ=MONTHLY;BYDAY=2TU', '2027-01-12', '2027-01-29'), 'FREQ=MONTHLY;BYDAY=-1FR');
});

test('skipping ahead in a series finds the dates that a walk from its start finds', () => {
  const rules = ['DAILY', 'DAILY;BYDAY=MO,FR', 'WEEKLY', 'WEEKLY;BYDAY=SU,WE;WKST=SU', 'MONTHLY', 'MONTHLY;BYDAY=-1FR', 'MONTHLY;BYDAY=MO,TU;BYSETPOS=2', 'YEARLY', 'YEARLY;BYMONTH=2,9'];
  fc.assert(
    fc.property(fc.constantFrom(...rules), fc.integer({ min: 1, max: 5 }), fc.nat(400), fc.nat(1500), (kind, interval, first, skip) => {
      const [rule, anchor] = [`FREQ=${kind};INTERVAL=${interval}`, shiftDate('2023-12-01', first)];
      const [from, to] = [shiftDate(anchor, skip), shiftDate(anchor, skip + 400)];
      assert.deepEqual(datesBetween(rule, anchor, from, to), datesBetween(rule, anchor, anchor, to).filter((date) => date >= from));
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('rules that never fall or come every second are refused, and a count ends', () => {
  assert.throws(() => stored({ rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30' }), /falls on no date/);
  assert.throws(() => stored({ rrule: 'FREQ=SECONDLY' }), /more than once a day/);
  assert.throws(() => stored({ end: '2027-03-15T07:00:00Z' }), /after the start/);
  assert.equal(nextDate('FREQ=DAILY;COUNT=2', '2027-01-01', '2027-01-02'), undefined);
});

test('an edit reaches one date, the following ones or all', () => {
  const later = { ...detailsOn(weekly, '2027-03-29', BERLIN), start: '2027-03-30T09:00:00.000Z', end: '2027-03-30T10:00:00.000Z', rrule: weekly.rrule };
  const after = (scope: 'one' | 'following' | 'all') => starts(afterEdit(weekly, '2027-03-29', scope, later, BERLIN));
  assert.deepEqual(after('one'), ['03-15T08:00', '03-22T08:00', '03-30T09:00', '04-05T07:00']);
  assert.deepEqual(after('following'), ['03-15T08:00', '03-22T08:00', '03-30T09:00', '04-06T09:00']);
  assert.deepEqual(after('all'), ['03-16T10:00', '03-23T10:00', '03-30T09:00', '04-06T09:00']);
});

test('week after week gives what one long range gives', () => {
  const events = [weekly, stored({ rrule: 'FREQ=DAILY', end: '2027-03-17T09:00:00Z' }, 'long'), stored({ rrule: 'FREQ=DAILY', allDay: true, start: '2027-03-01', end: '2027-03-02' }, 'day')];
  const [first, week] = [Date.parse('2027-03-01'), 7 * 86_400_000];
  const all = occurrencesOf(events, first, first + 52 * week, BERLIN);
  for (let from = first; from < first + 52 * week; from += week) {
    const expected = all.filter(({ startMs, endMs }) => startMs < from + week && endMs > from);
    assert.deepEqual(occurrencesOf(events, from, from + week, BERLIN), expected);
  }
});

test('a delete reaches one date or the following ones', () => {
  assert.deepEqual(starts([afterDelete(weekly, '2027-03-22', 'one', BERLIN)]), ['03-15T08:00', '03-29T07:00', '04-05T07:00']);
  assert.deepEqual(starts([afterDelete(weekly, '2027-03-22', 'following', BERLIN)]), ['03-15T08:00']);
  assert.equal(afterDelete(weekly, '2027-03-15', 'following', BERLIN), null);
});

test('overlaps sit side by side, and an event that crosses midnight is on both days', () => {
  const found = inSpring([{}, { start: '2027-03-15T08:30:00Z', end: '2027-03-15T10:00:00Z' }, { start: '2027-03-15T10:00:00Z', end: '2027-03-16T01:00:00Z' }]);
  const blocks = (date: string) => layOutDay(date, found, BERLIN, { lanes: 4, allDay: 1 }).blocks.map(({ top, bottom, lane, lanes }) => [top, bottom, lane, lanes]);
  assert.deepEqual(blocks('2027-03-15'), [[540, 600, 0, 2], [570, 660, 1, 2], [660, 1440, 0, 1]]);
  assert.deepEqual(blocks('2027-03-16'), [[0, 120, 0, 1]]);
  assert.equal(overlapping(found).size, 2);
});
