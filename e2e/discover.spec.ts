import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { shiftDate, toLocal } from '../core/time';
import { button, expect, openAs, openTab, say, test } from './fixtures';

const AUDIO_URL = 'https://audio.example.com/bulletin.wav';

// Midday there whenever the test runs, so that the date cannot turn over meanwhile.
const hoursWest = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
test.use({ timezoneId });

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Answers for the audio's address with two minutes of silence, in the ranges that seeking needs. */
async function serveAudio(page: Page) {
  const wav = Buffer.alloc(44 + 120 * 8000, 128);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  [16, 0x10001, 8000, 8000, 0x80001].forEach((value, index) => wav.writeUInt32LE(value, 16 + 4 * index));
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - 44, 40);
  await page.route(AUDIO_URL, (route) => {
    const from = Number(/\d+/.exec(route.request().headers().range ?? '')?.[0] ?? 0);
    const headers = { 'accept-ranges': 'bytes', 'content-range': `bytes ${from}-${wav.length - 1}/${wav.length}` };
    return route.fulfill({ status: 206, contentType: 'audio/wav', headers, body: wav.subarray(from) });
  });
}

test('check 11: a tip dated tomorrow is not in the feed today', async ({ page, office }) => {
  const today = toLocal(Date.now(), timezoneId).date;
  await openAs(page, await office.signIn('editor@example.com'), 'profile');
  await button(page, 'Tips').click();
  for (const [title, date] of [
    ['For tomorrow', shiftDate(today, 1)],
    ['For today', today],
  ] as const) {
    await button(page, 'New tip').click();
    await field(page, 'Title').fill(title);
    await field(page, 'Text').fill('Stand up once an hour.');
    await page.getByLabel('Publish date').fill(date);
    await button(page, 'Publish').click();
    await expect(button(page, new RegExp(`^${title}, `))).toBeVisible();
  }
  await button(page, 'For today, Published · Today').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^For today, /)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^For today, /)).toBeVisible();

  await page.goto(`${office.url}/app/discover`);
  await expect(page.getByText('For today')).toBeVisible();
  await expect(page.getByText('For tomorrow')).toHaveCount(0);
  await openTab(page, 'Home');
  await expect(button(page, /^Today's tip: For today/)).toBeVisible();
});

test('an editor adds audio, at an https address only', async ({ page, office }) => {
  await openAs(page, await office.signIn('editor@example.com'), 'editor/audio');
  await button(page, 'New audio item').click();
  await field(page, 'Title').fill('Bedtime story');
  await page.getByRole('radio', { name: 'Kids' }).click();
  await field(page, 'Audio address').fill('http://audio.example.com/story.mp3');
  await button(page, 'Publish').click();
  await expect(page.getByText('Enter an address that starts with https://')).toBeVisible();
  await expect(page.getByText(/^Enter a length/)).toBeVisible();
  await field(page, 'Audio address').fill('https://audio.example.com/story.mp3');
  await field(page, 'Duration').fill('4:30');
  await button(page, 'Publish').click();
  await expect(button(page, 'Bedtime story, Kids · 4:30')).toBeVisible();
});

test('a subscription leads the feed, and its audio resumes after a restart', async ({ page, open, office, member }) => {
  const editor = await office.signIn('editor@example.com');
  const item = { title: 'Market bulletin', category: 'financeTech', url: AUDIO_URL, durationSec: 120 };
  await editor.api.put(`/audio-items/${randomUUID()}`, { ...item, updatedAt: new Date().toISOString() });
  await serveAudio(page);
  await open('discover?view=library');
  await page.getByRole('radio', { name: 'Finance and tech' }).click();
  await page.getByRole('switch', { name: 'Subscribe' }).click();
  await openTab(page, 'Feed');
  await button(page, 'Play Market bulletin').click();
  await button(page, /^Market bulletin, 0:(?!00)\d\d \/ 2:00/).click();
  await page.getByRole('radio', { name: '0.75×' }).click();
  await button(page, 'Pause').click();
  await page.getByRole('slider', { name: 'Position' }).fill('60');
  await expect.poll(async () => (await member.api.get('/playback-progress')).data.items[0]?.positionSec).toBe(60);

  await page.goto(`${office.url}/app/discover`);
  await expect(page.getByText('Finance and tech · 1:00 left')).toBeVisible();
  await button(page, 'Play Market bulletin').click();
  await button(page, /^Market bulletin, 1:(?!00)\d\d \/ 2:00/).click();
  await page.getByRole('slider', { name: 'Position' }).fill('119');
  await expect(button(page, 'Market bulletin, 0:00 / 2:00')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
});

test('"play the news" starts the newest bulletin', async ({ page, open, office }) => {
  const editor = await office.signIn('editor@example.com');
  const item = { title: 'Morning news', category: 'news', url: AUDIO_URL, durationSec: 120 };
  await editor.api.put(`/audio-items/${randomUUID()}`, { ...item, updatedAt: new Date().toISOString() });
  await office.setSwitches({
    cannedVoice: { intent: 'playAudio', record: { action: 'play', category: 'news' }, reply: '' },
  });
  await serveAudio(page);
  await open('discover');
  await say(page, 'play the news');
  await expect(page.getByText('Playing Morning news.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, /^Morning news, 0:(?!00)\d\d \/ 2:00/)).toBeVisible();
});
