import { answerStock, answerTraffic, answerWeather, answerWorldClock } from '../../tools/answers';
import { lookUp } from '../knowledge';
import type { Heard, Skill, Turn } from '../skill';

/** These read their own details from the transcript. "What about Paris" takes the place of the earlier one. */
function turnOf({ request, user, services, said, answers }: Heard): Turn {
  const change = answers.at(-1)?.text.replace(/^in /i, '');
  const isDay = change && /day\b|tomorrow|tonight|week/i.test(change);
  const base = said
    .replace(/[.?!]+$/, '')
    .replace(isDay ? / (?:today|tomorrow|tonight)\b/i : / (?:in|of|for) [^ ]+(?: [A-Z]\S*)*/, '');
  const transcript = change ? `${base} ${isDay ? '' : 'in '}${change}` : said;
  return { request: { ...request, transcript }, user, services };
}

const asking =
  (answer: (turn: Turn) => Promise<string | undefined>): Skill['respond'] =>
  async (heard) => ({
    reply: (await answer(turnOf(heard))) ?? "I don't know.",
  });

const ARITHMETIC = /\b(?:divide|multiply|subtract) \d|\d (?:plus|minus|times|divided by|multiplied by) \d/;

export const OUTSIDE_SKILLS: Skill[] = [
  { intent: 'weather', respond: asking(answerWeather) },
  { intent: 'traffic', respond: asking(answerTraffic) },
  { intent: 'stock', respond: asking(answerStock) },
  { intent: 'worldClock', respond: asking(answerWorldClock) },
  { intent: 'knowledge', claims: ({ words }) => ARITHMETIC.test(words), respond: asking(lookUp) },
];
