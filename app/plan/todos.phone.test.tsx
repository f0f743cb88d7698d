import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { todoModel } from '@/core/plan/todo';
import { DAY_MS, HOUR_MS, toIso } from '@/core/time';
import { records } from '@/src/store/account/current';
import { memoActions } from '@/src/store/plan/memo-voice';
import { todoReminders } from '@/src/store/plan/todo-reminders';
import { goTo, launch, tap, type } from '@/src/testing/phone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Dragging needs worklets, which Reanimated's mock lacks. The browser tests drag.
jest.mock('react-native-sortables', () => {
  const React = require('react');
  const Grid = ({ data, renderItem }: { data: { id: string }[]; renderItem(info: object): unknown }) =>
    data.map((item, index) => React.createElement('View', { key: item.id }, renderItem({ item, index })));
  return { __esModule: true, default: { Grid, Handle: 'View' } };
});

test('a to-do is added in one line and completed with the slider', async () => {
  await launch();
  await goTo('Tabs', { screen: 'Plan', params: { view: 'todos' } });
  await type('Add a to-do', 'send report tomorrow high priority');
  await tap('Add to-do');
  await tap(/^send report, Open, Due: Tomorrow, High priority/);
  fireEvent(await screen.findByLabelText('Progress'), 'valueChange', 100);
  await tap('Save');
  await waitFor(async () => expect(await records().find(todoModel)).toMatchObject([{ status: 'done' }]));
});

test('Done on a reminder completes a repeat once, however often it is tapped', async () => {
  await launch();
  const [source] = todoReminders;
  const now = Date.now();
  await records().save(todoModel, { title: 'Stretch', reminderAt: toIso(now + HOUR_MS), rrule: 'FREQ=WEEKLY' });
  const [{ ref }] = await source.between(now, now + DAY_MS, 'UTC');
  await source.respond('done', ref, 'todo');
  await source.respond('done', ref, 'todo');
  expect(await source.between(now, now + DAY_MS, 'UTC')).toEqual([]);
  expect(await source.between(now, now + 30 * DAY_MS, 'UTC')).toHaveLength(1);
});

test('spoken items start a memo, then join it, and it opens for more', async () => {
  await launch();
  for (const [memoTitle, item, label] of [
    ['Shopping', 'Milk', 'Add to a new memo “Shopping”?'],
    ['my shopping list', 'Tea', 'Add to “Shopping”?'],
  ]) {
    const { chips } = await memoActions.addMemoItem!({ memoTitle, items: [item] });
    expect(chips).toMatchObject([{ label }]);
    await chips[0].confirm();
  }
  await goTo('Tabs', { screen: 'Plan', params: { view: 'memos' } });
  await tap('Shopping, 0 of 2 checked');
  await type('Add an item', 'Bread\nButter');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Butter' }));
  await screen.findByRole('checkbox', { name: 'Butter', checked: true });
});
