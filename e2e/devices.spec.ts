import type { Page } from '@playwright/test';
import { button, expect, openTab, say, test } from './fixtures';

const SLOW = { timeout: 30_000 };
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function addSimulated(page: Page, name: string) {
  await button(page, 'Add device').click();
  await button(page, new RegExp(`^Simulated ${name}, (?!Connect)`)).click();
  await expect(row(page, name)).toBeVisible();
}

const row = (page: Page, name: string, reading = '') =>
  button(page, new RegExp(`^Simulated ${name}, Connected.*${reading}$`));

async function order(page: Page, words: string, chip: string) {
  await say(page, words);
  await button(page, new RegExp(`^${chip}\\?`)).click();
  await button(page, 'Close').click();
}

test('check 1: a new account has an empty Devices tab with a create button', async ({ page, open }) => {
  await open('devices');
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(button(page, 'Add device')).toBeVisible();
});

test('check 5: with Bluetooth off, Add device shows a banner and scans nothing', async ({ page, open }) => {
  await page.addInitScript(() => {
    const value = { getAvailability: async () => false, requestDevice: () => (document.title = 'scanned') };
    Object.defineProperty(navigator, 'bluetooth', { value });
  });
  await open('devices');
  await button(page, 'Add device').click();
  await expect(page.getByRole('alert')).toContainText('Bluetooth is off');
  await button(page, 'Choose a Bluetooth device').click();
  await button(page, 'Open Settings').click();
  await expect(page.getByText('Turn on Bluetooth')).toBeVisible();
  expect(await page.title()).not.toBe('scanned');
});

test('check 6: 140 cm is sent as 125 with a note, and the desk also goes by touch', async ({ page, open }) => {
  await open('devices');
  await addSimulated(page, 'desk');
  await say(page, 'raise the desk to 140 cm');
  await expect(shown(page, 'You asked for 140 cm. The nearest allowed is 125 cm.')).toBeVisible();
  await button(page, /^Desk to 125 cm\?/).click();
  await button(page, 'Close').click();
  await expect(row(page, 'desk', ' 125 cm')).toBeVisible(SLOW);
  await row(page, 'desk').click();
  await button(page, 'Walking, 118 cm').click();
  await expect(page.getByRole('slider')).toHaveValue('118', SLOW);
  await button(page, 'Sitting, 72 cm').click();
  await button(page, 'Stop Simulated desk').click();
  await expect(button(page, 'Stop Simulated desk')).toBeHidden();
  await button(page, 'Device settings').click();
  await page.getByLabel('Name').fill('Window desk');
  await page.getByLabel('Lowest position (cm)').fill('abc');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a number.')).toBeVisible();
  await page.getByLabel('Lowest position (cm)').fill('80');
  await button(page, 'Save').click();
  await expect(shown(page, '80 cm – 125 cm')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Window desk' })).toBeVisible();
});

test('a treadmill goes by voice and touch, and saves its session', async ({ page, open }) => {
  await open('devices');
  await addSimulated(page, 'treadmill');
  await order(page, 'start the treadmill', 'Start Treadmill');
  await row(page, 'treadmill', ' 1 km/h').click(SLOW);
  await button(page, 'Faster').click();
  await expect(shown(page, '1.5 km/h')).toBeVisible(SLOW);
  await button(page, 'Back').click();
  await openTab(page, 'Health');
  await expect(page.getByText(/^Walking since/)).toBeVisible();
  await openTab(page, 'Devices');
  await say(page, 'stop');
  await button(page, 'Close').click();
  await row(page, 'treadmill', ' 0 km/h').click(SLOW);
  await expect(page.getByText(/bpm mean$/)).toHaveCount(1);
});

for (const [name, type] of [
  ['bike', 'Bike'],
  ['elliptical', 'Elliptical'],
] as const) {
  test(`the ${name} goes by voice and touch`, async ({ page, open }) => {
    await open('devices');
    await addSimulated(page, name);
    await order(page, `set the ${name} resistance to 5`, `${type} to level 5`);
    await row(page, name).click();
    await expect(shown(page, 'level 5')).toBeVisible(SLOW);
    await button(page, 'Start').click();
    await expect(shown(page, 'Distance')).toBeVisible(SLOW);
    await button(page, 'More resistance').click();
    await expect(shown(page, 'level 6')).toBeVisible(SLOW);
    await button(page, 'Stop').click();
    await expect(page.getByText(/bpm mean$/)).toHaveCount(1);
  });
}

test('a monitor stand goes by voice and touch', async ({ page, open }) => {
  await open('devices');
  await addSimulated(page, 'monitor stand');
  await order(page, 'set the monitor stand to 40 percent', 'Monitor stand to 40%');
  await row(page, 'monitor stand', ' 40%').click(SLOW);
  await page.getByRole('slider').fill('60');
  await expect(shown(page, '60%')).toBeVisible(SLOW);
});

test('a media wall takes power by voice and touch, and position by touch', async ({ page, open }) => {
  await open('devices');
  await addSimulated(page, 'media wall');
  await addSimulated(page, 'wall plug');
  await order(page, 'turn on the media wall', 'Media wall on');
  await row(page, 'media wall').click();
  await page.getByRole('slider').fill('30');
  await expect(shown(page, '30%')).toBeVisible(SLOW);
  await button(page, 'Back').click();
  await row(page, 'wall plug', ' On').click();
  await page.getByRole('switch', { name: 'Power' }).click();
  await expect(shown(page, 'Off')).toBeVisible();
});

test('voice asks which of two desks, and says when one is out of reach', async ({ page, open, member }) => {
  await member.api.put('/devices/far', { updatedAt: new Date().toISOString(), type: 'bike', name: 'Far bike' });
  await open('devices');
  await expect(button(page, /^Far bike, Not paired/)).toBeVisible();
  await addSimulated(page, 'desk');
  await addSimulated(page, 'Jiecang desk');
  await say(page, 'set the desk to 100');
  await expect(button(page, /^Simulated (Jiecang )?desk to 100 cm\?/)).toHaveCount(2);
  await say(page, 'start the bike');
  await expect(shown(page, 'Far bike is offline, so nothing was sent.')).toBeVisible();
});

test('forgetting a simulated scale removes its readings, and Undo brings them back', async ({ page, open, member }) => {
  const weights = async () =>
    (await member.api.get('/health-readings')).data.items.filter((item: { kind: string }) => item.kind === 'weight')
      .length;
  await open('devices');
  await addSimulated(page, 'scale');
  await expect.poll(weights, SLOW).toBe(1);
  await row(page, 'scale').click();
  await button(page, 'Forget this device').click();
  await expect.poll(weights, SLOW).toBe(0);
  await button(page, 'Undo').click();
  await expect.poll(weights, SLOW).toBe(1);
});

test("a plug picked in the browser's chooser is identified, then driven over Web Bluetooth", async ({ page, open }) => {
  await page.addInitScript(() => {
    const uuid = (start: string) => `${start}-224d-11e6-9fb8-0002a5d5c51b`;
    const replies = Object.assign(new EventTarget(), { uuid: uuid('cba20003'), startNotifications: async () => {} });
    const commands = {
      uuid: uuid('cba20002'),
      properties: { write: true },
      async writeValueWithResponse(bytes: Uint8Array) {
        Object.assign(replies, { value: new DataView(Uint8Array.of(9, 1, bytes[5] ?? 0).buffer, 1) });
        replies.dispatchEvent(new Event('characteristicvaluechanged'));
      },
    };
    const gatt = {
      connect: async () => {},
      disconnect() {},
      getPrimaryServices: async () => [{ getCharacteristics: async () => [commands, replies] }],
    };
    const device = Object.assign(new EventTarget(), { id: 'plug', name: 'Plug Mini', gatt });
    Object.defineProperty(navigator, 'bluetooth', {
      value: { getAvailability: async () => true, requestDevice: async () => device },
    });
  });
  await open('devices');
  await button(page, 'Add device').click();
  await button(page, 'Choose a Bluetooth device').click();
  await button(page, 'This is my media wall').click();
  await button(page, 'Media wall, Connected, Off').click();
  await page.getByRole('switch', { name: 'Power' }).click();
  await expect(shown(page, 'On')).toBeVisible();
});

test('with imperial units a desk is asked for and shown in inches', async ({ page, open, member }) => {
  await member.api.patch('/me', { units: 'imperial' });
  await open('devices');
  await addSimulated(page, 'desk');
  await expect(row(page, 'desk', ' 35.4 in')).toBeVisible();
  await order(page, 'raise the desk to 38 inches', 'Desk to 38 in');
  await expect(row(page, 'desk', ' 38 in')).toBeVisible(SLOW);
});
