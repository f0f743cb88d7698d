import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { calendarText } from '@/core/plan/calendar-export';
import { startStandIn, type StandIn } from '../testing/stand-in';

let office: StandIn;
before(async () => void (office = await startStandIn()));
after(() => office.close());

const block = (name: string, ...lines: string[]) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const event = (...lines: string[]) => block('VEVENT', 'SUMMARY:Review', ...lines);
const calendar = (...blocks: string[]) => Buffer.from(block('VCALENDAR', ...blocks));

async function bring(file: Buffer) {
  const member = await office.signIn();
  const { body } = await member('POST', '/import/calendar?timeZone=Asia/Tokyo', file);
  const pushed = await member('POST', '/sync/push', { changes: body.changes });
  assert.deepEqual(pushed.body.results.filter((result: any) => result.error), []);
  const { items } = (await member('GET', '/events/occurrences?from=2020-01-01T00:00:00Z&to=2030-01-01T00:00:00Z')).body;
  return {
    records: body.changes.map((change: any) => change.record),
    whys: body.skipped.map((skipped: any) => skipped.why).join(' '),
    starts: items.map((item: any) => item.start.slice(5, 16)),
  };
}

const OWN_ZONE = block(
  'VTIMEZONE',
  'TZID:Customized Time Zone',
  block('STANDARD', 'DTSTART:16010101T020000', 'TZOFFSETFROM:-0400', 'TZOFFSETTO:-0500', 'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11'),
  block('DAYLIGHT', 'DTSTART:16010101T020000', 'TZOFFSETFROM:-0500', 'TZOFFSETTO:-0400', 'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3'),
);

for (const zone of ['America/New_York', 'Eastern Standard Time', '"(UTC-05:00) Eastern Time (US & Canada)"', '(GMT-05:00) Eastern Time', '/mozilla.org/20070129_1/America/New_York', 'Customized Time Zone']) {
  test(`the zone ${zone} keeps New York's clock`, async () => {
    const { starts } = await bring(calendar(OWN_ZONE, event(`DTSTART;TZID=${zone}:20270308T090000`, 'RRULE:FREQ=WEEKLY;COUNT=2')));
    assert.deepEqual(starts, ['03-08T14:00', '03-15T13:00']);
  });
}

test('moved, cancelled, left-out and added dates apply in any order', async () => {
  const { starts } = await bring(
    calendar(
      event('UID:a', 'RECURRENCE-ID:20270302T090000Z', 'DTSTART:20270220T120000Z'),
      event('UID:a', 'DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;UNTIL=20270306T090000Z', 'EXDATE:20270303T090000Z', 'RDATE:20270401T100000Z'),
      event('UID:a', 'RECURRENCE-ID:20270304T090000Z', 'STATUS:CANCELLED'),
      event('UID:a', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270305T090000Z', 'DTSTART:20270305T110000Z'),
    ),
  );
  assert.deepEqual(starts, ['02-20T12:00', '03-01T09:00', '03-05T11:00', '03-06T11:00', '04-01T10:00']);
});

test('a bad item is listed with its reason and stops nothing', async () => {
  const { starts, whys } = await bring(
    calendar(event('DTSTART:20270301T090000Z', 'RRULE:FREQ=SECONDLY'), event('DTSTART:soon'), event(), block('VJOURNAL'), event('DTSTART:20270310')),
  );
  assert.deepEqual(starts, ['03-10']);
  assert.match(whys, /once a day.*not a date.*no start.*Only events/);
});

test('a long title is shortened and kept in the notes, and the same file gives the same ids', async () => {
  const title = 'é'.repeat(150);
  const file = calendar(block('VEVENT', `SUMMARY:${title}`, 'DTSTART:20270301T090000'));
  const [first, second] = [await bring(file), await bring(file)];
  assert.deepEqual([first.records[0].title.length, first.records[0].notes], [100, title]);
  assert.deepEqual([first.records[0].id, first.starts], [second.records[0].id, ['03-01T00:00']]);
});

test('an export imports back the same', async () => {
  const { records } = await bring(
    calendar(
      event('UID:a', 'DTSTART;TZID=Europe/Berlin:20270301T090000', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY;UNTIL=20270501T000000Z', 'EXDATE;TZID=Europe/Berlin:20270405T090000', `DESCRIPTION:a\\, b\\;\\n\\\\n ${'🙂'.repeat(40)}`, block('VALARM', 'TRIGGER:-PT15M')),
      event('UID:a', 'RECURRENCE-ID:20270308T080000Z', 'DTSTART;VALUE=DATE:20270309'),
      block('VTODO', 'UID:b', 'SUMMARY:Pay', 'DUE;VALUE=DATE:20270301', 'RRULE:FREQ=MONTHLY', 'PRIORITY:1', 'PERCENT-COMPLETE:40'),
    ),
  );
  const back = await bring(Buffer.from(calendarText([records[0]], [records[1]], 'Asia/Tokyo', Date.now())));
  const unstamped = (list: object[]) => list.map((record) => ({ ...record, updatedAt: '' }));
  assert.deepEqual(unstamped(back.records), unstamped(records));
});

test('what is no calendar, too large or too long a range is refused', async () => {
  const member = await office.signIn();
  assert.equal((await member('POST', '/import/calendar', Buffer.from('Date,Weight'))).status, 422);
  assert.equal((await member('GET', '/events/occurrences?from=2000-01-01&to=2100-01-01')).status, 422);
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/octet-stream' };
  const payload = Buffer.alloc(10 * 1024 * 1024 + 1);
  assert.equal((await office.api.inject({ method: 'POST', url: '/import/calendar', headers, payload })).statusCode, 413);
});
