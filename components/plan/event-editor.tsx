import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { plainDate } from '@/core/models/fields';
import { dateIn, eventModel, type CalendarEvent } from '@/core/plan/event';
import type { Edited, EditScope } from '@/core/plan/event-edits';
import { blankEvent } from '@/core/plan/event-form';
import { detailsOf, detailsOn, occurrencesOf } from '@/core/plan/occurrence';
import { followDate } from '@/core/plan/recurrence-pattern';
import { DAY_MS, MINUTE_MS, shiftDate } from '@/core/time';
import { useLeave } from '@/hooks/use-leave';
import { phoneZone } from '@/src/platform/locale';
import { ask, offerUndo } from '@/src/store/feedback';
import { checkEvent, createEvent, deleteEvent, editEvent, useEvent } from '@/src/store/plan/events';
import { EmptyState, Loaded, Screen } from '../ui';
import { EventForm } from './event-form';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const LOOKAHEAD_MS = 400 * DAY_MS;

function parsedJson(json: string | undefined): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

/** Both arguments can come from an address, so neither is trusted. */
function firstValues(start = '', draft?: string): Edited {
  const given = eventModel.fields.safeParse(parsedJson(draft)).data;
  if (given && !eventModel.check?.(given, Date.now())) return { ...detailsOf(given), rrule: given.rrule };
  const blank = blankEvent(Date.parse(start) || Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS);
  return plainDate.safeParse(start).success ? { ...blank, allDay: true, start, end: shiftDate(start, 1) } : blank;
}

export function NewEvent({ start, draft }: { start?: string; draft?: string }): ReactElement {
  const [initial] = useState(() => firstValues(start, draft));
  return <EventForm initial={initial} onSave={(event) => createEvent({ ...event, source: draft ? 'voice' : 'manual' })} />;
}

/** A series opened without a date shows its next one. */
function openedAt(event: CalendarEvent, date: string | undefined): { seriesDate: string | null; initial: Edited } {
  const [zone, now] = [phoneZone(), Date.now()];
  if (!event.rrule) return { seriesDate: null, initial: { ...detailsOf(event), rrule: null } };
  const anchor = dateIn(event.start, event.timeZone ?? zone);
  const seriesDate =
    plainDate.safeParse(date).data ?? occurrencesOf([event], now, now + LOOKAHEAD_MS, zone, 1)[0]?.seriesDate ?? anchor;
  return { seriesDate, initial: { ...detailsOn(event, seriesDate, zone), rrule: event.rrule } };
}

function OpenedEvent({ found, date }: { found?: CalendarEvent; date?: string }): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  // Held from the first load, so that a sync or a delete does not pull the form from under the user.
  const [opened] = useState(() => found && { event: found, ...openedAt(found, date) });
  if (!opened) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-outline"
          title={t('calendar.form.gone')}
          action={{ title: t('common.back'), onPress: leave }}
        />
      </Screen>
    );
  }
  const { event, seriesDate, initial } = opened;
  const target = { eventId: event.id, seriesDate };

  async function chooseScope(verb: 'edit' | 'delete', scopes: EditScope[]): Promise<EditScope | undefined> {
    if (!seriesDate) return 'all';
    const choices = scopes.map((value) => ({ value, label: t(`calendar.scope.${value}`), danger: verb === 'delete' }));
    return ask({ title: t(`calendar.scope.${verb}`), choices });
  }

  async function save(edited: Edited): Promise<unknown> {
    if (JSON.stringify(edited) === JSON.stringify(initial)) return true;
    const zone = phoneZone();
    const followed = initial.rrule && followDate(initial.rrule, dateIn(initial.start, zone), dateIn(edited.start, zone));
    const keepsRule = edited.rrule === followed || edited.rrule === initial.rrule;
    checkEvent({ ...edited, rrule: keepsRule ? null : edited.rrule, timeZone: zone });
    const scope = await chooseScope('edit', keepsRule ? ['one', 'following', 'all'] : ['following', 'all']);
    if (!scope) return false;
    return editEvent(target, scope, edited);
  }

  async function remove(): Promise<boolean> {
    const scope = await chooseScope('delete', ['one', 'following', 'all']);
    if (scope) offerUndo(t('calendar.form.deleted'), await deleteEvent(target, scope));
    return !!scope;
  }

  return <EventForm initial={initial} saved={event} onSave={save} onDelete={remove} />;
}

export function SavedEvent({ id, date }: { id: string; date?: string }): ReactElement {
  return <Loaded query={useEvent(id)}>{(event) => <OpenedEvent found={event} date={date} />}</Loaded>;
}
