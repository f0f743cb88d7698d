import { parseFields } from '@/core/models/model';
import { dateIn, eventModel, isPlainDate } from '@/core/plan/event';
import { detailsOf, instantOf } from '@/core/plan/occurrence';
import { t } from '../../i18n';
import { phoneZone } from '../../platform/locale';
import { describeHours, describeReminder, describeRepeat, describeSpan } from '../../utils/event-text';
import { navigation } from '../../utils/navigation';
import { account } from '../account/current';
import type { ConfirmChip, VoiceActions } from '../voice/action';
import { createEvent, deleteEvent, editEvent, occurrencesBetween } from './events';

async function overlapNote(start: string, end: string, ownId?: string): Promise<string | undefined> {
  if (isPlainDate(start)) return undefined;
  const found = await occurrencesBetween(Date.parse(start), Date.parse(end));
  const others = found.filter(({ allDay, eventId }) => !allDay && eventId !== ownId);
  const [first] = others;
  return first && t('calendar.form.overlaps', { count: others.length, title: first.title, when: describeHours(first) });
}

export const eventActions: VoiceActions<'createEvent' | 'changeEvent'> = {
  async createEvent(draft) {
    const event = parseFields(eventModel, { ...draft, source: 'voice' }, account().now());
    const { title, start, end, rrule, place, reminderMin } = event;
    const details = [
      describeSpan(event),
      rrule ? describeRepeat(rrule, dateIn(start, phoneZone())) : '',
      place,
      reminderMin === null ? '' : t('calendar.voice.reminder', { when: describeReminder(reminderMin) }),
    ];
    const chip: ConfirmChip = {
      icon: 'calendar-outline',
      label: t('calendar.voice.add', { title }),
      details: details.filter(Boolean),
      note: await overlapNote(start, end),
      confirm: async () => ({ said: t('calendar.voice.added', { title }), undo: await createEvent(event) }),
      edit: () => navigation.navigate('Event', { draft: JSON.stringify(event) }),
    };
    return { chips: [chip] };
  },

  async changeEvent(request) {
    const at = instantOf(request.occurrenceStart, phoneZone());
    const found = await occurrencesBetween(at, at + 1);
    const occurrence = found.find(({ eventId, startMs }) => eventId === request.eventId && startMs === at);
    if (!occurrence) return { chips: [], say: t('calendar.voice.notFound', { title: request.title }) };
    const { title, seriesDate, eventId } = occurrence;
    const scopeLine = seriesDate ? [t('calendar.voice.onlyThis')] : [];

    if (request.action === 'cancel') {
      const chip: ConfirmChip = {
        icon: 'trash-outline',
        label: t('calendar.voice.cancel', { title }),
        details: [describeSpan(occurrence), ...scopeLine],
        confirm: async () => ({ said: t('calendar.voice.cancelled', { title }), undo: await deleteEvent(occurrence, 'one') }),
      };
      return { chips: [chip] };
    }

    const { start, end } = request;
    const moved = { ...detailsOf(occurrence), allDay: isPlainDate(start), start, end, rrule: null };
    const chip: ConfirmChip = {
      icon: 'calendar-outline',
      label: t('calendar.voice.move', { title }),
      details: [
        t('calendar.voice.from', { when: describeSpan(occurrence) }),
        t('calendar.voice.to', { when: describeSpan(moved) }),
        ...scopeLine,
      ],
      note: await overlapNote(start, end, eventId),
      confirm: async () => ({ said: t('calendar.voice.moved', { title }), undo: await editEvent(occurrence, 'one', moved) }),
    };
    return { chips: [chip] };
  },
};
