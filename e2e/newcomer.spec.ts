import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { findChromium, QUIET_FLAGS } from '../scripts/lib/chromium.mjs';
import { button, expect, openTab, say, signIn, test } from './fixtures';

const MICROPHONE = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${resolve('e2e/clips/lower-the-desk.wav')}%noloop`,
];
test.use({ launchOptions: { executablePath: findChromium(), args: [...QUIET_FLAGS, ...MICROPHONE] } });

/** The program that `npm start` runs, on a new folder. */
function startProgram() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'smart-office-'));
  const isolated = { PORT: '0', HOST: '127.0.0.1', SMTP_URL: '', DATABASE_URL: '', NODE_ENV: '', DATA_DIR };
  const program = spawn(process.execPath, [resolve('dist/server/main.js')], {
    cwd: DATA_DIR,
    env: { ...process.env, ...isolated },
  });
  let output = '';
  program.stdout.on('data', (text) => (output += text));
  program.on('exit', () => rmSync(DATA_DIR, { recursive: true }));
  async function printed(pattern: RegExp) {
    await expect.poll(() => output, { timeout: 60_000 }).toMatch(pattern);
    return pattern.exec(output)![1];
  }
  return { printed, stop: () => new Promise((done) => program.once('exit', done).kill()) };
}

test('a newcomer signs in, lowers a simulated desk by voice, and adds a task', async ({ page }) => {
  const program = startProgram();
  try {
    await page.goto(await program.printed(/Open (http\S+)/));
    await signIn(page, 'newcomer@example.com', () => program.printed(/Sign-in code for newcomer@example.com: (\d{6})/));

    await openTab(page, 'Devices');
    await button(page, 'Add device').click();
    await button(page, /^Simulated desk/)
      .first()
      .click();
    await expect(button(page, /^Simulated desk, Connected/)).toBeVisible();

    await openTab(page, 'Home');
    await button(page, 'Speak').hover();
    await page.mouse.down();
    await expect(page.getByText(/^Listening · 2[0-6] s left/)).toBeVisible();
    await page.mouse.up();
    await button(page, 'Desk to 75 cm?').click({ timeout: 60_000 });
    await expect(button(page, /^Stop/)).toBeVisible();
    await expect(button(page, /^Stop/)).toBeHidden();

    await say(page, 'add task send report today');
    await button(page, /^Add.*send report/i).click();
    await button(page, 'Close').click();
    await openTab(page, 'Devices');
    await expect(button(page, /\b75 cm/)).toBeVisible();
    await openTab(page, 'Plan');
    await openTab(page, 'To-do');
    await expect(page.getByRole('button', { name: /^send report/i })).toBeVisible();
  } finally {
    expect(await program.stop()).toBe(0);
  }
});
