import type { TodoDraft } from '@/core/plan/todo';
import { toInstant, toIso } from '@/core/time';
import { sayMoment } from '../language/phrasing';
import { readWhen } from '../language/when';
import type { Heard, Skill } from '../skill';
import { readPriority, withoutPriority } from './create-todo';
import { findTodo } from './find-todo';

interface Edit {
  subject: string;
  changes: Partial<TodoDraft>;
  remove?: boolean;
  /** Follows the title in the question. */
  outcome: string;
}

const PROGRESS = [
  /^(?:set|mark|update|put|change) (?:the )?(?:progress (?:on|of|for) )?(?<subject>.+?)(?: progress)? (?:to|as|at) (?<amount>\d+ ?(?:%|percent)|half ?(?:way)?)(?: done| complete)?$/,
  /^i(?:'m| am) (?<amount>\d+ ?(?:%|percent)|half ?(?:way)?) (?:done with|through) (?<subject>.+)/,
  /^(?<subject>.+) is (?<amount>\d+ ?(?:%|percent)|half ?(?:way)?) (?:done|complete|finished)$/,
];
const OTHER_DIALS = /\b(?:lights?|lamp|brightness|volume|fan|thermostat|screen|speaker|blinds?)\b/;
const REMOVAL =
  /^(?:delete|remove|cancel) (?:the |my )?(?:(?:task|to[- ]?do)\b(?! list| from)(.*)|(.+) (?:task|to[- ]?do)$)/;
const POSTPONING = /^(?:move|postpone|push|reschedule|change|make) (.*\b(?:task|to[- ]?do|due)\b.*)/;

function editIn(heard: Heard): Edit | undefined {
  const { words } = heard;
  const { subject, amount } = PROGRESS.map((form) => form.exec(words)?.groups).find(Boolean) ?? {};
  if (subject && amount && !OTHER_DIALS.test(subject)) {
    const progress = amount.startsWith('half') ? 50 : parseInt(amount);
    return { subject, changes: { progress }, outcome: `to ${progress} percent` };
  }
  const removal = REMOVAL.exec(words);
  if (removal) return { subject: removal[1] ?? removal[2] ?? '', changes: {}, remove: true, outcome: '' };
  const priority = /^(?:make|mark|set|change) (?!an? )/.test(words) && readPriority(words);
  if (priority) {
    const outcome = `to ${priority === 'med' ? 'medium' : priority} priority`;
    return { subject: withoutPriority(words).replace(/^\w+ /, ''), changes: { priority }, outcome };
  }
  const { moment, rest } = readWhen(heard, (!/^make an? /.test(words) && POSTPONING.exec(words)?.[1]) || '', {
    slots: [],
  });
  if (!moment) return undefined;
  const dueAt = moment.time ? toIso(toInstant(moment.date, moment.time, heard.timeZone)) : null;
  const changes = { dueAt, dueOn: dueAt ? null : moment.date };
  return {
    subject: rest.replace(/\b(?:due|date|until)\b/g, ''),
    changes,
    outcome: `to be due ${sayMoment(moment, heard.today)}`,
  };
}

export const updateTodo: Skill<'updateTodo'> = {
  intent: 'updateTodo',
  claims: (heard) => editIn(heard) !== undefined,
  async respond(heard) {
    const { subject = '', changes = {}, remove, outcome } = editIn(heard) ?? {};
    if ((changes.progress ?? 0) > 100) return { reply: 'Progress goes from 0 to 100 percent.' };
    const todo = await findTodo(heard, subject);
    if ('reply' in todo) return todo;
    const { id, title } = todo;
    return {
      record: { id, title, changes, ...(remove && { remove }) },
      reply: remove ? `Delete “${title}”?` : `Set “${title}” ${outcome}?`,
    };
  },
};
