import { DURATION, secondsIn } from './durations';
import { rule, type Clock, type Period, type Rule, type Scene } from './rule';

const PERIOD = '(morning|afternoon|evening|night)';
const SHADE = '(?:(?:early|late|later|mid)[ -])?';
const HOUR =
  '(?:\\d\\d?(?:(?:[:.]| |-(?=[0-5]\\d ?(?![ap]m)))[0-5]\\d(?::\\d\\d)?(?!\\d|st|nd|rd|th|[:/]\\d))?|\\d\\d?[0-5]\\d(?= ?[ap]m)|(?:0\\d|1[0-8]|[1-9])(?:00|15|30|45))';
const FRACTION =
  '(?:(?:a )?quarter (?:past|after|to|till)|half(?: past)?|\\d\\d?(?: min(?:ute)?s?)? (?:past|after)|\\d\\d? minutes? (?:to|till)) ';
const CLOCK = `((?:${FRACTION})?(?:(?:12 )?(?:noon|mid ?day|midnight)|${HOUR}(?: ?o'? ?clock)?(?: ?[ap]m|(?<=\\bat \\d\\d?|:\\d\\d)[ap])?(?:-?ish)?))`;
const AT = '(?:(?:at|by|around|about|before|@|starting (?:at|from)) (?:around |about )?)';
const UNTIL = '(?: (?:to|until|till|til|through) | ?[-–] ?)';
const NUMBER_ENDS =
  /^\s*($|[,.!?;]|(to|on|in|for|and|with|that|about|at|please|remind|no|sorry|wait|actually|i mean|called|named|label+ed|every|each|daily|this|next|today|tomorrow|tonight|so|instead|sharp|then|the|from|until|weekdays?|weekends?|\w+days?)\b)/;
const DAY_FOLLOWS =
  /^ (today|tomorrow|tonight|this (morning|afternoon|evening)|in the (morning|afternoon|evening)|at night)/;

function readClock(said = ''): Clock | undefined {
  const [, fraction, way, rest = said] =
    /^(?:a )?(quarter|half|\d+)(?: min(?:ute)?s?)? (past |after |to |till |(?=\d+$|\d+ ?[ap]m))(.*)/.exec(
      /^\d+ \d/.test(said) ? '' : said,
    ) ?? [];
  const [, hours, minutes = '0'] = /^(\d\d?)\D?(\d\d)?(?!\d)/.exec(rest) ?? [];
  const meridiem = /([ap])(?:m|$)/.exec(rest)?.[1];
  const named = /noon|day/.test(rest) ? 12 : rest.includes('midnight') ? 0 : undefined;
  let hour = named ?? Number(hours);
  if (!(hour < 24) || Number(minutes) > 59) return undefined;
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  const offset = fraction === 'half' ? 30 : fraction === 'quarter' ? 15 : Number(fraction ?? 0);
  const total = (hour * 60 + Number(minutes) + (way?.startsWith('t') ? -offset : offset) + 1440) % 1440;
  const certain = !!meridiem || named !== undefined || hour > 12 || !!hours?.startsWith('0');
  return { hour: Math.floor(total / 60), minute: total % 60, certain };
}

/** "Chapter 7" and "2.50" are no times; "7 pm" and "7:30" are. */
const isPlainly = (said = ''): boolean => /[ap]m|:|clock|noon|mid|past|quarter/.test(said);
const endsThere = ({ text, end }: Scene): boolean => NUMBER_ENDS.test(text.slice(end));
const dayFollows = ({ text, end }: Scene): boolean => DAY_FOLLOWS.test(text.slice(end));

export const CLOCK_RULES: Rule[] = [
  rule(`(${AT})?${CLOCK}`, ([at, said = ''], scene) => {
    const periodFollows = /^ (in the|at night|this|tonight)/.test(scene.text.slice(scene.end));
    const implied =
      dayFollows(scene) &&
      (periodFollows || /\bfor $/.test(scene.text.slice(0, scene.start)) || /^\d\d?[ -]\d\d$/.test(said));
    const introduced = (at && at !== 'about ') || scene.expected;
    const clock =
      (isPlainly(said) || implied || (introduced && endsThere(scene)) || (at?.startsWith('at') && scene.expected)) &&
      readClock(said);
    return clock ? { clock } : undefined;
  }),
  rule(`(from |at )?${CLOCK}${UNTIL}${CLOCK}|(between )${CLOCK} and ${CLOCK}`, (groups, scene) => {
    const [lead, from, to] = groups[3] ? groups.slice(3) : groups;
    if (!isPlainly(from) && !isPlainly(to) && !((lead || scene.expected) && endsThere(scene))) return undefined;
    const [clock, end] = [readClock(from), readClock(to)];
    if (!clock || !end) return undefined;
    const isMinutesTo =
      lead !== 'from ' &&
      lead !== 'between ' &&
      /^(20|25)$/.test(from ?? '') &&
      end.hour <= 12 + (end.certain ? 11 : 0);
    const minutesTo =
      isMinutesTo || (lead === 'at ' && /^(5|10)$/.test(from ?? ''))
        ? readClock(`${from} minutes to ${to}`)
        : undefined;
    return minutesTo ? { clock: minutesTo } : { clock, end };
  }),
  rule(`(?:until|till) ${CLOCK}`, ([said], { expected }) => {
    const end = expected && readClock(said);
    return end ? { end } : undefined;
  }),
  rule(
    `(?:(?:in|within|after) (?:about )?(${DURATION})(?:(?:'s?)? time| from now)?|(${DURATION}) (?:from now|later))`,
    ([a, b]) => ({
      inMinutes: secondsIn(a ?? b ?? '') / 60,
    }),
  ),
  rule(`(?:for|lasting) (${DURATION})`, ([said = ''], { expected, text, end }) =>
    expected || /^ (from|starting) /.test(text.slice(end)) ? { forMinutes: secondsIn(said) / 60 } : undefined,
  ),
  rule(`${SHADE}(?:tonight|this ${PERIOD})`, ([period = 'night'], { today }) => ({
    day: today,
    period: period as Period,
  })),
  rule(`${SHADE}(in the |at )?${SHADE}${PERIOD}`, ([lead, period], scene) =>
    lead ||
    (scene.expected &&
      /^\s*($|[,.!?]|\d|(at|to|from|between|around|about|for|by|with|and|that|on|please)\b)/.test(
        scene.text.slice(scene.end),
      ))
      ? { period: period as Period }
      : undefined,
  ),
];
