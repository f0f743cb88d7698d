import { tipModel } from '@/core/discover/models';
import { TIP_TIME } from '@/core/discover/rules';
import { shiftDate, toInstant, toLocal } from '@/core/time';
import { t } from '../../i18n';
import type { Reminder, ReminderSource } from '../../reminders/source';
import { navigation } from '../../utils/navigation';
import { TIP_SWITCH, tipOn, wantsDailyTip } from './tips';

// iOS keeps only 64 pending notifications, which every kind of reminder shares.
const DAYS_AHEAD = 7;

/** The server hides a tip until its day, so a later day's notification cannot quote it. */
async function wording(date: string, today: string): Promise<Pick<Reminder, 'title' | 'body'>> {
  if (date > today) return { title: t('discover.todaysTip'), body: t('discover.tipReady') };
  const { title, body } = await tipOn(date);
  return { title, body };
}

const dailyTip: ReminderSource = {
  kinds: ['tip'],
  topics: [tipModel, TIP_SWITCH],
  async between(from, to, timeZone) {
    if (!(await wantsDailyTip())) return [];
    const today = toLocal(Date.now(), timeZone).date;
    const reminders: Reminder[] = [];
    for (let day = 0; day <= DAYS_AHEAD; day++) {
      const date = shiftDate(toLocal(from, timeZone).date, day);
      const at = toInstant(date, TIP_TIME, timeZone);
      if (at < from || at > to) continue;
      reminders.push({ id: `tip:${date}`, kind: 'tip', when: { at }, ref: date, ...(await wording(date, today)) });
    }
    return reminders;
  },
  respond(action) {
    if (action === 'open') navigation.navigate('Tabs', { screen: 'Discover', params: { view: 'feed' } }, { pop: true });
  },
};

export const tipReminders: ReminderSource[] = [dailyTip];
