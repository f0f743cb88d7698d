import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_IMPORT_BYTES, readingsToCsv, type HealthImport } from '@/core/health/csv';
import { startStandIn, type Member, type StandIn } from '../testing/stand-in';

let office: StandIn;
let member: Member;
before(async () => {
  office = await startStandIn();
  member = await office.signIn();
});
after(() => office.close());

const send = (file: string | Buffer, as = member, zone = 'Europe/Berlin') =>
  as('POST', `/import/health?timeZone=${zone}`, Buffer.from(file));
const read = async (...file: Parameters<typeof send>): Promise<HealthImport> => (await send(...file)).body;
const lines = ({ changes }: HealthImport) =>
  changes.map(({ record }) => `${record.takenAt.slice(0, 16)} ${record.kind} ${record.value} ${record.unit}`);

test('openScale: zero is not measured, water is not a drink, and the units are the user’s', async () => {
  const file = 'comment,dateTime,fat,waist,water,weight\n"a, b",2025-03-31 07:05,20.5,0.0,55.1,90.25\n';
  const metric = await read(file);
  assert.deepEqual(lines(metric), ['2025-03-31T05:05 bodyFat 20.5 %', '2025-03-31T05:05 weight 90.25 kg']);
  assert.deepEqual(metric.assumedUnits, ['kg']);
  const other = await office.signIn();
  await other('PATCH', '/me', { units: 'imperial' });
  const imperial = await read(file, other, 'Asia/Tokyo');
  assert.deepEqual(imperial.assumedUnits, ['lb']);
  assert.equal(imperial.changes[1]?.record.id, metric.changes[1]?.record.id);
});

test('Withings: fat mass becomes a percentage', async () => {
  const file = 'Date,"Weight (kg)","Fat mass (kg)"\n"2025-01-05 00:10:11",60.00,15.00\n';
  assert.deepEqual(lines(await read(file)), ['2025-01-04T23:10 weight 60 kg', '2025-01-04T23:10 bodyFat 25 %']);
});

test('Garmin: a date row covers the times under it', async () => {
  const file = '\ufeffTime,Weight,Body Fat,\n" Jun 9, 2025",\n12:30 PM,180.0 lbs,--,\n12:10 AM,181.0 lbs,--,\n';
  assert.deepEqual(lines(await read(file, member, 'UTC')), [
    '2025-06-09T12:30 weight 180 lb',
    '2025-06-09T00:10 weight 181 lb',
  ]);
});

test('a spreadsheet’s title, semicolons, decimal commas and UTF-16 are read', async () => {
  const file = Buffer.from('\ufeffMy scale\r\n\r\nDATE;TIME;WEIGHT\r\n02.01.2025;08:00;93,5\r\n', 'utf16le');
  assert.deepEqual(lines(await read(file)), ['2025-01-02T07:00 weight 93.5 kg']);
});

test('units under or after a heading, day numbers, exponents and wide digits are read', async () => {
  const file = 'Date,Weight,waist_in\n,[lb],\n45659.5,1.51E+02,３３\n';
  assert.deepEqual(lines(await read(file)), ['2025-01-02T11:00 weight 151 lb', '2025-01-02T11:00 waist 33 in']);
});

test('our export is safe in a spreadsheet, comes back the same, and can be pushed', async () => {
  const first = await read('takenAt,kind,value,unit,source,id\n2025-01-02T07:00:01.500Z,water,8,floz,device,@sum\n');
  const csv = readingsToCsv(first.changes.map(({ record }) => record));
  assert.match(csv, /"'@sum"/);
  const { changes } = await read(csv);
  assert.deepEqual({ ...changes[0]?.record, updatedAt: '' }, { ...first.changes[0]?.record, updatedAt: '' });
  assert.deepEqual((await member('GET', '/health-readings')).body.items, []);
  await member('POST', '/sync/push', { changes });
  assert.equal((await member('GET', '/health-readings/@sum')).body.value, 8);
});

test('bad rows are listed, and cost no other', async () => {
  const bad = [
    '2025-02-30,80',
    '2025-01-01,heavy',
    '2025-01-02,800',
    '2999-01-01,80',
    '2025-01-03,80,5',
    '2025-01-04,12 st',
    ',80',
  ];
  const result = await read(['Date,Weight', ...bad, '2025-01-05,80'].join('\n'));
  assert.equal(result.changes.length, 1);
  assert.deepEqual(
    result.skipped.map(({ what }) => what),
    bad.map((_, index) => `Row ${index + 2}`),
  );
});

test('unclear dates and other files are refused with the cause', async () => {
  assert.match((await send('Date,Weight\n03/04/2025,80\n')).body.error.message, /03\/04\/2025.*YYYY-MM-DD/);
  for (const file of ['', 'BEGIN:VCALENDAR', 'Date,Weight\n"2025-01-01,80\n2025-01-02,81'])
    assert.equal((await send(file)).status, 422);
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/octet-stream' };
  const large = await office.api.inject({
    method: 'POST',
    url: '/import/health',
    headers,
    payload: Buffer.alloc(MAX_IMPORT_BYTES + 1),
  });
  assert.equal(large.statusCode, 413);
});
