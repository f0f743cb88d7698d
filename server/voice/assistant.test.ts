import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startStandIn, type Member, type StandIn } from '../testing/stand-in';

const NOW = '2027-01-06T10:00:00.000Z';
const RECORDS: [string, object][] = [
  ['todos', { title: 'Send the quarterly report', dueOn: '2027-01-06' }],
  ['events', { title: 'Design review', start: '2027-01-06T15:00:00Z', end: '2027-01-06T16:00:00Z' }],
  ['memos', { title: 'Shopping', items: [{ id: 'eggs', text: 'Eggs' }] }],
  ['alarms', { time: '07:00', repeatDays: [1, 2, 3, 4, 5] }],
  ['devices', { type: 'treadmill', name: 'Big Blue' }],
  ['health-readings', { kind: 'weight', value: 80, unit: 'kg', takenAt: '2026-12-30T08:00:00Z' }],
  ['health-readings', { kind: 'sittingMin', value: 45, unit: 'min', takenAt: '2027-01-06T09:00:00Z' }],
];

let server: StandIn;
let member: Member;

before(async () => {
  server = await startStandIn();
  server.switches.clockOffsetMs = Date.parse(NOW) - Date.now();
  member = await server.signIn();
  for (const [at, [resource, record]] of RECORDS.entries()) {
    assert.equal((await member('PUT', `/${resource}/r${at}`, { ...record, updatedAt: NOW })).status, 200);
  }
});
after(() => server.close());

async function say(...turns: string[]): Promise<any> {
  let answer: any;
  for (const transcript of turns) {
    const { status, body } = await member('POST', '/voice', {
      transcript,
      now: NOW,
      timeZone: 'UTC',
      context: answer?.context,
    });
    assert.equal(status, 200, transcript);
    answer = body;
  }
  return answer;
}

const guide = readFileSync(new URL('../../docs/voice.md', import.meta.url), 'utf8');
for (const [, said = '', expected = ''] of guide.matchAll(/^\| (?!Say |-)(.+?) +\| (.+?) +\|$/gm)) {
  test(`the guide's example: ${said}`, async () => {
    const { reply } = await say(...said.split(' → '));
    assert.ok(reply.includes(expected), reply);
  });
}

test('a title that resembles a date or a duration is kept whole', async () => {
  assert.deepEqual((await say('Add task exercise 1D')).record, { title: 'Exercise 1D' });
  assert.deepEqual((await say('add task book room 2H')).record, { title: 'Book room 2H' });
  assert.deepEqual((await say('add task prepare the Monday report')).record, { title: 'Prepare the Monday report' });
});

test('a decimal speed is the same however it is written', async () => {
  for (const speed of ['two point five', '2.5', '2 point 5', 'two and a half', '2.5 km/h']) {
    const { record } = await say(`Set the treadmill to ${speed}`);
    assert.deepEqual(record, { device: 'treadmill', action: 'setSpeed', value: 2.5 }, speed);
  }
});

test('ordinary talk proposes nothing', async () => {
  for (const talk of [
    "Don't raise the desk",
    'I raised my desk yesterday',
    'Start the treadmill, no wait, never mind',
    'Should I lower the desk?',
    'Put it down on my desk',
    'Stop by my desk',
    'Sit at my desk',
    'Go to desk 12',
    'The desk is up',
    'Race you to the door',
    'Did you add the review to my calendar?',
    "Don't play the news",
  ]) {
    assert.equal((await say(talk)).record, null, talk);
  }
});

test('a command inside a to-do stays its title', async () => {
  const { record, also } = await say('Remind me to stand up and raise the desk');
  assert.deepEqual([record, also], [{ title: 'Stand up and raise the desk' }, undefined]);
});

test('two commands give two proposals, and a device answers to its name', async () => {
  const { record, also } = await say('Lower the desk and start Big Blue');
  assert.deepEqual(record, { device: 'desk', action: 'lower' });
  assert.deepEqual(also, [
    { intent: 'deviceControl', record: { device: 'treadmill', deviceName: 'Big Blue', action: 'start' } },
  ]);
});

test('misheard command words are repaired', async () => {
  assert.deepEqual((await say('Bad task, send report to Marrow')).record, {
    title: 'Send report',
    dueOn: '2027-01-07',
  });
  assert.deepEqual((await say('Rays the dusk')).record, { device: 'desk', action: 'raise' });
});

test('a reading out of range is asked for again', async () => {
  assert.equal((await say('Log heart rate 900')).record, null);
  assert.deepEqual((await say('Log heart rate 900', 'ninety')).record, { kind: 'heartRate', value: 90, unit: 'bpm' });
});

test('a proposed series can be saved as it is', async () => {
  const { record } = await say('Schedule yoga every other Tuesday at 6 p.m. for 45 minutes');
  assert.deepEqual([record.start, record.end], ['2027-01-12T18:00:00.000Z', '2027-01-12T18:45:00.000Z']);
  const other = await server.signIn();
  assert.equal((await other('PUT', '/events/yoga', { ...record, updatedAt: NOW })).status, 200);
});

test('a call to stop is obeyed whatever follows it', async () => {
  assert.deepEqual((await say("Please stop the treadmill I'm going to fall")).record, {
    device: 'treadmill',
    action: 'stop',
  });
});

test('a damaged context is ignored', async () => {
  const { status, body } = await member('POST', '/voice', {
    transcript: 'stop',
    now: NOW,
    timeZone: 'UTC',
    context: '{',
  });
  assert.deepEqual([status, body.record], [200, { action: 'stop' }]);
});

test('any jumble of command words gets an answer', async () => {
  const words =
    'add task,schedule,set an alarm,timer,log,weight,move,cancel,desk,to,at,in,for,every,no,make it,and,the,31st,february,99,0,9999,hours,years,tomorrow,last week,my,list,what,1/13,24:00,.'.split(
      ',',
    );
  const sentence = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 8 }).map((list) => list.join(' '));
  await fc.assert(
    fc.asyncProperty(sentence, sentence, async (first, second) => Boolean((await say(first, second)).reply)),
    { seed: 6, numRuns: 100 },
  );
});
