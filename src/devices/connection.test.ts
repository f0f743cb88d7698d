import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Wish } from '@/core/devices/rules';
import type { Connection, Offer } from './connection';
import { FtmsSimulator } from './simulators/ftms';
import { JiecangSimulator } from './simulators/jiecang';
import { LinakSimulator } from './simulators/linak';
import { WalkingPadSimulator } from './simulators/walkingpad';
import { connect, pass } from './testing/bench';

const value = fc.oneof(
  fc.double({ min: -20, max: 200, noNaN: true }),
  fc.integer({ min: 0, max: 9 }),
  fc.constantFrom(NaN, 1e9, undefined),
);
const steps = (actions: Wish['action'][]) =>
  fc.array(
    fc.record({
      event: fc.constantFrom('offer', 'tap', 'tap', 'tap', 'confirmOld', 'stop', 'drop'),
      wish: fc.record({ action: fc.constantFrom(...actions), value }),
      seconds: fc.constantFrom(0, 0.1, 1, 3, 8),
    }),
    { minLength: 4, maxLength: 14 },
  );

type Step = ReturnType<typeof steps> extends fc.Arbitrary<(infer One)[]> ? One : never;

/** Plays the steps, and says when a tap has allowed motion and when a stop or a drop has ended that. */
async function play(
  script: Step[],
  connection: Connection,
  drop: () => void,
  allow: (allowed: boolean) => void,
  check: () => void,
) {
  let offers: Offer[] = [];
  const dead: Offer[] = [];
  const confirm = (offer?: Offer) => !!offer && 'confirm' in offer && !offer.confirm();
  for (const { event, wish, seconds } of script) {
    if (event === 'offer') offers.push(connection.offer(wish));
    if (event === 'tap' && confirm(connection.offer(wish))) allow(true);
    if (event === 'confirmOld' && confirm(offers.at(-1))) allow(true);
    await pass(0);
    if (event === 'stop') void connection.stop();
    if (event === 'drop') drop();
    if (event === 'stop' || event === 'drop') {
      allow(false);
      dead.push(...offers);
      offers = [];
    }
    assert.ok(!dead.some(confirm));
    await pass(seconds, check);
  }
}

const SETTINGS = { seed: 20260115, numRuns: 60 };

test('no order of commands, drops and reconnects moves a desk unasked or out of range', () =>
  fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      steps(['setHeight', 'raise', 'lower', 'preset', 'setPosition']),
      async (isLinak, script) => {
        const desk = isLinak ? new LinakSimulator() : new JiecangSimulator();
        const { connection } = await connect(desk, 'desk', 'simulator', { minCm: 80, maxCm: 100 });
        let allowed = false;
        let unasked = 0;
        desk.onWrite = (uuid, bytes) =>
          void (!allowed && (uuid.startsWith('99fa0031') || bytes[2] === 0x1b) && unasked++);
        await play(
          script,
          connection,
          () => desk.dropLink(),
          (now) => (allowed = now),
          () => {
            assert.ok(desk.heightCm > 79.99 && desk.heightCm < 100.01);
            assert.equal(unasked, 0);
          },
        );
      },
    ),
    SETTINGS,
  ));

test('no order of commands, drops and reconnects drives a belt unasked or above 6 km/h', () =>
  fc.assert(
    fc.asyncProperty(fc.boolean(), steps(['start', 'start', 'setSpeed', 'faster', 'slower']), async (isPad, script) => {
      const belt = isPad ? new WalkingPadSimulator() : new FtmsSimulator('treadmill');
      const { connection } = await connect(belt, 'treadmill');
      let allowed = false;
      let faults = 0;
      belt.onWrite = (_uuid, [op, , key, amount]) => {
        const starts = isPad ? key === 4 : op === 7;
        const speeds = isPad ? key === 1 && !!amount : op === 2;
        if (((starts || speeds) && !allowed) || (starts && belt.targetKmh > 0)) faults++;
      };
      await play(
        script,
        connection,
        () => belt.dropLink(),
        (now) => (allowed = now),
        () => {
          assert.ok(belt.targetKmh <= 6);
          assert.equal(faults, 0);
        },
      );
    }),
    SETTINGS,
  ));

test('an offer dies with age, with use, and when the limits change', async () => {
  const desk = new LinakSimulator();
  const { connection, settings } = await connect(desk, 'desk');
  const offer = () => connection.offer({ action: 'setHeight', value: 120 }) as Extract<Offer, { confirm: unknown }>;
  const old = offer();
  await pass(21);
  assert.equal(old.confirm(), 'stale');
  const beforeChange = offer();
  settings.maxCm = 100;
  assert.equal(beforeChange.confirm(), 'stale');
  assert.equal(desk.heightCm, 90);
  const fresh = offer();
  assert.deepEqual([fresh.confirm(), fresh.confirm()], [undefined, 'stale']);
});
