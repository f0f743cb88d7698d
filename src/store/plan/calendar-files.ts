import { MAX_CALENDAR_BYTES, type CalendarImport, type Skipped } from '@/core/plan/calendar-file';
import { calendarText } from '@/core/plan/calendar-export';
import { eventModel, type CalendarEvent } from '@/core/plan/event';
import { todoModel, type Todo } from '@/core/plan/todo';
import { upload } from '../../api/client';
import type { Edit } from '../../db/records';
import { t } from '../../i18n';
import { files } from '../../platform/files';
import { phoneZone } from '../../platform/locale';
import { Problem } from '../../utils/errors';
import { localDate } from '../../utils/format';
import { account, records } from '../account/current';

export interface ImportPreview {
  fileName: string;
  events: CalendarEvent[];
  todos: Todo[];
  /** How many of the file's records are here already. */
  known: number;
  /** Known records whose content in the file is not what is here. */
  differing: { edit: Edit; previous: object }[];
  skipped: Skipped[];
}

/** Leaves out what an .ics file does not carry. */
function content(record: object): string {
  const { rrule, allDay, timeZone } = record as Partial<CalendarEvent>;
  const unstamped = {
    ...record,
    updatedAt: null,
    source: null,
    snoozedFrom: null,
    timeZone: rrule && !allDay ? timeZone : null,
  };
  return JSON.stringify(
    Object.entries(unstamped)
      .filter(([name]) => name !== 'userId')
      .sort(),
  );
}

/** Saves nothing. Undefined if the user picks no file. */
export async function previewCalendarFile(): Promise<ImportPreview | undefined> {
  const file = await files.pick();
  if (!file) return undefined;
  if (file.size > MAX_CALENDAR_BYTES) throw new Problem(t('calendar.files.tooLarge'));
  const options = { ...upload(), params: { timeZone: phoneZone() } };
  const { data } = await account().api.post<CalendarImport>('/import/calendar', await file.read(), options);
  const here = {
    events: new Map((await records().find(eventModel)).map((event) => [event.id, event])),
    todos: new Map((await records().find(todoModel)).map((todo) => [todo.id, todo])),
  };
  const preview: ImportPreview = {
    fileName: file.name,
    events: [],
    todos: [],
    known: 0,
    differing: [],
    skipped: data.skipped,
  };
  for (const { resource, record } of data.changes) {
    const previous = here[resource].get(record.id);
    if (previous) {
      preview.known += 1;
      const edit = { model: resource === 'events' ? eventModel : todoModel, id: record.id, draft: record };
      if (content(previous) !== content(record)) preview.differing.push({ edit, previous });
    } else if (resource === 'events') preview.events.push(record as CalendarEvent);
    else preview.todos.push(record as Todo);
  }
  return preview;
}

/** Resolves with how to undo it. */
export async function importCalendar(preview: ImportPreview, replace: boolean): Promise<() => Promise<unknown>> {
  const added: Edit[] = [
    ...preview.events.map((draft) => ({ model: eventModel, id: draft.id, draft })),
    ...preview.todos.map((draft) => ({ model: todoModel, id: draft.id, draft })),
  ];
  const replaced = replace ? preview.differing : [];
  await records().apply([...added, ...replaced.map(({ edit }) => edit)]);
  return () =>
    records().apply([
      ...added.map((edit) => ({ ...edit, draft: null })),
      ...replaced.map(({ edit, previous }) => ({ ...edit, draft: previous })),
    ]);
}

export async function exportCalendar(): Promise<void> {
  const [events, todos] = [await records().find(eventModel), await records().find(todoModel)];
  if (!events.length && !todos.length) throw new Problem(t('calendar.files.nothingToExport'));
  const text = calendarText(events, todos, phoneZone(), Date.now());
  await files.share(`smart-office-${localDate()}.ics`, 'text/calendar', text);
}
