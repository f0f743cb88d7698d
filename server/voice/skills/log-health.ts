import { KIND_RULES } from '@/core/health/kinds';
import { checkMeasurement } from '@/core/health/reading';
import { shiftDate, toInstant, toIso, toLocal } from '@/core/time';
import { digitsOf, joinHundreds } from '../language/corrections';
import { kindIn, measure, sayAmount } from '../language/health-words';
import { sayInstant } from '../language/phrasing';
import { readWhen } from '../language/when';
import { answerFor, type Heard, type Skill } from '../skill';

const NAME =
  '(?:resting |body |current )?(?:heart ?rate|pulse|temperature|temp|weight|height|waist|hips?|chest|body ?fat|water)(?: size| measurement| intake)?';
const FORMS = [
  /^(?:log|record|track)\b|\b(?:log|record) (?:that|it)$/,
  new RegExp(
    `^(?:add|save|enter|note|put|update|set)(?: down| in)? (?:my |a )?${NAME}(?: of| as| to| at| is|[,:])? \\d`,
  ),
  /^(?:add|save|enter|note) (?:[\d.]+|an?|half an?|another) ?(?:\w+ )?(?:minutes?|hours?|glass(?:es)?|cups?|bottles?|ml|\w*lit(?:er|re)s?|ounces|oz)\b(?: of)?(?: \w+){0,2}$/,
  new RegExp(`^(?:my )?${NAME}(?: today| now| this morning)?(?: is| was|'s| reads|[:,])?(?: about| at| now)? \\d`),
  /^(?:i(?: just)? weigh(?:ed)?|(?:i )?(?:just )?weighed in at)(?: about)? \d|^i(?:'m| am) [\d.]+ ?(?:kg|kilo\w+|pounds|.* tall)(?: today| now| this morning)?$|^i have a (?:temperature|fever) of \d/,
  /^(?:i(?:'ve| have)? )?(?:just )?(?:drank|drunk|had) .*\b(?:water|ml|glass(?:es)?)$|^i (?:just )?drank .* water\b/,
  /^i(?:'ve| have)?(?: just)? (?:was active|been (?:sitting|standing|walking|active)|walked|exercised|worked out|ran|cycled|sat|stood|did)\b.*\b(?:minutes|hours?)\b(?: and a half)?(?: of \w+)?(?: today| yesterday| this \w+| at lunch)?$/,
];
const HOLDS_A_QUESTION = /\b(?:is (?:that|it|this)|should i|what|why|how)\b/;
const OTHER_DRINK = /\b(?:wine|beer|coffee|tea|juice|milk|soda)\b/;

/** When it was taken, if that was not now. */
function takenAt(heard: Heard): { at?: string; rest: string } {
  const { parts, moment, rest } = readWhen(heard, heard.words, { slots: [] });
  if (!moment) return { rest };
  const day = parts.day ?? heard.today;
  const date = day > heard.today && parts.weekly ? shiftDate(day, -7) : day;
  if (date === heard.today && !moment.time) return { rest };
  return { at: toIso(toInstant(date, moment.time ?? toLocal(heard.now, heard.timeZone).time, heard.timeZone)), rest };
}

export const logHealth: Skill<'logHealth'> = {
  intent: 'logHealth',
  claims: ({ words }) =>
    kindIn(words) !== undefined &&
    !OTHER_DRINK.test(words) &&
    !HOLDS_A_QUESTION.test(words) &&
    FORMS.some((form) => form.test(words)),
  respond(heard) {
    const kind = kindIn(heard.words);
    if (!kind) return { reply: "I don't know that kind of reading." };
    const name = KIND_RULES[kind].name.toLowerCase();
    // In "weight at 80" the number is no time of day.
    const { at, rest } = takenAt({ ...heard, words: heard.words.replace(/\bat (?=[\d. ]+$)/, '') });
    const answer = digitsOf(answerFor(heard, 'amount', 'change') ?? '');
    const said = !answer
      ? rest
      : /[a-z]/.test(answer) || !/\d/.test(rest)
        ? answer
        : rest.replace(/\d[\d.]*(?: \d+)?/, answer);
    const reading = measure(kind, joinHundreds(said), heard.user.units);
    if (!reading) return { reply: kind === 'water' ? 'How much water?' : `What was your ${name}?`, asks: 'amount' };
    const [problem] = Object.values(checkMeasurement(reading) ?? {});
    if (problem) return { reply: `${problem} What was it?`, asks: 'amount' };
    if (at && Date.parse(at) > heard.now) return { reply: "I can't log a reading in the future." };
    return {
      record: { ...reading, ...(at && { takenAt: at }) },
      reply: `Log ${name}, ${sayAmount(reading.value, reading.unit)}${at ? `, ${sayInstant(at, heard)}` : ''}?`,
    };
  },
};
