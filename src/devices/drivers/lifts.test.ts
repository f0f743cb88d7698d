import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { JiecangSimulator } from '../simulators/jiecang';
import { LinakSimulator } from '../simulators/linak';
import { PlugSimulator } from '../simulators/switchbot';
import { connect, near, pass, ROUTES } from '../testing/bench';

const DESKS = [
  { name: 'LINAK', make: () => new LinakSimulator(), floor: 62, at125: '9c18' },
  { name: 'Jiecang', make: () => new JiecangSimulator(), floor: 60, at125: 'f1f11b0204e2037e' },
];

for (const route of ROUTES) {
  for (const { name, make, floor, at125 } of DESKS) {
    describe(`${name} over ${route}`, () => {
      test('140 cm is sent as 125, and the desk takes its time', async () => {
        const desk = make();
        const { tap, writes, report } = await connect(desk, 'desk', route);
        tap('setHeight', 140);
        await pass(3);
        assert.ok(report().moving && desk.heightCm < 105);
        await pass(10);
        assert.ok(writes.includes(at125));
        near(report().heightCm, 125);
        assert.deepEqual([report().moving, report().trouble], [false, undefined]);
      });

      test("it keeps to the desk's own floor, after the user's correction", async () => {
        const desk = make();
        const { tap } = await connect(desk, 'desk', route, { minCm: 40, correctionCm: -1 });
        tap('setHeight', 45);
        await pass(12);
        near(desk.heightCm, floor);
        tap('setHeight', 70);
        await pass(6);
        near(desk.heightCm, 71);
      });

      test('a collision ends the move for good', async () => {
        const desk = Object.assign(make(), { obstacleCm: 80 });
        const { tap, report } = await connect(desk, 'desk', route);
        tap('setHeight', 70);
        await pass(6);
        const rest = desk.heightCm;
        desk.obstacleCm = 0;
        await pass(10);
        assert.deepEqual([report().trouble, desk.heightCm], ['blocked', rest]);
        assert.ok(rest > 80);
      });

      test('a desk that ignores the move is reported, at its true height', async () => {
        const desk = make();
        const { tap, report } = await connect(desk, 'desk', route);
        desk.faults.ignoresCommands = true;
        tap('preset', 2);
        await pass(8);
        assert.deepEqual([report().trouble, report().heightCm, report().moving], ['ignored', 90, false]);
      });

      test('Stop halts it at once, and kills an open offer', async () => {
        const desk = make();
        const { tap, connection } = await connect(desk, 'desk', route);
        tap('setHeight', 120);
        await pass(2);
        const offer = connection.offer({ action: 'setHeight', value: 70 });
        await connection.stop();
        const rest = desk.heightCm;
        assert.equal('confirm' in offer && offer.confirm(), 'stale');
        await pass(5);
        assert.equal(desk.heightCm, rest);
      });

      test('it reconnects with back-off, and takes nothing meanwhile', async () => {
        const desk = make();
        const { tap, connection, statuses } = await connect(desk, 'desk', route);
        desk.faults.unreachable = true;
        statuses.length = 0;
        desk.dropLink();
        assert.equal(tap('setHeight', 70), 'offline');
        await pass(20);
        assert.equal(statuses.filter(({ state }) => state === 'connecting').length, 4);
        desk.faults.unreachable = false;
        await pass(14);
        assert.deepEqual([connection.status.state, desk.heightCm], ['connected', 90]);
      });
    });
  }

  test(`a stand takes percent of its travel over ${route}`, async () => {
    const stand = new JiecangSimulator({ min: 10, max: 40 }, 16);
    const { tap } = await connect(stand, 'stand', route, { maxCm: 30 });
    tap('setPosition', 50);
    await pass(4);
    near(stand.heightCm, 20);
  });

  test(`a plug switches, and refuses a position, over ${route}`, async () => {
    const { tap, writes, report } = await connect(new PlugSimulator(), 'mediaWall', route);
    assert.equal(tap('setPosition', 50), 'unsupported');
    tap('powerOn');
    await pass(1);
    assert.deepEqual([writes, report().powered], [['570f5101', '570f50010180'], true]);
  });
}
