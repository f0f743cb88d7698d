import { button, expect, say, test } from './fixtures';

test('a refused microphone offers typing, and an edited transcript asks again', async ({ page, open }) => {
  await open();
  await button(page, 'Speak').click();
  await expect(page.getByText(/^The microphone is off/)).toBeVisible();
  await say(page, 'add task send rapport');
  await expect(button(page, /send rapport/i)).toBeVisible();
  await page.getByRole('textbox', { name: 'You said' }).fill('add task send report');
  await button(page, 'Ask again').click();
  await expect(button(page, /^Add.*send report/i)).toBeVisible();
});

test('offline, the assistant says so and edits wait; signing out warns of them', async ({
  page,
  open,
  context,
  member,
}) => {
  await open();
  await say(page, 'add task water the plants');
  const chip = button(page, /^Add.*water the plants/i);
  await expect(chip).toBeVisible();
  await context.setOffline(true);
  await chip.click();
  await say(page, 'what is next');
  await expect(page.getByRole('dialog').getByText('No connection')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Offline · 1 unsent')).toBeVisible();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();
  await button(page, 'Cancel').click();
  await context.setOffline(false);
  await expect.poll(async () => (await member.api.get('/todos')).data.items.length, { timeout: 40_000 }).toBe(1);
});

test('a call that hangs is given up after 10 s', async ({ page, open, office }) => {
  await open();
  await office.setSwitches({ faults: { 'POST /voice': { delayMs: 60_000 } } });
  await say(page, 'hello');
  await expect(page.getByRole('dialog').getByText('No connection')).toBeVisible({ timeout: 30_000 });
});

test('a to-do is completed and an event moved by voice', async ({ page, open, member }) => {
  const updatedAt = new Date().toISOString();
  const noonInThreeDays = Math.floor(Date.now() / 86_400_000 + 3) * 86_400_000 + 12 * 3_600_000;
  const [start, end] = [0, 3_600_000].map((ms) => new Date(noonInThreeDays + ms).toISOString());
  await member.api.put('/todos/a', { title: 'File expenses', updatedAt });
  await member.api.put('/events/b', { title: 'Budget meeting', start, end, updatedAt });
  await open('plan?view=todos');
  await expect(page.getByText('File expenses')).toBeVisible();
  await say(page, 'mark the expenses task as done');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /File expenses/ })
    .click();
  await expect.poll(async () => (await member.api.get('/todos/a')).data.status).toBe('done');
  await say(page, 'move the budget meeting to 4 pm');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Budget meeting/ })
    .click();
  await expect.poll(async () => (await member.api.get('/events/b')).data.start).not.toBe(start);
});
