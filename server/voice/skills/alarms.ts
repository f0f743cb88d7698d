import type { Parts } from '@/core/dates/rule';
import { shiftDate, toInstant, toLocal, weekdayOf } from '@/core/time';
import { alarmModel, type Alarm } from '@/core/tools/models';
import { digitsOf } from '../language/corrections';
import { sayChoices, sayCount, sayDay, sayList, sayTime, sayWeekdays } from '../language/phrasing';
import { readRepeat } from '../language/repeats';
import { trimTitle } from '../language/tidy';
import { MAX_TITLE_LENGTH, stems } from '../language/titles';
import { readWhen } from '../language/when';
import { answerFor, type Heard, type Skill } from '../skill';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const SETTING =
  /^(?:(?:set|create|add|make|put|schedule|new|i need|i want|give me(?= an))(?: up| me)?(?: an?| my| the| another)?(?: new| daily| weekday| weekend| wake[- ]up| [\d:]+(?: \d\d)?(?: ?[ap]m)?)? alarm\b(?! clock to| system| batter| code)|alarm (?:for|at) |wake me\b|set a wake[- ]up call)/;
const LABEL =
  /\b(?:called|named|label+ed|to remind me(?: to| of| about)?) (.+)|\balarm\b.*?\b(?:for|to(?! wake| go off| ring)) (?!me\b)([a-z].+)/i;

const sayAlarm = ({ time, repeatDays, date }: Pick<Alarm, 'time' | 'repeatDays' | 'date'>, today: string): string =>
  `${sayTime(time)} ${repeatDays.length ? sayWeekdays(repeatDays) : date ? sayDay(date, today) : ''}`.trim();

async function comingAlarms({ services, user, now, timeZone }: Heard): Promise<Alarm[]> {
  const alarms = await services.records.find(user.id, alarmModel);
  return alarms.filter(
    ({ enabled, repeatDays, date, time }) =>
      enabled && (repeatDays.length || !date || toInstant(date, time, timeZone) > now),
  );
}

export const createAlarm: Skill<'createAlarm'> = {
  intent: 'createAlarm',
  claims: ({ words }) => SETTING.test(words),
  cue: /alarm|wak(?:e|ing)|woken|(?:get|be)(?: me)? up|alert/,
  respond(heard) {
    const said = readRepeat(heard.text);
    const repeat = heard.answers.map(({ text }) => readRepeat(text).repeat).findLast(Boolean) ?? said.repeat;
    const { clock, day } = readWhen(heard, said.rest, { expectsTime: true }).parts;
    // A bare "six thirty" is a time to get up, unless it is for today or too early for that.
    const isMorning = clock && clock.hour >= 4 && clock.hour < 12 && day !== heard.today;
    const { moment, rest } = readWhen(heard, said.rest, { expectsTime: true, hint: isMorning ? 'morning' : undefined });
    if (!moment?.time) return { reply: 'For when?', asks: 'when' };
    if (repeat && (repeat.interval > 1 || !['DAILY', 'WEEKLY'].includes(repeat.frequency))) {
      return { reply: 'Alarms repeat by days of the week only. A calendar event can repeat that way.' };
    }
    const { time } = moment;
    const here = toLocal(heard.now, heard.timeZone);
    const date = !day && isMorning ? (time > here.time ? here.date : shiftDate(here.date, 1)) : moment.date;
    if (!repeat && toInstant(date, time, heard.timeZone) <= heard.now)
      return { reply: 'That time has passed. For when?', asks: 'when' };
    const repeatDays = !repeat
      ? []
      : repeat.frequency === 'DAILY'
        ? EVERY_DAY
        : repeat.days.length
          ? repeat.days
          : [weekdayOf(date)];
    const label = trimTitle(LABEL.exec(rest)?.slice(1).find(Boolean) ?? '').slice(0, MAX_TITLE_LENGTH);
    return {
      record: { time, repeatDays, label, ...(!repeat && { date }) },
      reply: `Set an alarm for ${sayAlarm({ time, repeatDays, date }, heard.today)}?`,
    };
  },
};

export const listAlarms: Skill<'listAlarms'> = {
  intent: 'listAlarms',
  claims: ({ words }) =>
    /^(?:list|show|report|read|check|tell me)\b.*\balarms?\b|^alarm (?:status|settings)|^(?:my )?next alarm$/.test(
      words,
    ),
  async respond(heard) {
    const alarms = await comingAlarms(heard);
    const said = sayList(alarms.map((alarm) => sayAlarm(alarm, heard.today)));
    return {
      reply: alarms.length ? `You have ${sayCount(alarms.length, 'alarm')}: ${said}.` : 'You have no alarms set.',
    };
  },
};

function ringsAt({ time, date, repeatDays }: Alarm, { clock, day, period }: Parts): boolean {
  const [hour = 0, minute] = time.split(':').map(Number);
  if (clock && (minute !== clock.minute || (hour - clock.hour) % (clock.certain ? 24 : 12))) return false;
  if (period && hour < 12 !== (period === 'morning')) return false;
  return !day || date === day || repeatDays.includes(weekdayOf(day));
}

export const cancelAlarm: Skill<'cancelAlarm'> = {
  intent: 'cancelAlarm',
  claims: ({ words }) =>
    /^(?:cancel|delete|remove|take away|get rid of|clear|disable|turn off|switch off) (?!.*\b(?:fire|car|smoke|house|security|drill|task|list)\b).*\balarms?\b/.test(
      words,
    ),
  cue: /alarm|wake/,
  async respond(heard) {
    const words = digitsOf(answerFor(heard, 'which', 'change') ?? heard.words);
    const { parts } = readWhen(heard, words.replace(/\b(?:my|the) (?=\d)/, 'at ').replace(/ alarms?/, ''), {
      expectsTime: true,
      slots: [],
    });
    const timed = (await comingAlarms(heard)).filter((alarm) => ringsAt(alarm, parts));
    const labelled = timed.filter(({ label }) => stems(label).some((stem) => stems(words).includes(stem)));
    const alarms = labelled.length ? labelled : timed;
    const said = alarms.map((alarm) => sayAlarm(alarm, heard.today));
    if (!alarms.length) return { reply: "I can't find such an alarm." };
    if (alarms.length > 1 && !/\b(?:all|alarms|both|every)\b/.test(words))
      return { reply: `Which one: ${sayChoices(said)}?`, asks: 'which' };
    return {
      record: { alarms: alarms.map(({ id, time, label }) => ({ id, time, label })) },
      reply: `Cancel the ${alarms.length > 1 ? 'alarms' : 'alarm'} for ${sayList(said)}?`,
    };
  },
};
