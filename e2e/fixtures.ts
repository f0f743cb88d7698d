import { test as base, expect, type Page } from '@playwright/test';
import { forkStandIn, type ForkedMember, type ForkedStandIn } from '../server/testing/stand-in-process';

export { expect };

/** Opens a screen, such as `plan?view=todos`, already signed in. */
export async function openAs(page: Page, { session }: ForkedMember, path = '') {
  await page.goto(`${session.serverUrl}/healthz`);
  await page.evaluate((json) => localStorage.setItem('session', json), JSON.stringify(session));
  await page.goto(`${session.serverUrl}/app/${path}`);
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Fills in the sign-in screen that the page is showing. */
export async function signIn(page: Page, email: string, codeFor: (email: string) => Promise<string>) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Email me a code').click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await expect(code).toBeVisible();
  await code.fill(await codeFor(email));
  await button(page, 'Sign in').click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeHidden();
}

/** Types a request into the voice sheet, opening it if need be. */
export async function say(page: Page, words: string) {
  const input = page.getByRole('textbox', { name: 'Type a request' });
  if (!(await input.isVisible())) {
    await button(page, 'Speak').click();
    await expect(input).toBeVisible();
  }
  await input.fill(words);
  await input.press('Enter');
}

export const test = base.extend<
  { member: ForkedMember; open: (path?: string) => Promise<void>; clean: void },
  { office: ForkedStandIn }
>({
  office: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      const office = await forkStandIn();
      await use(office);
      office.stop();
    },
    { scope: 'worker' },
  ],
  member: async ({ office }, use) => use(await office.signIn()),
  open: ({ page, member }, use) => use((path) => openAs(page, member, path)),
  clean: [
    async ({ page, office }, use) => {
      const crashes: string[] = [];
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await use();
      await office.setSwitches({});
      expect(crashes).toEqual([]);
    },
    { auto: true },
  ],
});
