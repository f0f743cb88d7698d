import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { eventModel } from '@/core/plan/event';
import { todoModel } from '@/core/plan/todo';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { alarmModel } from '@/core/tools/models';
import { records } from '@/src/store/account/current';
import { signOut } from '@/src/store/account/session';
import { changeNudgeSettings } from '@/src/store/health/nudge-settings';
import { reportDeskHeight, reportExercise } from '@/src/store/health/posture';
import { system } from '@/src/testing/fake-notifications';
import { goTo, launch, tap } from '@/src/testing/phone';
import { localTime } from '@/src/utils/format';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));

const pending = (category: string) =>
  [...system.pending.values()].filter(({ content }) => content.categoryIdentifier === category);
const datesOf = (category: string) =>
  pending(category)
    .map(({ trigger }) => (trigger as { date: number }).date)
    .sort();
const nextSitIn = () => Math.round((datesOf('sitting')[0] - Date.now()) / MINUTE_MS / 10) * 10;

afterEach(() => void (system.permission = { granted: true, canAskAgain: true }));

test('reminders reach the system, its Done button completes a to-do, and signing out cancels the rest', async () => {
  await launch();
  const at = Date.now() + HOUR_MS;
  const { id } = await records().save(todoModel, { title: 'Call', reminderAt: toIso(at) });
  await records().save(alarmModel, { time: '07:30', repeatDays: [0] });
  await waitFor(() => expect(pending('alarm')).toHaveLength(1));
  expect(pending('alarm')[0].trigger).toEqual({ type: 'weekly', weekday: 1, hour: 7, minute: 30, channelId: 'alarms' });
  await waitFor(() => expect(datesOf('todo')).toEqual([at]));
  expect(system.channels.has('alarms')).toBe(Platform.OS === 'android');

  system.press(pending('todo')[0], 'done');
  await waitFor(() => expect(pending('todo')).toEqual([]));
  expect(await records().get(todoModel, id)).toMatchObject({ status: 'done' });
  await signOut();
  expect(system.pending.size).toBe(0);
});

test('deleting one occurrence of a weekly event cancels only its reminder', async () => {
  await launch();
  const start = Date.parse(`${toIso(Date.now() + 2 * DAY_MS).slice(0, 10)}T12:00Z`);
  const times = { start: toIso(start), end: toIso(start + HOUR_MS), timeZone: 'UTC' };
  const draft = { ...times, title: 'Review', reminderMin: 0, rrule: 'FREQ=WEEKLY;COUNT=2' };
  const { id } = await records().save(eventModel, draft);
  await waitFor(() => expect(datesOf('event')).toEqual([start, start + 7 * DAY_MS]));
  await records().update(eventModel, id, () => ({ exceptions: [{ date: times.start.slice(0, 10) }] }));
  await waitFor(() => expect(datesOf('event')).toEqual([start + 7 * DAY_MS]));
});

test('the desk and the treadmill move the sitting reminder, within 64 notifications', async () => {
  await launch();
  const activeFrom = localTime(Date.now() - 3 * HOUR_MS);
  await changeNudgeSettings({ sitEvery: 40, activeFrom, activeTo: activeFrom, workdays: [0, 1, 2, 3, 4, 5, 6] });
  await goTo('HealthReminders');
  fireEvent.press(await screen.findByRole('switch', { name: 'Sitting reminder' }));
  await waitFor(() => expect(system.pending.size).toBe(64));

  for (const cm of [72, 82, 92]) await reportDeskHeight('desk', cm);
  await waitFor(() => expect(nextSitIn()).toBeGreaterThan(120));
  await reportDeskHeight('desk', 72);
  await waitFor(() => expect(nextSitIn()).toBe(40));
  await reportExercise('belt', 'treadmill', true);
  await waitFor(() => expect(nextSitIn()).toBeGreaterThan(120));
  await reportExercise('belt', 'treadmill', false);
  await waitFor(() => expect(nextSitIn()).toBe(40));
});

test('refused notifications are explained on Home, with a link to Settings', async () => {
  system.permission = { granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch();
  await records().save(todoModel, { title: 'Call', reminderAt: toIso(Date.now() + HOUR_MS) });
  await screen.findByText(/reminders may be late or missing/);
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});
