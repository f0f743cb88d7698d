import type { Change } from '@/core/sync/protocol';
import { DAY_MS, HOUR_MS, shiftDate, toInstant, toIso, toLocal, weekdayOf } from '@/core/time';
import { SIMULATORS } from '@/src/devices/simulators';

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const now = Date.now();
export const today = toLocal(now, timeZone).date;

const DEVICES = {
  desk: 'desk',
  treadmill: 'treadmill',
  bike: 'bike',
  elliptical: 'elliptical',
  stand: 'stand',
  wallLift: 'wall lift',
  wallPlug: 'wall plug',
  heartRate: 'heart-rate monitor',
  thermometer: 'thermometer',
  scale: 'scale',
} as const;

function changes(resource: string, records: object[]): Change[] {
  return records.map((fields, index) => ({
    resource,
    record: { id: `sample-${index}`, updatedAt: toIso(now), ...fields },
  }));
}

function readingsOf(daysAgo: number): object[] {
  const takenAt = toIso(now - daysAgo * DAY_MS);
  const around = (middle: number, spread: number): number => middle + Math.round(spread * Math.sin(daysAgo * 1.7));
  const isWorkday = weekdayOf(shiftDate(today, -daysAgo)) % 6 !== 0;
  return [
    { kind: 'weight', unit: 'kg', value: around(742 + daysAgo, 3) / 10 },
    { kind: 'heartRate', unit: 'bpm', value: around(66, 5) },
    { kind: 'temperature', unit: 'C', value: around(366, 2) / 10 },
    { kind: 'water', unit: 'ml', value: around(6, 2) * 250 },
    { kind: 'activeMin', unit: 'min', value: around(30, 15) },
    ...(isWorkday
      ? [
          { kind: 'sittingMin', unit: 'min', value: around(300, 50) },
          { kind: 'standingMin', unit: 'min', value: around(110, 40) },
        ]
      : []),
  ].map((reading) => ({ ...reading, takenAt }));
}

function meeting(title: string, inDays: number, time: string, hours: number): object {
  const start = toInstant(shiftDate(today, inDays), time, timeZone);
  return { title, start: toIso(start), end: toIso(start + hours * HOUR_MS) };
}

/** A month of readings, a week of plans and every kind of simulated device. */
export const samples: Change[] = [
  ...changes('health-readings', Array.from({ length: 30 }, (_, daysAgo) => readingsOf(daysAgo)).flat()),
  ...changes('events', [
    { ...meeting('Stand-up', 0, '09:30', 0.5), rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', timeZone },
    meeting('Design review', 0, '11:00', 1),
    meeting('Budget planning', 0, '14:00', 1.5),
    meeting('Supplier call', 1, '10:00', 1),
    meeting('Team lunch', 2, '12:30', 1),
    meeting('Quarterly review', 5, '15:00', 2),
  ]),
  ...changes('todos', [
    { title: 'Send the weekly report', dueOn: today, priority: 'high' },
    { title: 'Prepare the review slides', dueOn: shiftDate(today, 4), progress: 40 },
    { title: 'Book a meeting room', dueOn: shiftDate(today, 1) },
    { title: 'File expenses', progress: 100 },
  ]),
  ...changes('memos', [
    {
      title: 'Office supplies',
      items: ['Markers', 'Notebooks', 'Coffee'].map((text, order) => ({ id: text, text, order })),
    },
  ]),
  ...changes(
    'devices',
    Object.entries(DEVICES).map(([simulator, name]) => ({
      simulator,
      type: SIMULATORS[simulator as keyof typeof DEVICES].type,
      name: `Simulated ${name}`,
    })),
  ),
  ...changes('watch-symbols', [{ id: 'DEMO', symbol: 'DEMO' }]),
];
