import { foldText } from '@/core/models/lookup';
import { shiftDate, toLocal, weekdayOf } from '@/core/time';
import { commuteReminderModel, type CommuteReminder } from '@/core/tools/models';
import type { Turn } from '../voice/skill';
import { spokenClock, WEEKDAYS } from './wording';

interface Local {
  date: string;
  time: string;
}

function usualTraffic({ date, time }: Local): string {
  if ([0, 6].includes(weekdayOf(date))) return 'Roads are usually quieter at the weekend.';
  const isRush = (time >= '07:00' && time < '09:30') || (time >= '16:00' && time < '19:00');
  return isRush ? 'It is rush hour, so allow extra time.' : 'Roads are usually quieter at this hour.';
}

/** The commutes are in order of their time. */
function nextDeparture(commutes: CommuteReminder[], now: Local, firstDay: number): string | undefined {
  for (let ahead = firstDay; ahead <= 7; ahead++) {
    const weekday = weekdayOf(shiftDate(now.date, ahead));
    const next = commutes.find(({ days, leaveBy }) => days.includes(weekday) && (ahead > 0 || leaveBy >= now.time));
    const day = ['today', 'tomorrow'][ahead] ?? `on ${WEEKDAYS[weekday]}`;
    if (next) return `Leave by ${spokenClock(next.leaveBy)} ${day} for ${next.label}.`;
  }
  return undefined;
}

export async function answerTraffic({ request, user, services }: Turn): Promise<string> {
  const said = foldText(request.transcript);
  const now = toLocal(request.now, request.timeZone);
  const commutes = await services.records.find(user.id, commuteReminderModel);
  const named = commutes.filter(({ label }) => said.includes(foldText(label)));
  const isTomorrow = said.includes('tomorrow');
  const departure = nextDeparture(named.length ? named : commutes, now, isTomorrow ? 1 : 0);
  return [
    departure ?? (/\bleave\b/.test(said) && 'You have no commute reminder. Add one in Tools.'),
    isTomorrow ? 'Roads are usually busiest early and late in the working day.' : usualTraffic(now),
    'Live traffic may be unavailable, so check before you go.',
  ]
    .filter(Boolean)
    .join(' ');
}
