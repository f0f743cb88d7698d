import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RESISTANCE_FORMS } from '@/core/devices/codecs/ftms';
import { FtmsSimulator } from '../simulators/ftms';
import { SensorSimulator } from '../simulators/sensors';
import { WalkingPadSimulator } from '../simulators/walkingpad';
import { connect, near, pass, ROUTES } from '../testing/bench';

const BELTS = [
  { name: 'FTMS', make: () => new FtmsSimulator('treadmill'), lowest: 1, start: '07' },
  { name: 'WalkingPad', make: () => new WalkingPadSimulator(), lowest: 0.5, start: 'f7a20401a7fd' },
];

for (const route of ROUTES) {
  for (const { name, make, lowest, start } of BELTS) {
    describe(`${name} belt over ${route}`, () => {
      async function walking() {
        const belt = make();
        const bench = await connect(belt, 'treadmill', route);
        bench.tap('start');
        await pass(12);
        return { belt, ...bench };
      }

      test('it starts once at its lowest speed, steps by 0.5 and stays under 6', async () => {
        const { belt, tap, writes, report } = await walking();
        near(belt.speedKmh, lowest);
        assert.equal(tap('start'), 'alreadyRunning');
        tap('setSpeed', 2.4);
        await pass(6);
        near(belt.speedKmh, 2.5, 0);
        tap('setSpeed', 12);
        await pass(8);
        assert.deepEqual([report().speedKmh, report().trouble, tap('faster')], [6, undefined, 'atLimit']);
        assert.equal(writes.filter((hex) => hex === start).length, 1);
      });

      test('nothing restarts a belt that slows for 20 s, and the next start is slow', async () => {
        const { belt, tap, connection, statuses, report } = await walking();
        tap('setSpeed', 6);
        await pass(8);
        belt.kmhPerSecond = 0.3;
        void connection.stop();
        statuses.length = 0;
        await pass(19, () =>
          assert.deepEqual([tap('start'), tap('faster'), tap('setSpeed', 3)], Array(3).fill('stopping')),
        );
        await pass(4);
        assert.ok(statuses.every(({ report }) => report.stopping || !report.running));
        assert.deepEqual([belt.speedKmh, report().trouble], [0, undefined]);
        belt.kmhPerSecond = 1.5;
        tap('start');
        await pass(12);
        near(belt.speedKmh, lowest);
        belt.targetKmh = 3;
        await pass(3);
        tap('faster');
        await pass(3);
        near(belt.speedKmh, 3.5);
      });

      test('a stop during the start leaves it stopped', async () => {
        for (const seconds of [0.05, 1, 2.5, 4]) {
          const belt = make();
          const { tap, connection, report } = await connect(belt, 'treadmill', route);
          tap('start');
          await pass(seconds);
          void connection.stop();
          await pass(14);
          assert.deepEqual([belt.speedKmh, report().moving], [0, false]);
        }
      });

      test('a dropped link and an ignored stop both raise a warning', async () => {
        const { belt, connection, report } = await walking();
        belt.dropLink();
        assert.equal(connection.status.lostInMotion, true);
        await pass(3);
        assert.equal(report().running, true);
        belt.faults.ignoresCommands = true;
        void connection.stop();
        await pass(4);
        assert.equal(report().trouble, 'stopUnconfirmed');
      });

      test('refused control is reported, and start is not retried', async () => {
        const belt = make();
        belt.faults.refusesControl = true;
        const { tap, writes, report } = await connect(belt, 'treadmill', route);
        tap('start');
        await pass(20);
        assert.match(report().trouble ?? '', /refused|ignored/);
        assert.ok(writes.filter((hex) => hex === start).length <= 1);
      });
    });
  }

  test(`a belt that reads km/h as mph is stopped over ${route}`, async () => {
    const belt = Object.assign(new FtmsSimulator('treadmill'), { speedFactor: 1.609 });
    const { tap, report } = await connect(belt, 'treadmill', route);
    tap('start');
    await pass(8);
    assert.deepEqual([belt.speedKmh, report().trouble], [0, 'overshoot']);
  });

  for (const type of ['bike', 'elliptical'] as const) {
    test(`a ${type} finds its resistance encoding, starts and stops over ${route}`, async () => {
      for (const resistanceForm of RESISTANCE_FORMS) {
        const machine = Object.assign(new FtmsSimulator(type), { resistanceForm });
        const { tap, report, connection } = await connect(machine, type, route);
        tap('setResistance', 40);
        await pass(8);
        assert.deepEqual([report().resistance, report().trouble], [16, undefined]);
        tap('start');
        await pass(2);
        assert.equal(report().running, true);
        void connection.stop();
        await pass(4, () => assert.equal(report().running, false));
      }
    });
  }

  test(`a shared scale gives only the user's own readings over ${route}`, async () => {
    const scale = (user: number) => Object.assign(new SensorSimulator('weight'), { user });
    const mine = await connect(scale(2), 'sensor', route, { scaleUser: 2 });
    assert.deepEqual(
      mine.samples.map(({ weightKg, bodyFatPct }) => weightKg ?? bodyFatPct),
      [72.4, 21.5],
    );
    assert.deepEqual((await connect(scale(3), 'sensor', route, { scaleUser: 2 })).samples, []);
    assert.deepEqual((await connect(scale(3), 'sensor', route)).samples, []);
  });
}
