import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import type { Stamped } from '@/core/models/model';
import { memoModel } from '@/core/plan/memo';
import { todoModel } from '@/core/plan/todo';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { startStandIn, type Member, type StandIn } from '@/server/testing/stand-in';
import { createClient } from '../api/client';
import { syncServer } from '../api/sync';
import { LocalDatabase } from '../db/database';
import { migrate } from '../db/migrations';
import { LocalRecords } from '../db/records';
import { nodeSqlite } from '../testing/node-sqlite';
import { SyncEngine } from './engine';
import { Replica } from './replica';
import { ServerClock } from './server-clock';

let office: StandIn;
before(async () => void (office = await startStandIn()));
after(() => office.close());

async function phone(member: Member) {
  const link = { skew: 0, online: true, losesReplies: false, duringPush: async () => {}, accepted: [] as Stamped[] };
  const db = new LocalDatabase(nodeSqlite());
  await migrate(db);
  const clock = new ServerClock(db, () => office.services.now() + link.skew);
  const records = new LocalRecords(db, { userId: member.user.id, now: clock.now, newId: randomUUID, onChange() {} });
  const replica = new Replica(records);
  const server = syncServer(createClient(office.url, { token: member.token }));
  const engine = new SyncEngine(
    replica,
    {
      pull: (cursor) => (link.online ? server.pull(cursor) : Promise.reject(new Error('offline'))),
      async push(changes) {
        const reply = await server.push(changes);
        link.accepted.push(...changes.filter((_, index) => !reply.results[index].error).map(({ record }) => record));
        await link.duringPush();
        if (link.losesReplies) throw new Error('offline');
        return reply;
      },
    },
    clock,
  );
  const todos = async () => (await records.find(todoModel)).sort((a, b) => a.id.localeCompare(b.id));
  return { link, records, replica, engine, todos };
}

const passTime = (ms = 1000) => (office.switches.clockOffsetMs += ms);

const step = fc.record({
  who: fc.nat(2),
  id: fc.constantFrom('a', 'b', 'c'),
  does: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'sync',
    'offline',
    'loseReplies',
    'skew',
    'wait',
  ),
  skew: fc.constantFrom(0, -DAY_MS, DAY_MS, 3 * MINUTE_MS, -3 * MINUTE_MS),
});

test('three phones converge, and no winning write is lost', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
      const member = await office.signIn();
      const phones = [await phone(member), await phone(member), await phone(member)];
      for (const [index, { who, id, does, skew }] of steps.entries()) {
        const { link, records, engine } = phones[who];
        if (does === 'edit') await records.save(todoModel, { title: `edit ${index}` }, id);
        if (does === 'delete') await records.remove(todoModel, id);
        if (does === 'sync') await engine.sync().catch((error) => assert.equal(error.message, 'offline'));
        if (does === 'offline') link.online = !link.online;
        if (does === 'loseReplies') link.losesReplies = !link.losesReplies;
        if (does === 'skew') link.skew = skew;
        if (does === 'wait') passTime(MINUTE_MS);
      }
      // Whatever a phone still holds unsent must reach the server too, unless a later write beats it.
      const unsent = (await Promise.all(phones.map(({ replica }) => replica.nextToPush()))).flat();
      const timely = unsent
        .map(({ record }) => record)
        .filter(({ updatedAt }) => Date.parse(updatedAt) <= office.services.now());
      for (const { link, engine } of [...phones, ...phones]) {
        Object.assign(link, { online: true, losesReplies: false });
        await engine.sync();
      }

      const stored = (await member('GET', '/todos')).body.items;
      for (const { todos, replica } of phones) {
        assert.deepEqual(await todos(), stored);
        assert.deepEqual(await replica.counts(), { unsent: 0, rejected: 0 });
      }
      const written = [...timely, ...phones.flatMap(({ link }) => link.accepted)];
      const winners: Stamped[] = (await member('GET', '/sync/pull')).body.changes.map(({ record }) => record);
      assert.equal(
        winners.length,
        new Set(steps.filter(({ does }) => does === 'edit' || does === 'delete').map(({ id }) => id)).size,
      );
      for (const winner of winners) {
        const rivals = written.filter(({ id }) => id === winner.id);
        assert.ok(
          rivals.every(({ updatedAt }) => updatedAt <= winner.updatedAt),
          'a later write lost',
        );
        assert.ok(
          rivals.some((rival) => JSON.stringify(rival) === JSON.stringify(winner)),
          'nobody wrote the winner',
        );
      }
    }),
    { seed: 20_270_106, numRuns: 40 },
  );
});

async function pair() {
  const member = await office.signIn();
  const [one, two] = [await phone(member), await phone(member)];
  const settle = async (...order: (typeof one)[]) => {
    for (const { engine } of [...order, ...order]) await engine.sync();
  };
  return { member, one, two, settle };
}

test('a later delete beats an offline edit, whichever syncs first', async () => {
  for (const editorFirst of [true, false]) {
    const { one, two, settle } = await pair();
    await one.records.save(todoModel, { title: 'Draft' }, 'a');
    await settle(one, two);
    await one.records.update(todoModel, 'a', () => ({ title: 'Edited' }));
    passTime(5 * MINUTE_MS);
    await two.records.remove(todoModel, 'a');
    await (editorFirst ? settle(one, two) : settle(two, one));
    assert.deepEqual([await one.todos(), await two.todos()], [[], []]);
  }
});

test('a phone unused for a week pushes only its own edits, and an untouched save keeps its stamp', async () => {
  const { one, two, settle } = await pair();
  const first = await one.records.save(todoModel, { title: 'Old' }, 'a');
  await settle(one, two);
  passTime(7 * DAY_MS);
  assert.equal((await two.records.save(todoModel, first, 'a')).updatedAt, first.updatedAt);
  await one.records.save(todoModel, { title: 'New' }, 'a');
  await two.records.save(todoModel, { title: 'Mine' }, 'b');
  await settle(two, one);
  assert.deepEqual(
    two.link.accepted.map(({ id }) => id),
    ['b'],
  );
  assert.deepEqual(
    (await two.todos()).map(({ title }) => title),
    ['New', 'Mine'],
  );
});

test('two phones ticking different memo items both keep their tick', async () => {
  const { one, two, settle } = await pair();
  await one.records.save(memoModel, { title: 'Pack', items: ['x', 'y'].map((id) => ({ id, text: id })) }, 'm');
  await settle(one, two);
  for (const [{ records }, id] of [
    [one, 'x'],
    [two, 'y'],
  ] as const) {
    passTime();
    await records.update(memoModel, 'm', ({ items }) => ({
      items: items.map((item) => ({ ...item, checked: item.id === id })),
    }));
  }
  await settle(two, one);
  for (const { records } of [one, two]) {
    assert.deepEqual(
      (await records.get(memoModel, 'm')).items.map(({ checked }) => checked),
      [true, true],
    );
  }
});

test('an edit made while its record is being pushed is sent too', async () => {
  const { member, one } = await pair();
  await one.records.save(todoModel, { title: 'First' }, 'a');
  one.link.duringPush = async () => void (await one.records.save(todoModel, { title: 'Second' }, 'a'));
  await one.engine.sync();
  assert.equal((await member('GET', '/todos/a')).body.title, 'Second');
});

test('after a restored backup, a phone brings back what the server lost', async () => {
  const { member, one } = await pair();
  await one.records.save(todoModel, { title: 'After the backup' }, 'a');
  await one.engine.sync();
  await office.services.db.deleteFrom('records').where('user_id', '=', member.user.id).execute();
  await office.services.db.updateTable('meta').set({ value: randomUUID() }).where('name', '=', 'epoch').execute();
  await one.engine.sync();
  assert.equal((await member('GET', '/todos/a')).body.title, 'After the backup');
});

test('a refused record is set aside with its reason, and blocks no other', async () => {
  const { member, one } = await pair();
  await one.records.save(todoModel, { title: 'Bad' }, 'not an id');
  await one.records.save(todoModel, { title: 'Good' }, 'good');
  await one.engine.sync();
  assert.deepEqual(await one.replica.counts(), { unsent: 0, rejected: 1 });
  assert.match((await one.replica.rejected())[0].message, /^An id is/);
  assert.equal((await member('GET', '/todos/good')).status, 200);
});
