import type { Page } from '@playwright/test';
import { button, expect, say, test } from './fixtures';

/** Home shows it once a reminder is planned, so the clock can then be moved on. */
const permissionHint = (page: Page) => page.getByText(/Allow notifications, or|blocks notifications/);

async function pickCity(page: Page, search: string, row: RegExp) {
  await page.getByRole('searchbox', { name: 'Search cities' }).fill(search);
  await button(page, row).click();
}

test('check 10: without location, Weather offers cities and shows the forecast of the one picked', async ({
  page,
  open,
}) => {
  await page.context().grantPermissions([]);
  await open();
  await button(page, /^Weather, Choose a place/).click();
  await expect(page.getByText('Your location is not available')).toBeVisible();
  await pickCity(page, 'zurich', /^Zürich/);
  await expect(page.getByText('Feels like')).toBeVisible();
  await expect(page.getByText('Light rain · 80% precipitation')).toBeVisible();
  await open();
  await expect(button(page, /Partly cloudy, Zürich.*Sample weather/)).toBeVisible();
});

test('Weather sends only a rough position, and recovers from a failure', async ({ page, open, office }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 52.520008, longitude: 13.404954 });
  await office.setSwitches({ faults: { 'GET /weather': { fail: true } } });
  const request = page.waitForRequest(/\/weather\?/);
  await open('tools/weather');
  expect((await request).url()).toMatch(/lat=52\.52&lon=13\.4$/);
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await office.setSwitches({});
  await button(page, 'Retry').click();
  await expect(page.getByText('Feels like')).toBeVisible();
});

test('the watchlist refuses a bad symbol, and keeps the last price offline', async ({ page, open }) => {
  await open('tools/stocks');
  await button(page, 'Add symbol').click();
  await page.getByRole('textbox', { name: 'Symbol' }).fill('not one');
  await button(page, 'Add').click();
  await expect(page.getByText('Enter a ticker symbol')).toBeVisible();
  await page.getByRole('textbox', { name: 'Symbol' }).fill('aapl');
  await button(page, 'Add').click();
  await expect(page.getByText('+1.2%')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Refresh').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('123.45')).toBeVisible();
});

test('a clock is added, removed and brought back', async ({ page, open }) => {
  await open('tools');
  await button(page, /^World clock/).click();
  await button(page, 'Add city').click();
  await pickCity(page, 'mumbai', /^Mumbai/);
  await button(page, 'Remove Mumbai').click();
  await expect(page.getByText('No clocks yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Remove Mumbai')).toBeVisible();
});

test('an alarm repeats on its days and can be switched off; a timer can be cancelled', async ({ page, open }) => {
  await open('tools/alarms');
  await button(page, 'Add alarm').click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Gym');
  await button(page, 'Save').click();
  await expect(page.getByText('Gym · Mon')).toBeVisible();
  await page.getByRole('switch', { checked: true }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, 'Start a 25 min timer').click();
  await button(page, 'Cancel timer').click();
  await expect(button(page, 'Cancel timer')).toBeHidden();
});

test('a commute needs a city, and shows it', async ({ page, open }) => {
  await open('tools/commutes');
  await button(page, 'Add commute').click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('Office');
  await button(page, 'Save').click();
  await expect(page.getByText("Choose the destination's city.")).toBeVisible();
  await pickCity(page, 'london ontario', /^London, Ontario/);
  await button(page, 'Save').click();
  await expect(button(page, /^Office, Leave by .*Weekdays/)).toContainText('London, Canada');
});

test('a spoken timer rings', async ({ page, open }) => {
  await page.clock.install();
  await open();
  await say(page, 'set a timer for two minutes');
  await button(page, /^Start a timer for 2 minutes/).click();
  await expect(page.getByText('Timer started for 2 minutes.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Cancel timer')).toBeVisible();
  await expect(permissionHint(page)).toBeVisible();
  await page.clock.fastForward('02:05');
  await expect(button(page, 'Timer, Time is up')).toBeVisible();
  await expect(button(page, 'Cancel timer')).toBeHidden();
});

test('a spoken alarm rings, can be snoozed, and is then off', async ({ page, open }) => {
  await page.clock.install();
  await open();
  await say(page, 'set an alarm in twenty minutes');
  await button(page, /^Set an alarm for/).click();
  await expect(page.getByText(/^Alarm set for/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(permissionHint(page)).toBeVisible();
  await page.clock.fastForward('21:00');
  await button(page, 'Snooze').click();
  await expect(page.getByText(/^Snoozed until/)).toBeVisible();
  await expect(button(page, 'Alarm, Alarm')).toBeHidden();
  await page.clock.fastForward('10:05');
  await button(page, 'Alarm, Alarm').click();
  await expect(page.getByRole('switch', { name: /alarm$/ })).not.toBeChecked();
});

test('the assistant gives the weather for the chosen city', async ({ page, open }) => {
  await open('tools/weather');
  await pickCity(page, 'oslo', /^Oslo/);
  await expect(page.getByText('Feels like')).toBeVisible();
  await open();
  await say(page, "what's the weather like");
  await expect(page.getByText(/degrees in Oslo/)).toBeVisible();
});
