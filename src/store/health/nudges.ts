import { nudgesBetween, type Nudge } from '@/core/health/nudges';
import { postureMarkModel } from '@/core/health/posture';
import { healthReminderModel } from '@/core/health/reminder-settings';
import { eventModel } from '@/core/plan/event';
import { DAY_MS } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import { t } from '../../i18n';
import { phoneZone } from '../../platform/locale';
import type { Reminder, ReminderSource } from '../../reminders/source';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import { usePaired } from '../devices/state';
import { showToast } from '../feedback';
import { liveQuery } from '../live';
import { occurrencesBetween } from '../plan/events';
import { offerProposal } from '../voice/proposals';
import { loadNudgeSettings } from './nudge-settings';
import { loadSpans, noteStand } from './posture';
import { logGlass } from './readings';

const TOPICS = [healthReminderModel, postureMarkModel, eventModel];
const WEEK_MS = 7 * DAY_MS;
const STANDING_PRESET = 2;
const LAST_GLASS = 'last-water-nudge-answered';

async function loadNudges(from: number, to: number, timeZone: string): Promise<Nudge[]> {
  const settings = await loadNudgeSettings();
  if (!settings.sitOn && !settings.waterOn) return [];
  // The working day in progress began less than a day ago, and what happened since then moves its nudges.
  const since = from - DAY_MS;
  const events = settings.holdInEvents ? await occurrencesBetween(since, Math.min(to, from + WEEK_MS)) : [];
  const busy = events.filter(({ allDay }) => !allDay).map(({ startMs, endMs }) => ({ start: startMs, end: endMs }));
  return nudgesBetween({ settings, spans: await loadSpans(since), busy, timeZone }, from, to);
}

export const useNextNudges = liveQuery(TOPICS, async (now: number) => {
  const soon = await loadNudges(now + 1, now + WEEK_MS, phoneZone());
  return {
    sitting: soon.find(({ kind }) => kind === 'sitting')?.at,
    water: soon.find(({ kind }) => kind === 'water')?.at,
  };
});

function wordingOf({ kind, satMinutes }: Nudge): Pick<Reminder, 'title' | 'body'> {
  if (kind === 'water') return { title: t('reminders.nudge.waterTitle'), body: t('reminders.nudge.waterBody') };
  return {
    title: t('reminders.nudge.sitTitle'),
    body: satMinutes ? t('reminders.nudge.sitBody', { count: satMinutes }) : t('reminders.nudge.sitBodyUnsure'),
  };
}

function hasConnectedDesk(paired = usePaired.getState()): boolean {
  return Object.values(paired).some(({ device, status }) => device.type === 'desk' && status.state === 'connected');
}

export function useHasConnectedDesk(): boolean {
  return usePaired(hasConnectedDesk);
}

/** A nudge can be answered both in the bar and on its notification. */
async function logGlassOnce(nudge: string): Promise<void> {
  if ((await readValue(records().db, LAST_GLASS)) === nudge) return;
  await logGlass();
  await writeValue(records().db, LAST_GLASS, nudge);
}

export const nudgeReminders: ReminderSource[] = [
  {
    kinds: ['sitting', 'water'],
    topics: TOPICS,
    between: async (from, to, timeZone) =>
      (await loadNudges(from, to, timeZone)).map((nudge) => ({
        ...wordingOf(nudge),
        id: `${nudge.kind}/${nudge.at}`,
        kind: nudge.kind,
        when: { at: nudge.at },
        ref: String(nudge.at),
      })),
    async respond(action, ref, kind) {
      if (action === 'drank') return logGlassOnce(ref);
      if (action === 'stood') {
        await noteStand();
        return showToast({ message: t('reminders.nudge.stood') });
      }
      if (kind === 'sitting' && hasConnectedDesk()) {
        const record = { device: 'desk', action: 'preset', value: STANDING_PRESET } as const;
        return offerProposal({ intent: 'deviceControl', record });
      }
      navigation.navigate('Tabs', { screen: 'Health' }, { pop: true });
    },
  },
];
