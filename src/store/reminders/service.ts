import { AppState } from 'react-native';
import { MINUTE_MS } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import { t } from '../../i18n';
import { reportCrash } from '../../platform/crash-reports';
import { phoneZone } from '../../platform/locale';
import { notifier } from '../../platform/notifier';
import type { Answer } from '../../platform/notifier-type';
import { Scheduler, type Ledger } from '../../reminders/scheduler';
import type { ReminderSource } from '../../reminders/source';
import { isExpected } from '../../utils/errors';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import { onChange } from '../changes';
import { attempt } from '../feedback';
import type { Service } from '../service';
import { reminderSources } from './sources';
import { answerReminder, askToNotify, EXACT_HINT_SEEN, useReminders } from './state';

const LEDGER = 'reminder-ledger';
const ASKED = 'notifications-asked';
/** Lets the screen draw an edit first, and makes one plan of a sync's many pages. */
const SETTLE_MS = 300;
const NAVIGATION_POLL_MS = 100;

function report(error: unknown): void {
  if (!isExpected(error)) reportCrash(error);
}

export const startReminders: Service = () => {
  const { db } = records();
  const sources = reminderSources();
  const scheduler = new Scheduler({
    notifier,
    sources,
    report,
    refill: { title: t('reminders.refill.title'), body: t('reminders.refill.body') },
    now: () => Date.now(),
    timeZone: phoneZone,
    load: () => readValue<Ledger>(db, LEDGER),
    save: (ledger) => writeValue(db, LEDGER, ledger),
  });
  const changed = new Set<ReminderSource>();
  let stopped = false;
  let settling: ReturnType<typeof setTimeout> | undefined;
  let waiting: ReturnType<typeof setTimeout> | undefined;

  /** A phone is asked once, when its first reminder is set. A browser may ask only after a tap. */
  async function checkPermission(anySet: boolean): Promise<void> {
    const permission = await notifier.permission();
    const showExactHint = !!notifier.openExactAlarmSettings && !(await readValue(db, EXACT_HINT_SEEN));
    if (stopped) return;
    useReminders.setState({ permission, showExactHint });
    if (!anySet || permission !== 'unasked' || !notifier.outlivesApp || (await readValue(db, ASKED))) return;
    await writeValue(db, ASKED, true);
    askToNotify().catch(report);
  }

  // The wait is cut into minutes, since neither system announces a change of clock or zone.
  function waitUntil(nextAt: number, zone: string): void {
    clearTimeout(waiting);
    if (stopped) return;
    waiting = setTimeout(
      () => (Date.now() >= nextAt || phoneZone() !== zone ? void replan() : waitUntil(nextAt, zone)),
      Math.min(MINUTE_MS, nextAt - Date.now()),
    );
  }

  async function replan(afresh = false): Promise<void> {
    if (stopped) return;
    clearTimeout(settling);
    settling = undefined;
    const stale = afresh ? sources : [...changed];
    changed.clear();
    try {
      const { nextAt, ...overview } = await scheduler.plan(stale, afresh);
      if (stopped) return;
      useReminders.setState(overview);
      waitUntil(nextAt, phoneZone());
      await checkPermission(overview.anySet);
    } catch (error) {
      if (stopped) return;
      report(error);
      useReminders.setState({ complete: false });
      waitUntil(Date.now() + MINUTE_MS, phoneZone());
    }
  }

  function answer(given: Answer): void {
    const { at, title, body, subject } = given.notice;
    const { kind, reminderId: id, ref, firstAt } = subject;
    if (stopped || kind === 'refill') return;
    // A tap can launch the app, and then arrives before there is a screen to open.
    if (!navigation.isReady()) return void setTimeout(() => answer(given), NAVIGATION_POLL_MS);
    const when = { at: typeof at === 'number' ? at : Date.now() };
    void attempt(() => answerReminder({ id, kind, ref, title, body, when, firstAt }, given.action));
  }

  useReminders.setState({ running: { scheduler, replan } });
  // Coming back, everything is scheduled again: exact alarms may have been allowed meanwhile. Leaving, an edit that
  // is still settling is planned at once, since timers stop in the background.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active' || changed.size) void replan(state === 'active' && notifier.outlivesApp);
  });
  const stops = [
    () => foreground.remove(),
    notifier.onReceive(() => void replan()),
    notifier.onAnswer(answer),
    ...sources.map((source) =>
      onChange(source.topics, () => {
        changed.add(source);
        settling ??= setTimeout(() => void replan(), SETTLE_MS);
      }),
    ),
  ];
  void replan(true);

  return async () => {
    stopped = true;
    stops.forEach((stop) => stop());
    clearTimeout(settling);
    clearTimeout(waiting);
    useReminders.setState(useReminders.getInitialState(), true);
    await scheduler.clear();
  };
};
