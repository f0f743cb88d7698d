import { DURATION, secondsIn } from '@/core/dates/durations';
import { answerFor, type Heard } from '../skill';
import { digitsOf } from './corrections';

const ANY_DURATION = new RegExp(`\\b${DURATION}`);

export function durationIn(words: string): number | undefined {
  const said = ANY_DURATION.exec(words)?.[0];
  return said ? secondsIn(said) : undefined;
}

/** The request's duration, or a later answer's. A bare number keeps the first unit, or means minutes. */
export function secondsAsked(heard: Heard): number | undefined {
  const answer = digitsOf(answerFor(heard, 'amount', 'change') ?? '');
  const unit = /\d (hour|second)/.exec(heard.words)?.[1] ?? 'minute';
  return durationIn(answer) ?? durationIn(`${answer} ${unit}`) ?? durationIn(heard.words);
}
