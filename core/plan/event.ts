import { z } from 'zod';
import { instant, integerBetween, optionalText, text } from '../models/fields';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';

const FOUR_WEEKS_MIN = 40_320;

export const eventModel = defineModel({
  resource: 'events',
  scope: 'own',
  fields: z.object({
    title: text(100),
    start: instant,
    end: instant,
    place: optionalText(500).default(''),
    notes: optionalText(10_000).default(''),
    reminderMin: integerBetween(0, FOUR_WEEKS_MIN).nullable().default(null),
    source: z.enum(['manual', 'voice']).default('manual'),
  }),
  check: ({ start, end }) => (end > start ? undefined : { end: 'The end must be after the start.' }),
  lookup: (event) => ({ from: event.start, to: event.end, text: `${event.title} ${event.place} ${event.notes}` }),
});

export type CalendarEvent = RecordOf<typeof eventModel>;
export type EventDraft = DraftOf<typeof eventModel>;
