import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { InvalidInput } from '@/core/errors';
import { memoModel } from '@/core/plan/memo';
import { readLines } from '@/core/plan/memo-items';
import { todoModel, type TodoDraft } from '@/core/plan/todo';
import { toInstant, toIso } from '@/core/time';
import { LocalDatabase, type Sql } from '../../db/database';
import { migrate } from '../../db/migrations';
import { LocalRecords } from '../../db/records';
import { findRemindedTodos } from '../../db/todos';
import { nodeSqlite } from '../../testing/node-sqlite';
import { appendItems, eraseItems, insertMemo, patchItems } from './memo-edits';
import { eraseTodo, insertTodo, reviseTodo } from './todo-edits';
import { loadSections, loadWeek, type TodoFilter } from './todo-sections';

async function phone(zone = 'UTC') {
  const db = new LocalDatabase(nodeSqlite());
  await migrate(db);
  const now = toInstant('2027-01-06', '12:00', zone);
  const store = new LocalRecords(db, { userId: 'u', now: () => now, newId: randomUUID, onChange() {} });
  return {
    db,
    store,
    now,
    at: (date: string, time: string) => toIso(toInstant(date, time, zone)),
    add: async (draft: TodoDraft) => (await insertTodo(store, draft, zone)).todo,
    change: (id: string, changes: Partial<TodoDraft>) => reviseTodo(store, id, zone, () => changes),
    async titles(filter: TodoFilter) {
      const sections = await loadSections(db, filter, {}, now, zone);
      return Object.fromEntries(sections.map(({ key, data }) => [key, data.map(({ title }) => title)]));
    },
  };
}

for (const zone of ['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago']) {
  test(`sections follow the phone’s day in ${zone}`, async () => {
    const { db, now, at, add, titles } = await phone(zone);
    await add({ title: 'undated' });
    await add({ title: 'yesterday', dueOn: '2027-01-05', progress: 10 });
    await add({ title: 'this morning', dueAt: at('2027-01-06', '11:59') });
    await add({ title: 'today', dueOn: '2027-01-06' });
    await add({ title: 'today, high', dueOn: '2027-01-06', priority: 'high' });
    await add({ title: 'tonight', dueAt: at('2027-01-06', '23:59') });
    await add({ title: 'midnight', dueAt: at('2027-01-07', '00:00') });
    await add({ title: 'next week', dueOn: '2027-01-11', progress: 50 });
    await add({ title: 'finished', progress: 100 });

    const overdue = ['yesterday', 'this morning'];
    const today = ['tonight', 'today, high', 'today'];
    const done = ['finished'];
    assert.deepEqual(await titles({ period: 'all' }), {
      overdue,
      doing: ['next week'],
      open: [...today, 'midnight', 'undated'],
      done,
    });
    assert.deepEqual(await titles({ period: 'today' }), { overdue, open: today, done });
    assert.deepEqual(await titles({ period: 'upcoming' }), { doing: ['next week'], open: ['midnight'] });
    assert.deepEqual(await titles({ period: 'all', priority: 'high' }), { open: ['today, high'] });
    assert.deepEqual(await loadWeek(db, now, zone, 1), { done: 1, total: 7 });
  });
}

test('a list reads one page through the index', async () => {
  const { db, store, now } = await phone();
  await store.apply(Array.from({ length: 300 }, (_, id) => ({ model: todoModel, id: `${id}`, draft: { title: 'x' } })));
  const plans: string[] = [];
  const watched: Sql = {
    run: db.run,
    async all(sql, params) {
      plans.push(...(await db.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params)).map((step) => step.detail));
      return db.all(sql, params);
    },
  };
  const [open] = await loadSections(watched, { period: 'all', priority: 'med' }, {}, now, 'UTC');
  await findRemindedTodos(watched, '2027', '2028');
  assert.deepEqual([open.data.length, open.total], [10, 300]);
  for (const step of plans.filter((detail) => detail.includes(' records ')))
    assert.match(step, /records_by_lookup \(resource=\? AND grp=\?/);
});

test('completing a repeat keeps history and moves the reminder, and undo takes both back', async () => {
  const { db, store, at, add, change } = await phone();
  const reminded = async () => (await findRemindedTodos(db, '2027', '2028')).map(({ reminderAt }) => reminderAt);
  const first = await add({
    title: 'Report',
    dueOn: '2027-01-06',
    progress: 40,
    rrule: 'FREQ=WEEKLY',
    reminderAt: at('2027-01-06', '17:00'),
  });
  const { todo, next, undo } = await change(first.id, { status: 'done' });
  assert.deepEqual([todo.progress, todo.rrule, next?.dueOn, next?.status], [100, null, '2027-01-13', 'open']);
  assert.deepEqual(await reminded(), [at('2027-01-13', '17:00')]);
  assert.equal((await change(first.id, { progress: 100 })).next, undefined);
  await undo();
  assert.deepEqual(
    (await store.find(todoModel)).map((kept) => ({ ...kept, updatedAt: first.updatedAt })),
    [first],
  );
  await eraseTodo(store, first.id);
  assert.deepEqual(await reminded(), []);
});

test('two phones that complete one repeat make the same next to-do', async () => {
  const ids = [];
  for (const { store, change } of [await phone(), await phone()]) {
    await store.save(todoModel, { title: 'Report', rrule: 'FREQ=DAILY' }, 'shared');
    ids.push((await change('shared', { progress: 100 })).next!.id);
  }
  assert.equal(ids[0], ids[1]);
});

test('a due date replaces a due time', async () => {
  const { at, add, change } = await phone();
  const { id } = await add({ title: 'Call', dueAt: at('2027-01-06', '15:00') });
  assert.equal((await change(id, { dueOn: '2027-01-08' })).todo.dueAt, null);
});

test('undoing a memo delete puts the item back in place and keeps later ticks', async () => {
  const { store } = await phone();
  const { memo } = await insertMemo(store, 'List', readLines('a\nb\nc'));
  const { undo } = await eraseItems(store, memo.id, [memo.items[1].id]);
  await patchItems(store, memo.id, [memo.items[2].id], { checked: true });
  await undo();
  await assert.rejects(appendItems(store, memo.id, readLines(`fine\n${'x'.repeat(501)}`)), InvalidInput);
  const { items } = (await store.get(memoModel, memo.id))!;
  assert.deepEqual(
    items.map(({ text, checked }) => [text, checked]),
    [
      ['a', false],
      ['b', false],
      ['c', true],
    ],
  );
});
