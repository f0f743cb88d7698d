import { REPEAT_FROM_PROPERTY } from '@/core/plan/calendar-file';
import type { TodoDraft } from '@/core/plan/todo';
import { instantOf } from '@/core/plan/occurrence';
import { toIso, toLocal } from '@/core/time';
import type { Block } from './blocks';
import { alarmTimes, boundAfter, boundOf, durationMs, momentOf, msOf, ruleOf, wordsOf } from './values';
import type { Zones } from './zones';

/** In iCalendar 1 is the highest, 9 the lowest, and 0 is none. */
function priorityOf(block: Block): TodoDraft['priority'] {
  const rank = Number(block.text('PRIORITY'));
  if (rank >= 1 && rank <= 4) return 'high';
  return rank >= 6 ? 'low' : 'med';
}

function progressOf(block: Block): number {
  const status = block.text('STATUS').toUpperCase();
  if (status === 'COMPLETED' || (!status && block.lines.has('COMPLETED'))) return 100;
  const percent = Math.round(Number(block.text('PERCENT-COMPLETE'))) || 0;
  return Math.min(100, Math.max(percent, status === 'IN-PROCESS' ? 1 : 0));
}

export function readTodo(block: Block, zones: Zones): TodoDraft {
  const [start, dueMoment, completed] = ['DTSTART', 'DUE', 'COMPLETED'].map((name) => {
    const property = block.first(name);
    return property?.value.trim() ? momentOf(property, zones) : undefined;
  });
  const duration = durationMs(block.text('DURATION'));
  const due = dueMoment
    ? boundOf(dueMoment)
    : start && duration !== undefined
      ? boundAfter(start, duration)
      : undefined;
  const hasTime = !!(dueMoment ?? start)?.time;
  const [reminder] = alarmTimes(block, zones, start && msOf(start), due ? instantOf(due, zones.user) : undefined);
  // A to-do repeats on the user's own clock, so its rule ends on a date there.
  const first = dueMoment ?? start;
  const onUserClock = first?.time ? { ...first, ...toLocal(msOf(first), zones.user), zone: zones.user } : first;
  return {
    ...wordsOf(block),
    dueAt: due && hasTime ? due : null,
    dueOn: due && !hasTime ? due : null,
    priority: priorityOf(block),
    progress: progressOf(block),
    reminderAt: reminder === undefined ? null : toIso(reminder),
    rrule: ruleOf(block, onUserClock),
    repeatFrom: block.text(REPEAT_FROM_PROPERTY) === 'COMPLETION' ? 'completion' : 'due',
    completedAt: completed ? toIso(msOf(completed)) : null,
  };
}
