import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, expect, say, test } from './fixtures';

const visible = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

async function importFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'scale.csv', mimeType: 'text/csv', buffer });
}

test('check 1: Health starts empty, with a create button', async ({ page, open }) => {
  await open('health');
  await expect(visible(page, 'No readings yet')).toBeVisible();
  await button(page, 'Add your first reading').click();
  await expect(page.getByLabel('Heart rate (bpm)')).toBeVisible();
});

test('check 8: a heart rate of 250 is rejected', async ({ page, open }) => {
  await open('health');
  await button(page, 'Add reading').click();
  await page.getByLabel('Heart rate (bpm)').fill('250');
  await button(page, 'Save').click();
  await expect(visible(page, 'Heart rate must be from 30 to 220 bpm.')).toBeVisible();
  await page.getByLabel('Heart rate (bpm)').fill('72');
  await button(page, 'Save').click();
  await expect(button(page, /^Heart rate, 72 bpm.*1 of the last 7 days recorded/)).toBeVisible();
});

test('offline, a weight typed with a comma is saved, deleted and brought back', async ({ page, open, context }) => {
  await open('health/trend/weight');
  await button(page, 'Add reading').click();
  await context.setOffline(true);
  await page.getByLabel('Weight (kg)').fill('93,5');
  await button(page, 'Save').click();
  await button(page, /^Delete 93.5 kg/).click();
  await expect(visible(page, 'Nothing recorded yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^93.5 kg.*Manual$/)).toBeVisible();
});

test('a glass and a spoken amount count towards an edited goal', async ({ page, open, office }) => {
  const record = { kind: 'water', value: 500, unit: 'ml' } as const;
  await office.setSwitches({ cannedVoice: { intent: 'logHealth', record, reply: 'Log it?' } });
  await open('health');
  await button(page, 'Edit goals').click();
  await page.getByLabel('Water a day (ml)').fill('900');
  await button(page, 'Save').click();
  await button(page, 'Log a glass').click();
  await say(page, 'I drank 500 ml of water');
  await button(page, /^Log water 500 ml\?/).click();
  await button(page, 'Close').click();
  await expect(button(page, 'Water: 750 ml of 900 ml')).toBeVisible();
});

test('a file is previewed and imported once, and its export adds nothing', async ({ page, open }) => {
  const file = Buffer.from('dateTime,weight\n2024-03-01 07:00,80.5\n2024-03-02 07:00,805\n');
  await open('health/data');
  await importFile(page, file);
  await expect(visible(page, /yours are assumed: kg/)).toBeVisible();
  await expect(visible(page, 'Row 3: Weight must be from 20 to 400 kg.')).toBeVisible();
  await button(page, 'Import 1 reading').click();
  await expect(visible(page, 'Imported 1 reading')).toBeVisible();
  await importFile(page, file);
  await expect(visible(page, 'Nothing new to import.')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  await importFile(page, await readFile(await (await download).path()));
  await expect(page.getByText('1 skipped')).toBeHidden();
  await expect(visible(page, '1 reading is already here.')).toBeVisible();
});
