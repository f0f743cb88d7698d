import { json } from 'node:stream/consumers';
import { button, expect, openTab, signIn, test } from './fixtures';

test('a changed name reaches the server and the greeting', async ({ page, open, member }) => {
  await open('profile');
  await button(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Front desk');
  await button(page, 'Save').click();
  await expect(button(page, 'Name, Front desk')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: /^Good \w+, Front desk$/ })).toBeVisible();
  expect((await member.api.get('/me')).data.displayName).toBe('Front desk');
});

test('check 12: a deleted account is signed out, and starts again empty', async ({ page, open, member, office }) => {
  await member.api.put('/todos/a', { title: 'File expenses', updatedAt: new Date().toISOString() });
  await open('plan?view=todos');
  await expect(page.getByText('File expenses')).toBeVisible();
  await openTab(page, 'Home');
  await button(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await signIn(page, member.user.email, office.codeFor);
  await expect(page.getByRole('heading', { name: /^Good/ })).toBeVisible();
  await page.goto(`${office.url}/app/plan?view=todos`);
  await expect(page.getByText(/^No to-dos/)).toBeVisible();
  const again = await office.signIn(member.user.email);
  expect(again.user.id).not.toBe(member.user.id);
  expect((await again.api.get('/todos')).data.items).toEqual([]);
});

test('a second tab says so, and takes over when the first closes', async ({ page, open, context, office }) => {
  await open();
  await expect(button(page, 'Profile')).toBeVisible();
  const second = await context.newPage();
  await second.goto(`${office.url}/app/`);
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, 'Profile')).toBeVisible();
});

test('everything is exported as JSON from Profile', async ({ page, open, member }) => {
  await member.api.put('/todos/a', { title: 'File expenses', updatedAt: new Date().toISOString() });
  await open('profile');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export everything').click()]);
  expect(await json(await download.createReadStream())).toMatchObject({ todos: [{ title: 'File expenses' }] });
});
