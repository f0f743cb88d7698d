import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, toIso } from '@/core/time';
import { eventReminders } from '@/src/store/plan/event-reminders';
import { createEvent, deleteEvent } from '@/src/store/plan/events';
import { goTo, launch, tap, type } from '@/src/testing/phone';

test('an event made from a slot shows in the day, the week and the agenda', async () => {
  await launch();
  await goTo('Tabs', { screen: 'Plan' });
  await screen.findByText('No events yet');
  await tap(/^Add at 11:00(\sAM)?, Today$/);
  await type('Title', 'Review');
  await tap('Save');
  await screen.findByRole('button', { name: /^Review, Today/ });
  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
  await screen.findByLabelText(/^Review, Today/);
  fireEvent.press(screen.getByRole('radio', { name: 'Agenda' }));
  await screen.findByLabelText(/^Review, 11:00/);
});

test("deleting one date of a weekly event takes its reminder and leaves the next week's", async () => {
  await launch();
  const from = Date.parse('2099-03-01');
  const times = { start: '2099-03-02T09:00:00Z', end: '2099-03-02T10:00:00Z', timeZone: 'UTC' };
  await createEvent({ title: 'Review', ...times, rrule: 'FREQ=WEEKLY', reminderMin: 10 });
  const reminders = () => eventReminders[0]!.between(from, from + 14 * DAY_MS, 'UTC');
  const [first] = await reminders();
  const [eventId, seriesDate] = first!.ref.split('/') as [string, string];
  await deleteEvent({ eventId, seriesDate }, 'one');
  expect((await reminders()).map(({ when }) => 'at' in when && toIso(when.at))).toEqual(['2099-03-09T08:50:00.000Z']);
});
