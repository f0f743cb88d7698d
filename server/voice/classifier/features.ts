import { findMentions } from '@/core/dates';
import { digitsOf } from '../language/corrections';
import { tidy } from '../language/tidy';

/** Words of a kind share a feature, so that one never met in training still counts. */
const KINDS = Object.entries({
  weather:
    /\b(?:weather|forecast|rain\w*|snow\w*|sunny|cloud\w*|wind[ys]?|storm\w*|fog\w*|humid\w*|hot(?:ter)?|cold(?:er)?|warm(?:er)?|chill\w*|freezing|hail|drizzl\w*|overcast|blizzard|temperat\w+|sleet|thunder\w*|outside)\b/,
  clothing: /\b(?:umbrella|jacket|coat|raincoat|sweater|sunscreen|sunglasses|boots|shorts|gloves|scarf|wear)\b/,
  road: /\b(?:traffic|congest\w+|jams?|accidents?|roads?|highway|freeway|commute|route|interstate|roadworks?)\b/,
  market: /\b(?:stocks?|shares?|nasdaq|dow|nyse|ticker|trading|market|ftse)\b/,
  zone: /\b(?:time ?zones?|gmt|utc|[ecmp]st|eastern|pacific|central|what time is it|what(?:'s| is) the (?:time|date))\b/,
  event: /\b(?:calendar|calender|schedule|agenda|meetings?|appointments?|events?|diary|planned|plans)\b/,
  todo: /\b(?:to[- ]?do'?s?|tasks?|chores?|errands?)\b/,
  remove: /\b(?:cancel|delete|remove|erase|clear|wipe|get rid|turn off|disable|scrap|drop|take .* off)\b/,
  create: /\b(?:add|create|set|put|make|new|book|arrange|place|include|mark)\b/,
  tell: /\b(?:read|show|tell me|list|check|what'?s?|which|do i have|any)\b/,
  listen: /\b(?:podcasts?|audio ?books?|episodes?|chapter|news|headlines?|stor(?:y|ies))\b/,
  music: /\b(?:music|songs?|playlists?|albums?|tracks?|artist|tunes?|spotify|radio|jazz|rock|pop)\b/,
  money: /\b(?:bank|card|account|credit|bills?|pay\w*|tax\w*|insurance|loan|mortgage|visa|salary|invest\w*)\b/,
  service:
    /\b(?:restaurant|reserv\w+|table|order|deliver\w*|taxi|uber|flight|train|ticket|hotel|movie|email|tweet|lights?|recipe)\b/,
  meaning: /\b(?:mean(?:s|ing)?|defin\w+|describe|explain|synonym|spell)\b/,
  sum: /\b(?:plus|minus|times|divided|multipl\w+|square|root|percent|sum|subtract\w*|calculate|convert)\b|\d ?[-+*/x] ?\d/,
  unit: /\b(?:inch(?:es)?|feet|foot|miles?|\w*met(?:er|re)s?|pounds?|\w*grams?|kilos?|ounces?|cups?|\w+spoons?|gallons?|\w*lit(?:er|re)s?|quarts?|pints?|yards?)\b/,
  fact: /\b(?:capital|population|president|born|invented|tallest|largest|longest|highest|biggest|deepest|located|ocean|mountain|river|planet|famous)\b/,
  self: /\b(?:i|my|mine|i'm|i've)\b/,
  you: /\b(?:you|your|yourself)\b/,
});

const ANY_DAY = Date.UTC(2027, 0, 6);

const ASKS_A_FACT =
  /^(?:who|whos|what|whats|when|where|which|why|how|is|are|was|has|did|does|tell|explain|describe|list)$/;
const TOPICS = ['weather', 'road', 'market', 'zone', 'event', 'todo', 'listen', 'money', 'service'];

/** The words of a sentence, with dates and numbers masked. */
export function wordsOf(said: string): string[] {
  const text = tidy(said);
  const masked = findMentions(text, ANY_DAY, 'UTC').reduceRight(
    (left, { index, length, parts }) =>
      `${left.slice(0, index)} ${parts.clock || parts.inMinutes ? '_time' : '_day'} ${left.slice(index + length)}`,
    text,
  );
  return (
    digitsOf(masked)
      .replace(/\d+/g, '0')
      .match(/[a-z0_']+|[+*%$]/g) ?? []
  );
}

/** Words, word pairs, parts of words, kinds of words and the sentence's shape. Rare words, mostly names, become `?`. */
export function featuresOf(spoken: string[], isCommon: (word: string) => boolean): string[] {
  const plain = spoken.join(' ');
  const words = spoken.map((word) => (isCommon(word) ? word : '?'));
  const padded = ['^', ...words, '$'];
  const kinds = KINDS.filter(([, pattern]) => pattern.test(plain)).map(([kind]) => kind);
  const shape = [
    ASKS_A_FACT.test(spoken[0]?.replace("'", '') ?? '') ? 'asks' : 'says',
    kinds.includes('self') || kinds.includes('you') ? 'personal' : 'general',
    kinds.some((kind) => TOPICS.includes(kind)) ? 'topic' : 'none',
  ].join('-');
  const features = new Set([
    '*',
    ...words,
    `=${shape}`,
    `=${shape}${words.includes('?')}`,
    `^ ${words.slice(0, 2).join(' ')}`,
  ]);
  for (const kind of kinds) {
    features.add(`#${kind}`).add(`#${kind} ${words[0]}`);
    for (const later of kinds) if (kind < later) features.add(`#${kind}#${later}`);
  }
  padded.slice(1).forEach((word, at) => features.add(`${padded[at]} ${word}`));
  for (const word of spoken) {
    const edged = `<${word}>`;
    for (let at = 0; at + 4 <= edged.length && word.length > 3; at++) features.add(`~${edged.slice(at, at + 4)}`);
  }
  return [...features];
}

/** Word parts are many and say little each. */
export const strengthOf = (feature: string): number => (feature.startsWith('~') ? 0.4 : 1);
