import { foldText } from '@/core/models/lookup';
import { answerFor, type Heard } from '../skill';
import { digitsOf, lastWordSaid } from './corrections';
import { trimTitle } from './tidy';
import { mentionsIn } from './when';

export const MAX_TITLE_LENGTH = 100;
const SMALL_WORDS = new Set('a an the my our to of for with on in at and that this it one about'.split(' '));

/** The title as said, as answered, or as renamed by "call it …". */
export function titleOf(heard: Heard, said: string): string {
  const renames = heard.answers.flatMap(({ slot, text }) => {
    const isOtherDetail =
      mentionsIn(heard, text, true).length > 0 || /priority|urgent|important|hour|minute|every/i.test(text);
    return /^(?:call|name|rename) it (.+)/i.exec(text)?.[1] ?? (slot === 'change' && !isOtherDetail ? text : []);
  });
  return trimTitle(lastWordSaid(renames.at(-1) ?? said));
}

/** The request's words, followed by the title that was asked for. */
export const withTitle = (heard: Heard, said: string): string => `${said} ${answerFor(heard, 'title') ?? ''}`.trim();

export function stems(text: string): string[] {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => !SMALL_WORDS.has(word))
    .map((word) => (word.length > 3 ? word.replace(/(?<=...)(?:ing|ed|es|s|e)$/, '') : word));
}

/** The records whose titles fit a loose description best. Several mean a tie. */
export function bestMatches<Item extends { title: string }>(description: string, items: Item[]): Item[] {
  const wanted = stems(digitsOf(description));
  const scored = items.map((item) => {
    const own = stems(digitsOf(item.title));
    const shared = wanted.filter((stem) => own.includes(stem)).length;
    const fits = shared > 0 && (shared * 2 > wanted.length || shared * 2 >= own.length);
    return { item, score: fits ? shared + Number(shared === own.length) / 2 : 0 };
  });
  const best = scored.reduce((most, { score }) => Math.max(most, score), 0);
  return scored.filter(({ score }) => score > 0 && score === best).map(({ item }) => item);
}
