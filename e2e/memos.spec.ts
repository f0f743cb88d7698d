import type { Page } from '@playwright/test';
import { button, expect, test } from './fixtures';

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const expectItems = (page: Page, texts: string[]) => expect(button(page, /^Edit /)).toHaveText(texts);

async function choose(page: Page, menu: string, action: string) {
  await button(page, menu).click();
  await button(page, action).click();
}

test('a checklist is filled, edited, ticked, copied and cleared', async ({ page, open, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('plan?view=memos');
  await button(page, 'New memo').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Packing');
  await button(page, 'Save').click();
  await button(page, /^Packing/).click();

  const input = page.getByRole('textbox', { name: 'Add an item' });
  await input.fill('Badge');
  await input.press('Enter');
  await input.fill('- [x] Charger\n\n2. Laptop');
  await expectItems(page, ['Badge', 'Charger', 'Laptop']);
  await button(page, 'Edit Badge').click();
  await page.getByRole('textbox', { name: 'Item text' }).fill('Visitor badge');
  await page.keyboard.press('Enter');
  await tick(page, 'Visitor badge').click();
  await expect(page.getByText('2 of 3 checked').last()).toBeVisible();

  await choose(page, 'Memo actions', 'Copy as Markdown');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('# Packing\n\n- [x] Visitor badge\n- [x] Charger\n- [ ] Laptop\n');
  await choose(page, 'Memo actions', 'Clear checked');
  await expectItems(page, ['Laptop']);
  await button(page, 'Undo').click();
  await expect(tick(page, 'Charger')).toBeChecked();
  await choose(page, 'Memo actions', 'Uncheck all');
  await expect(tick(page, 'Charger')).not.toBeChecked();
  await choose(page, 'Memo actions', 'Delete memo');
  await expect(page.getByText('No memos yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Packing, 0 of 3 checked')).toBeVisible();
});

test('items are reordered by dragging or by menu, and become to-dos', async ({ page, open, member }) => {
  const items = ['One', 'Two', 'Three'].map((text, order) => ({ id: text, text, order }));
  await member.api.put('/memos/agenda', { id: 'agenda', updatedAt: new Date().toISOString(), title: 'Agenda', items });
  const savedOrder = async () =>
    (await member.api.get('/memos/agenda')).data.items.map((item: { id: string }) => item.id);
  await open('memo/agenda');
  await expectItems(page, ['One', 'Two', 'Three']);

  const handle = tick(page, 'One').locator('..').getByTestId('drag-handle');
  // The list measures its rows before it takes a drag, so a drag that comes too soon is made again.
  await expect(async () => {
    await handle.hover();
    const box = (await handle.boundingBox())!;
    await page.mouse.down();
    await page.waitForTimeout(300);
    await page.mouse.move(box.x + 20, box.y + 170, { steps: 20 });
    await page.waitForTimeout(300);
    await page.mouse.up();
    await expect.poll(savedOrder).toEqual(['Two', 'Three', 'One']);
  }).toPass();

  await choose(page, 'Actions for Three', 'Move up');
  await expect.poll(savedOrder).toEqual(['Three', 'Two', 'One']);
  await choose(page, 'Actions for Two', 'Turn into a to-do');
  await expect.poll(async () => (await member.api.get('/todos')).data.items).toMatchObject([{ title: 'Two' }]);
});

test('one search finds events, to-dos and memo items, whatever their accents', async ({ page, open, member }) => {
  const put = (resource: string, fields: object) =>
    member.api.put(`/${resource}/one`, { id: 'one', updatedAt: new Date().toISOString(), ...fields });
  await put('events', {
    title: 'Lunch',
    place: 'Café Nord',
    start: '2030-01-01T12:00:00Z',
    end: '2030-01-01T13:00:00Z',
  });
  await put('todos', { title: 'Book the cafe' });
  await put('memos', { title: 'Ideas', items: [{ id: 'a', text: 'CAFÉ vouchers' }] });
  await open('plan');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('cafe');
  await expect(tick(page, 'Book the cafe')).toBeVisible();
  await expect(button(page, /^Lunch, .*Café Nord/)).toBeVisible();
  await button(page, 'Ideas, CAFÉ vouchers').click();
  await expect(tick(page, 'CAFÉ vouchers')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('%');
  await expect(page.getByText('Nothing found')).toBeVisible();
});
