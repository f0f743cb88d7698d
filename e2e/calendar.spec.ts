import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, expect, say, test } from './fixtures';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('check 4: an event that ends before its start is not saved', async ({ page, open, member }) => {
  await open('plan');
  await expect(page.getByText('No events yet')).toBeVisible();
  await button(page, 'Add at 10:00, Today').click();
  await field(page, 'Title').fill('Review');
  await field(page, 'End time').fill('09:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'The end must be after the start.' })).toBeVisible();
  expect((await member.api.get('/events')).data.items).toEqual([]);

  await field(page, 'End time').fill('11:30');
  await button(page, 'Save').click();
  await expect(button(page, 'Review, Today, 10:00 – 11:30')).toBeVisible();

  await button(page, 'Add at 12:00, Today').click();
  await field(page, 'Start time').fill('11:00');
  await expect(page.getByText('Overlaps “Review”, 10:00 – 11:30.')).toBeVisible();
});

test('a series is changed from one date on, and a deleted date comes back with undo', async ({ page, open }) => {
  await open('event?start=2099-03-02T09:00:00Z');
  await field(page, 'Title').fill('Stand-up');
  await radio(page, 'Weekly').click();
  await button(page, 'Days, interval and end').click();
  await radio(page, 'After a count').click();
  await field(page, 'Number of times').fill('4');
  await button(page, 'Save').click();
  await expect(button(page, 'See the calendar')).toBeVisible();
  await button(page, 'See the calendar').click();
  await radio(page, 'Agenda').click();
  const dates = button(page, /^Stand-up, 0?9:00/);
  await expect(dates).toHaveCount(4);

  await dates.nth(2).click();
  await field(page, 'Title').fill('Sync');
  await button(page, 'Save').click();
  await button(page, 'This and following events').click();
  await expect(button(page, /^Sync, 0?9:00/)).toHaveCount(2);

  await dates.first().click();
  await button(page, 'Delete event').click();
  await button(page, 'This event').click();
  await expect(dates).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(dates).toHaveCount(2);
});

test('a file is previewed and imported once, and its export holds nothing new', async ({ page, open }) => {
  async function choose(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles({ name: 'work.ics', mimeType: 'text/calendar', buffer });
  }
  const lines = 'BEGIN:VCALENDAR BEGIN:VEVENT SUMMARY:Offsite DTSTART:20990310 END:VEVENT BEGIN:VJOURNAL END:VJOURNAL END:VCALENDAR';
  await open('calendar/files');
  await choose(Buffer.from(lines.replaceAll(' ', '\r\n')));
  await expect(page.getByText('Only events and to-dos are imported.')).toBeVisible();
  await button(page, 'Import 1 item').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export calendar').click();
  await choose(await readFile(await (await download).path()));
  await expect(page.getByText('There is nothing new in this file.')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('a spoken event is saved only by its chip', async ({ page, open, office, member }) => {
  const record = { title: 'Dentist', start: '2099-03-02T09:00:00Z', end: '2099-03-02T10:00:00Z' };
  await office.setSwitches({ cannedVoice: { intent: 'createEvent', record, reply: 'Shall I add it?' } });
  await open();
  await say(page, 'dentist');
  await button(page, /Add “Dentist”\?/).click();
  await expect.poll(async () => (await member.api.get('/events')).data.items).toMatchObject([{ title: 'Dentist', source: 'voice' }]);
});
