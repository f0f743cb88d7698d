import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextRing, ringDate } from './alarms';
import type { Alarm } from './models';

const ZONE = 'America/New_York';
const saturdayNoon = Date.parse('2027-03-13T17:00Z');
const alarm: Alarm = {
  id: 'a',
  userId: 'u',
  updatedAt: '2027-03-13T17:00:00.000Z',
  time: '08:00',
  repeatDays: [],
  date: null,
  label: '',
  enabled: true,
};

test('a time that has passed today rings tomorrow', () => {
  assert.equal(ringDate(alarm, saturdayNoon, ZONE), '2027-03-14');
  assert.equal(ringDate({ ...alarm, time: '13:00', date: '2027-03-01' }, saturdayNoon, ZONE), '2027-03-13');
  assert.equal(ringDate({ ...alarm, date: '2027-03-20' }, saturdayNoon, ZONE), '2027-03-20');
});

test('a single alarm keeps its clock time across a clock change, and rings once', () => {
  const ring = Date.parse('2027-03-14T12:00Z');
  assert.equal(nextRing(alarm, saturdayNoon, ZONE), ring);
  assert.equal(nextRing(alarm, ring, ZONE), undefined);
});

test('a repeating alarm follows the clock of the zone that the phone is in', () => {
  const mondays = { ...alarm, repeatDays: [1] };
  assert.equal(nextRing(mondays, saturdayNoon, 'Pacific/Honolulu'), Date.parse('2027-03-15T18:00Z'));
  assert.equal(nextRing({ ...mondays, enabled: false }, saturdayNoon, ZONE), undefined);
});
