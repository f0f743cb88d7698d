import { KIND_RULES, type ReadingKind } from '@/core/health/kinds';
import { healthReadingModel } from '@/core/health/reading';
import { shiftDate, toIso } from '@/core/time';
import { fromMetric, toMetric } from '@/core/units';
import { kindIn, sayAmount } from '../language/health-words';
import { sayInstant } from '../language/phrasing';
import { instantsOf, oneDay, readRange } from '../language/range';
import type { Skill } from '../skill';

const SUMMED: ReadingKind[] = ['sittingMin', 'standingMin', 'activeMin', 'water'];
const MINE =
  'my (?:(?:average|last|latest|current|resting|body|total) )*(?:heart ?rate|pulse|temperature|weight|height|waist|hips?|chest|body ?fat|water(?! bill)|(?:sitting|standing|active) (?:time|minutes)|activity)\\b';
const FORMS = [
  /^(?:did|have) i (?:drink|drunk|had|stand|stood|sit|sat|walk|exercise)\w* (?:enough|any|too|much)\b/,
  new RegExp(`^(?:what|how|tell|show|check|give|read)\\b.*\\b${MINE}`),
  new RegExp(`^${MINE}(?: (?:this|last) \\w+| today| yesterday)?$`),
  /^(?:how (?:long|much|many|active|tall)|what)\b.*\b(?:(?:have|did|was|am) i\b|do i weigh)/,
];

export const queryHealth: Skill<'queryHealth'> = {
  intent: 'queryHealth',
  claims: ({ words }) =>
    kindIn(words) !== undefined &&
    !/\b(?:should|spen[dt] on|bill|list|allowed)\b/.test(words) &&
    FORMS.some((form) => form.test(words)),
  async respond(heard) {
    const { services, user, today, timeZone } = heard;
    const kind = kindIn(heard.words) ?? 'weight';
    const name = KIND_RULES[kind].name.toLowerCase();
    const unit = KIND_RULES[kind].units[user.units];
    const isSummed = SUMMED.includes(kind);
    let range = readRange(heard) ?? (isSummed ? oneDay(today, today) : undefined);
    // A bare weekday points back here.
    if (range && range.from > today && range.label.startsWith('on ')) range = oneDay(shiftDate(range.from, -7), today);
    const [since, before] = range ? instantsOf(range, timeZone).map(toIso) : [];
    const query = { group: kind, since, before, descending: true, limit: range ? undefined : 1 };
    const readings = await services.records.find(user.id, healthReadingModel, query);
    const [latest] = readings;
    if (!latest) return { reply: `You have no ${name} recorded${range ? ` ${range.label}` : ''}.` };

    const total = readings.reduce((sum, reading) => sum + toMetric(reading.value, reading.unit), 0);
    const amount = sayAmount(fromMetric(isSummed ? total : total / readings.length, unit), unit);
    if (!range) return { reply: `Your ${name} was ${amount} ${sayInstant(latest.takenAt, heard)}.` };
    const verb = isSummed ? 'comes to' : readings.length > 1 ? 'averaged' : 'was';
    return { reply: `Your ${name} ${range.label} ${verb} ${amount}.` };
  },
};
