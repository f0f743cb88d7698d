import { secondsAsked } from '../language/amounts';
import { sayDuration } from '../language/phrasing';
import { trimTitle } from '../language/tidy';
import { MAX_TITLE_LENGTH } from '../language/titles';
import type { Skill } from '../skill';

const MAX_SECONDS = 24 * 3600;
const LABEL =
  /\b(?:called|named|label+ed|for (?:the|my)) ([a-z ]+?)(?: for .*)?$|\b(?:an?|the) (?!new|second|minute|hour)([a-z]+) timer/;

export const setTimer: Skill<'setTimer'> = {
  intent: 'setTimer',
  claims: ({ words }) =>
    /^(?:(?:set|start|create|make|new|give me|put on)\b(?: [\w.-]+){0,6} (?:timer|countdown)\b|.*\btimer\b,? for \d|timer\b,? \d|\d+[ -]\w+ timer$)/.test(
      words,
    ),
  cue: /time|count|(?:set|tell|know|alert|notify|when).*(?:minute|second|hour)/,
  respond(heard) {
    const seconds = secondsAsked(heard);
    if (!seconds) return { reply: 'For how long?', asks: 'amount' };
    if (seconds > MAX_SECONDS) return { reply: 'A timer runs for a day at most. For how long?', asks: 'amount' };
    const label = trimTitle(LABEL.exec(heard.words)?.slice(1).find(Boolean) ?? '').slice(0, MAX_TITLE_LENGTH);
    return { record: { seconds, label }, reply: `Start a timer for ${sayDuration(seconds)}?` };
  },
};
