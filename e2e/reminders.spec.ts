import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ForkedMember } from '../server/testing/stand-in-process';
import { button, expect, openTab, test } from './fixtures';

test.use({ timezoneId: 'UTC' });

const MINUTE = 60_000;
const inMinutes = (minutes: number) => new Date(Date.now() + minutes * MINUTE).toISOString();

/** Active hours that begin now and last all day. */
function startWorking({ api }: ForkedMember, settings = {}) {
  const activeFrom = inMinutes(0).slice(11, 16);
  const hours = { activeFrom, activeTo: activeFrom, workdays: [0, 1, 2, 3, 4, 5, 6] };
  return api.put('/health-reminders/settings', { id: 'settings', updatedAt: inMinutes(-1), ...hours, ...settings });
}

/** Stands in for the browser's notifications, and returns the titles shown so far. */
async function watchNotifications(page: Page, permission: NotificationPermission) {
  const titles: string[] = [];
  await page.exposeFunction('notified', (title: string) => titles.push(title));
  await page.addInitScript(`window.Notification = class {
    static permission = '${permission}';
    static requestPermission = async () => (this.permission = 'granted');
    constructor(title) { notified(title); }
    close() {}
  }`);
  await page.clock.install();
  return titles;
}

test('check 7: thirty minutes without a stand bring a notification', async ({ page, member, open }) => {
  const titles = await watchNotifications(page, 'default');
  await startWorking(member);
  await open('reminders');
  await expect(page.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
  await page
    .getByRole('radiogroup', { name: /sitting/ })
    .getByRole('radio', { name: '30 min' })
    .click();
  await page.getByRole('switch', { name: 'Sitting reminder' }).click();
  await button(page, 'Allow notifications').click();

  await page.clock.fastForward(25 * MINUTE);
  await expect(button(page, 'I stood up')).toBeHidden();
  expect(titles).not.toContain('Time to stand up');
  await page.clock.fastForward(5 * MINUTE);
  await expect.poll(() => titles).toContain('Time to stand up');
  await button(page, 'I stood up').click();
  await expect(page.getByText('Sitting count restarted')).toBeVisible();
  await expect(button(page, 'I stood up')).toBeHidden();
});

test('the water reminder logs a glass', async ({ page, office, member, open }) => {
  await watchNotifications(page, 'default');
  await startWorking(member, { waterOn: true, waterEvery: 30 });
  await open();
  await button(page, 'Allow notifications').click();
  await office.setSwitches({ clockOffsetMs: 30 * MINUTE });
  await page.clock.fastForward(30 * MINUTE);
  await page.getByRole('alert').getByRole('button', { name: 'Log a glass' }).click();
  await expect
    .poll(async () => (await member.api.get('/health-readings')).data.items)
    .toMatchObject([{ kind: 'water' }]);
});

test('with notifications blocked, a to-do rings in the page, snoozes, and is listed once missed', async ({
  page,
  member,
  open,
}) => {
  await watchNotifications(page, 'denied');
  const id = randomUUID();
  await member.api.put(`/todos/${id}`, { id, updatedAt: inMinutes(0), title: 'Send report', reminderAt: inMinutes(5) });
  await open();
  await expect(page.getByText(/This browser blocks notifications/)).toBeVisible();
  await page.clock.fastForward(5 * MINUTE);
  await button(page, 'Snooze').click();
  await expect(button(page, 'Snooze')).toBeHidden();
  await page.clock.fastForward(60 * MINUTE);
  await expect(page.getByRole('heading', { name: 'Missed reminders' })).toBeVisible();
  await button(page, 'Clear missed reminders').click();
  await expect(page.getByRole('heading', { name: 'Missed reminders' })).toBeHidden();
});

test('the working day counts its minutes, and keeps a posture over a restart', async ({ page, member, open }) => {
  await startWorking(member);
  const start = Date.parse(`${inMinutes(-90).slice(0, 16)}Z`);
  const mark = { posture: 'sitting', at: new Date(start), until: new Date(start + 40 * MINUTE), timeZone: 'UTC' };
  await member.api.put('/posture-marks/earlier', { id: 'earlier', updatedAt: inMinutes(0), ...mark });
  await open();
  await openTab(page, 'Health');
  await expect
    .poll(async () => {
      const { items } = (await member.api.get<{ items: { kind: string; value: number }[] }>('/health-readings')).data;
      return items.reduce((sum, { kind, value }) => sum + (kind === 'sittingMin' ? value : 0), 0);
    })
    .toBe(40);
  await page.getByRole('radio', { name: 'Standing', exact: true }).click();
  await expect(page.getByText(/^Standing since/)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Standing', exact: true })).toBeChecked();
});

test('the sitting reminder raises a connected desk, which counts as standing', async ({ page, member, open }) => {
  await watchNotifications(page, 'default');
  await startWorking(member, { sitOn: true, sitEvery: 30 });
  await open();
  await button(page, 'Allow notifications').click();
  await page.clock.fastForward(30 * MINUTE);
  await openTab(page, 'Devices');
  await button(page, 'Add device').click();
  await button(page, /^Simulated desk, (?!Connect)/).click();
  await button(page, 'Raise desk').click();
  await button(page, /^Desk to \d+ cm\?/).click();
  await button(page, 'Close').click();
  await openTab(page, 'Health');
  await expect(page.getByText(/^Standing since/)).toBeVisible({ timeout: 30_000 });
});
