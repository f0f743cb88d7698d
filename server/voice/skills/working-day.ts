import { MINUTE_MS, toInstant } from '@/core/time';
import type { ProposedRecords } from '@/core/voice/intents';
import { secondsAsked } from '../language/amounts';
import { sayDuration } from '../language/phrasing';
import { readWhen } from '../language/when';
import type { Heard, Skill } from '../skill';

const I = "(?:i(?:'m| am|'ve| have)? )(?:just |now )?";
const POSTURES = Object.entries({
  standing: `${I}(?:stood up|standing(?: up)?|got up|on my feet)`,
  sitting: `${I}(?:sat (?:back )?down|sitting(?: down)?|seated|back at my desk)`,
  walking: `${I}(?:walking|going for a walk)`,
  away: `${I}(?:away(?: from my desk)?|stepping (?:away|out)|leaving my desk|taking a break)`,
}).map(([posture, form]) => ({
  posture: posture as ProposedRecords['setPosture']['posture'],
  form: new RegExp(`^(?:${form}|mark me (?:as )?${posture})(?: now| again)?$`),
}));

export const setPosture: Skill<'setPosture'> = {
  intent: 'setPosture',
  claims: ({ words }) => POSTURES.some(({ form }) => form.test(words)),
  respond({ words }) {
    const posture = POSTURES.find(({ form }) => form.test(words))?.posture ?? 'standing';
    return { record: { posture }, reply: `Mark you as ${posture}?` };
  },
};

const REMINDERS = '(?:(?:my|the|all|health|sitting|water|stand|break) )*(?:reminders|nudges)';
const PAUSE = new RegExp(
  `^(?:(?:pause|snooze|mute|silence|suspend|hold|stop|turn off|no(?: more)?) ${REMINDERS}|do not disturb|don'?t (?:remind|nag|disturb) me for)\\b`,
);
const RESUME = new RegExp(
  `^(?:(?:resume|unpause|unmute|restart|turn (?:back )?on) ${REMINDERS}|turn ${REMINDERS} (?:back )?on)$`,
);
const MAX_PAUSE_MINUTES = 7 * 24 * 60;

function minutesAsked(heard: Heard): number | undefined {
  const seconds = secondsAsked(heard);
  if (seconds) return seconds / 60;
  const words = heard.words.replace(/\b(?:for )?(?:the rest of )?(?:the day|today)$/, 'until tomorrow');
  const { moment } = readWhen(heard, words, { expectsTime: true });
  return moment && (toInstant(moment.date, moment.time ?? '00:00', heard.timeZone) - heard.now) / MINUTE_MS;
}

export const pauseReminders: Skill<'pauseReminders'> = {
  intent: 'pauseReminders',
  claims: ({ words }) => PAUSE.test(words) || RESUME.test(words),
  respond(heard) {
    if (RESUME.test(heard.words)) return { record: { minutes: 0 }, reply: 'Resume reminders?' };
    const minutes = Math.ceil(minutesAsked(heard) ?? 0);
    if (minutes > MAX_PAUSE_MINUTES) return { reply: 'A pause lasts a week at most. For how long?', asks: 'amount' };
    if (minutes <= 0) return { reply: 'For how long?', asks: 'amount' };
    return { record: { minutes }, reply: `Pause reminders for ${sayDuration(minutes * 60)}?` };
  },
};
