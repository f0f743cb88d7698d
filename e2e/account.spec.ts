import { button, expect, test } from './fixtures';

test('a changed name reaches the server and the greeting', async ({ page, open, member }) => {
  await open('profile');
  await button(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Front desk');
  await button(page, 'Save').click();
  await expect(button(page, 'Name, Front desk')).toBeVisible();
  await page.screenshot({ path: '/tmp/s1.png' });
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: /^Good \w+, Front desk$/ })).toBeVisible();
  await page.screenshot({ path: '/tmp/s2.png' });
  expect((await member.api.get('/me')).data.displayName).toBe('Front desk');
});
