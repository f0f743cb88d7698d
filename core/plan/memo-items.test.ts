import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { memoMarkdown, readLines, withAdded, withMoved } from './memo-items';

const list = (text: string) => withAdded([], readLines(text), randomUUID);

test('pasted lines lose their list marks and nothing else', () => {
  assert.deepEqual(
    readLines('- [x] Milk\r\n\n  * Eggs\n3) Tea\n-5 °C bag\n1.5 l water\n- [ ]').map(({ text, checked }) => [
      text,
      checked,
    ]),
    [
      ['Milk', true],
      ['Eggs', false],
      ['Tea', false],
      ['-5 °C bag', false],
      ['1.5 l water', false],
    ],
  );
});

test('Markdown keeps the ticks, and the text stays text', () => {
  assert.equal(memoMarkdown({ title: 'Trip', items: list('[x] a_b\n<b>') }), '# Trip\n\n- [x] a\\_b\n- [ ] \\<b>\n');
});

test('a move changes only the moved item while there is room', () => {
  const items = list('a\nb\nc');
  assert.equal(withMoved(items, items[2].id, 1).filter((item) => !items.includes(item)).length, 1);
});

test('any moves leave the orders rising in the order asked for', () => {
  const moves = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 60 });
  const property = fc.property(moves, fc.boolean(), (steps, cramped) => {
    let items = list('a\nb\nc\nd').map((item, index) => (cramped ? { ...item, order: index } : item));
    for (const [from, to] of steps) {
      const expected = items.map(({ id }) => id);
      expected.splice(to, 0, ...expected.splice(from, 1));
      items = withMoved(items, items[from].id, to);
      assert.deepEqual(
        items.map(({ id }) => id),
        expected,
      );
      assert.ok(items.every((item, index) => index === 0 || item.order > items[index - 1].order));
    }
  });
  fc.assert(property, { seed: 1 });
});
