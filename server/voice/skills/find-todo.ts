import { todoModel, type Todo } from '@/core/plan/todo';
import { sayChoices } from '../language/phrasing';
import { bestMatches, stems } from '../language/titles';
import { answerFor, type Heard } from '../skill';

const MAX_CANDIDATES = 200;
const MAX_SEARCHES = 4;

async function unfinishedWith({ services, user }: Heard, search: string): Promise<Todo[]> {
  const find = (group: string): Promise<Todo[]> =>
    services.records.find(user.id, todoModel, { group, search, limit: MAX_CANDIDATES });
  return (await Promise.all(['doing', 'open'].map(find))).flat();
}

/** The one unfinished to-do that a loose description fits, or what to say instead. */
export async function findTodo(heard: Heard, said: string): Promise<Todo | { reply: string; asks?: 'which' }> {
  const description = (answerFor(heard, 'which', 'change') ?? said).replace(/\b(?:task|to[- ]?do)\b/gi, '').trim();
  const wanted = stems(description);
  if (!wanted.length) return { reply: 'Which to-do?', asks: 'which' };
  for (const search of [wanted.join(' '), ...wanted.toSorted((a, b) => b.length - a.length)].slice(0, MAX_SEARCHES)) {
    const matches = bestMatches(description, await unfinishedWith(heard, search));
    const titles = [...new Set(matches.map(({ title }) => `“${title}”`))];
    if (titles.length > 1) return { reply: `Which one: ${sayChoices(titles)}?`, asks: 'which' };
    if (matches[0]) return matches[0];
  }
  return { reply: `I can't find an open to-do like “${description}”.` };
}
