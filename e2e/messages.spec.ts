import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ForkedMember } from '../server/testing/stand-in-process';
import { button, expect, openAs, say, test } from './fixtures';

const updatedAt = () => new Date().toISOString();

async function startChat(one: ForkedMember, two: ForkedMember) {
  const id = randomUUID();
  await one.api.put(`/conversations/${id}`, { id, updatedAt: updatedAt(), memberIds: [one.user.id, two.user.id] });
  return id;
}

const post = ({ api }: ForkedMember, conversationId: string, text: string) =>
  api.post('/messages', { id: randomUUID(), updatedAt: updatedAt(), conversationId, text });

const received = async ({ api }: ForkedMember) =>
  (await api.get('/messages')).data.items.map(({ text }: { text: string }) => text);

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

test('check 9: an offline message fails, survives a restart, and Retry sends it', async ({
  page,
  context,
  open,
  office,
  member,
}) => {
  const colleague = await office.signIn();
  await open(`messages/${await startChat(member, colleague)}`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await context.setOffline(true);
  await write(page, 'Running late');
  await expect(page.getByText(/· Failed$/)).toBeVisible();
  await expect(page.getByRole('alert').getByText('No connection')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText(/· Failed$/)).toBeVisible();
  expect(await received(colleague)).toEqual([]);
  await button(page, 'Retry').click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await received(colleague)).toEqual(['Running late']);
});

test('a message whose reply was lost shows once, as sent', async ({ page, open, office, member }) => {
  const colleague = await office.signIn();
  await open(`messages/${await startChat(member, colleague)}`);
  await office.setSwitches({ faults: { 'POST /messages': { loseReply: true } } });
  await write(page, 'Only once');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(page.getByText('Only once')).toHaveCount(1);
  expect(await received(colleague)).toEqual(['Only once']);
});

test('two browsers chat live, until one account is deleted', async ({ page, browser, open, office, member }) => {
  const colleague = await office.signIn();
  await member.api.patch('/me', { displayName: 'Front desk' });
  await colleague.api.patch('/me', { displayName: 'Facilities' });
  const other = await browser.newPage();
  await openAs(other, colleague);
  await open('messages');
  await button(page, 'New chat').click();
  const email = page.getByRole('textbox', { name: "Colleague's email" });
  await email.fill('nobody@example.com');
  await button(page, 'Add').click();
  await expect(page.getByText(/^No member has this address/)).toBeVisible();
  await email.fill(colleague.user.email);
  await button(page, 'Add').click();
  await expect(page.getByRole('switch', { name: 'Facilities' })).toBeChecked();
  await button(page, 'Start chat').click();
  await write(page, 'Is the <b>big</b> room free?');
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  await button(other, 'Messages, 1 unread').click();
  await button(other, /^Front desk, 1 unread, Is the <b>big<\/b> room free/).click();
  await expect(page.getByText(/· Read$/)).toBeVisible();
  await write(other, 'Until three');
  const answer = page.getByText('Until three').filter({ visible: true });
  await expect(answer.last()).toBeVisible();

  await other.close();
  await colleague.api.delete('/me');
  await expect(page.getByText('Nobody else is left in this conversation.')).toBeVisible();
  await expect(answer).toHaveCount(0);
});

test('a long thread loads older messages as it scrolls', async ({ page, open, office, member }) => {
  const colleague = await office.signIn();
  const id = await startChat(member, colleague);
  for (let n = 1; n <= 70; n++) await post(colleague, id, `Note ${n}.`);
  await open(`messages/${id}`);
  await page.getByText('Note 70.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1.')).toBeAttached({ timeout: 500 });
  }).toPass();
});

test('a spoken message is sent only after its chip', async ({ page, open, office, member }) => {
  const colleague = await office.signIn();
  await colleague.api.patch('/me', { displayName: 'Front desk' });
  await post(colleague, await startChat(member, colleague), 'Where are you?');
  const record = { to: 'front desk', text: "I'm running late" };
  await office.setSwitches({ cannedVoice: { intent: 'sendMessage', record, reply: 'Send it?' } });
  await open();
  await button(page, 'Messages, 1 unread').click();
  await expect(button(page, /^Front desk, 1 unread/)).toBeVisible();
  await button(page, 'Back').click();
  await say(page, "tell front desk I'm running late");
  const chip = button(page, /^Send to Front desk\?/);
  await expect(chip).toBeVisible();
  expect(await received(colleague)).toHaveLength(1);
  await chip.click();
  await expect(page.getByText('Sent to Front desk.')).toBeVisible();
  expect(await received(colleague)).toContain(record.text);
});
