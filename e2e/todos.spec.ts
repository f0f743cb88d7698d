import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ForkedMember } from '../server/testing/stand-in-process';
import { button, expect, openTab, say, test } from './fixtures';

const LIST = 'plan?view=todos';
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const saved = async ({ api }: ForkedMember) => (await api.get('/todos')).data.items;

function seed({ api }: ForkedMember, ...todos: object[]) {
  const updatedAt = new Date().toISOString();
  const changes = todos.map((todo) => ({ resource: 'todos', record: { id: randomUUID(), updatedAt, ...todo } }));
  return api.post('/sync/push', { changes });
}

async function swipe(page: Page, title: string, distance: number) {
  const box = (await button(page, new RegExp(`^${title},`)).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('check 1: a new account’s Plan shows empty states with a create button', async ({ page, open }) => {
  await open('plan');
  await expect(page.getByText('No events yet').last()).toBeVisible();
  await expect(button(page, 'Add an event').last()).toBeVisible();
  await openTab(page, 'To-do');
  await expect(page.getByText('No to-dos yet')).toBeVisible();
  await expect(button(page, 'New to-do')).toBeVisible();
  await openTab(page, 'Memos');
  await expect(page.getByText('No memos yet')).toBeVisible();
  await expect(button(page, 'New memo')).toBeVisible();
});

test('check 2: a spoken to-do is due tomorrow and open once confirmed', async ({ page, open, member }) => {
  await open(LIST);
  await say(page, 'add task send report tomorrow');
  const chip = button(page, /^Add “send report”\?/i);
  await expect(chip).toBeVisible();
  expect(await saved(member)).toEqual([]);
  await chip.click();
  await expect(page.getByText(/^Added “send report”/i)).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, /^send report, Open, Due: Tomorrow/i)).toBeVisible();
  await expect.poll(() => saved(member)).toMatchObject([{ status: 'open', progress: 0, dueAt: null }]);
});

test('check 3: progress 100 makes an open to-do done, and reopening resets it', async ({ page, open, member }) => {
  await open(LIST);
  await button(page, 'New to-do').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This cannot be empty.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Write summary');
  await button(page, 'Save').click();
  await button(page, /^Write summary, Open/).click();
  await page.getByRole('slider', { name: 'Progress' }).fill('100');
  await button(page, 'Save').click();
  await expect(heading(page, 'Done')).toBeVisible();
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await expect.poll(() => saved(member)).toMatchObject([{ status: 'done', progress: 100 }]);
  await tick(page, 'Write summary').click();
  await expect.poll(() => saved(member)).toMatchObject([{ status: 'open', progress: 0, completedAt: null }]);
});

test('swipes complete and delete, and undo restores the progress', async ({ page, open, member }) => {
  await seed(member, { title: 'Draft budget', progress: 40 });
  await open(LIST);
  await swipe(page, 'Draft budget', 130);
  await expect(tick(page, 'Draft budget')).toBeChecked();
  await button(page, 'Undo').click();
  await expect(page.getByText('40% done')).toBeVisible();
  await swipe(page, 'Draft budget', -130);
  await expect(page.getByText('No to-dos yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('40% done')).toBeVisible();
});

test('quick add works offline, and a rejected chip leaves its words in the title', async ({ page, open, context }) => {
  await open(LIST);
  await expect(page.getByText('No to-dos yet')).toBeVisible();
  await context.setOffline(true);
  const input = page.getByRole('textbox', { name: 'Add a to-do' });
  await input.fill('send report tomorrow 3pm high priority');
  await input.press('Enter');
  await expect(button(page, /^send report, Open, Due: Tomorrow, 15:00.*High priority/)).toBeVisible();
  await input.fill('read the Friday digest');
  await button(page, /Keep “.*Friday” in the title/).click();
  await button(page, 'Add to-do').click();
  await expect(tick(page, 'read the Friday digest')).toBeVisible();
  await button(page, 'Priority').click();
  await button(page, 'High priority').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('Home shows what is overdue, and ticking a repeat makes the next one', async ({ page, open, member }) => {
  await seed(
    member,
    { title: 'Water plants', dueOn: '2020-01-31', rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1' },
    { title: 'Some day' },
  );
  await open();
  await tick(page, 'Water plants').click();
  await expect(button(page, /^Water plants, Overdue, Due: .*29 Feb/)).toBeVisible();
  await expect(tick(page, 'Some day')).toBeHidden();
  await expect.poll(async () => (await saved(member)).length).toBe(3);
});
