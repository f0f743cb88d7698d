import { MINUTE_MS } from '@/core/time';
import { EVERY_DAY, nextFiring, RINGS_FOR_MS } from '../reminders/firings';
import { memoryNotifier } from './notifier-memory';
import type { Notice, Notifier, Permission } from './notifier-type';

const list = memoryNotifier();
const dueAt = new Map<string, { notice: Notice; due: number }>();
const shown = new Set<Notification>();
let timer: ReturnType<typeof setTimeout> | undefined;

function permission(): Permission {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function show(notice: Notice): void {
  if (permission() !== 'granted') return;
  try {
    const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
    shown.add(notification);
    notification.onclose = () => void shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      list.answer({ notice, action: 'open' });
    };
  } catch {
    // Chrome on Android shows notifications only from a service worker. The bar in the page still appears.
  }
}

function arm(notice: Notice): void {
  const { at } = notice;
  const due =
    typeof at === 'number'
      ? at
      : nextFiring({ time: at.time, days: at.day === undefined ? EVERY_DAY : [at.day] }, Date.now(), at.timeZone);
  if (due !== undefined) dueAt.set(notice.id, { notice, due });
}

// A long timer stands still while a laptop sleeps, so the clock is read at least once a minute.
function wait(): void {
  clearTimeout(timer);
  if (!dueAt.size) return;
  const soonest = Math.min(...[...dueAt.values()].map(({ due }) => due));
  timer = setTimeout(deliver, Math.min(MINUTE_MS, soonest - Date.now()));
}

function deliver(): void {
  for (const { notice, due } of [...dueAt.values()]) {
    if (due > Date.now()) continue;
    dueAt.delete(notice.id);
    if (typeof notice.at !== 'number') arm(notice);
    if (Date.now() - due < RINGS_FOR_MS) show(notice);
    list.fire(notice.id);
  }
  wait();
}

/** Fires while the page is open, through the browser's notifications where they are allowed. */
export const notifier: Notifier = {
  ...list,
  async schedule(id, at, title, body, subject) {
    await list.schedule(id, at, title, body, subject);
    arm({ id, at, title, body, subject });
    wait();
  },
  async cancel(id) {
    dueAt.delete(id);
    await list.cancel(id);
  },
  async clear() {
    dueAt.clear();
    clearTimeout(timer);
    shown.forEach((notification) => notification.close());
    await list.clear();
  },
  permission: async () => permission(),
  async requestPermission() {
    if (permission() === 'unasked') await Notification.requestPermission();
    return permission();
  },
};
