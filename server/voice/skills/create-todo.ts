import type { TodoDraft } from '@/core/plan/todo';
import { toInstant, toIso } from '@/core/time';
import { sayMoment } from '../language/phrasing';
import { isQuestion } from '../language/tidy';
import { MAX_TITLE_LENGTH, titleOf, withTitle } from '../language/titles';
import { readWhen } from '../language/when';
import { answerFor, type Skill } from '../skill';

export const TODO_LIST =
  "(?:(?:to[- ]?do|task|chore|reminder)'?s?(?: list)?|list of (?:things to do|to[- ]?do'?s|tasks|chores|reminders)|list to do)";
const LEVEL = '(high|top|medium|normal|low)';
const PRIORITY = new RegExp(
  `(?:,? (?:with|as|at|it's|make it)(?: an?)?)?,? ?\\b(?:${LEVEL}[- ]priority|priority:? ${LEVEL}|(urgent|important)(?=$|,| (?:task|to[- ]?do|reminder)))\\b`,
  'i',
);
const OPENING = new RegExp(
  [
    "^(?:add|create|make|set(?: up)?|new|put in|give me|i need|i want|i'd like)(?: me)?(?: an?| another)?(?: new)? (?:task|to[- ]?do|reminder)(?: item)?\\b(?! list)(?: for me)?",
    `^(?:add|put) (?:to|on) (?:my |the )?${TODO_LIST}`,
    '^(?:task|to[- ]?do|reminder)[:,]|^task (?!list|force)',
    "^(?:remind me|(?:don'?t|do not) (?:let me )?forget|remember(?= to)|make a note(?= to)|note to self|make sure i(?: remember)?)\\b",
  ].join('|'),
  'i',
);
const CLOSING = new RegExp(
  `^(?:add|put|place|include|stick|write|jot|list)(?: down)? (.+?) (?:(?:to|on|onto|in) (?:my |the )?${TODO_LIST}|as an? (?:task|to[- ]?do))\\b(.*)`,
  'i',
);
const LOOSE_OPENING = new RegExp(
  `^.*?\\b(?:remind(?:ed| me)?|reminder|notify me|alert me|${TODO_LIST})\\b(?: for me| set)?`,
  'i',
);
const RECALLING =
  /^remind me,? (?:again )?(?:what|when|where|who|how|which|of (?:what|the (?:things|items|alarms|tasks))|(?:of|about) (?:my|the) (?:\w+ )?(?:list|alarms|reminders|tasks|schedule))\b/;

export function readPriority(text: string): TodoDraft['priority'] {
  const level = PRIORITY.exec(text)?.slice(1).find(Boolean)?.toLowerCase();
  if (!level) return undefined;
  return level === 'low' ? 'low' : /medium|normal/.test(level) ? 'med' : 'high';
}

export const withoutPriority = (text: string): string => text.replace(PRIORITY, '').trim();

function subjectOf(text: string): string {
  const around = CLOSING.exec(text);
  if (around) return `${around[1]}${around[2]}`;
  return text.replace(OPENING.test(text) ? OPENING : LOOSE_OPENING, '');
}

export const createTodo: Skill<'createTodo'> = {
  intent: 'createTodo',
  claims(heard) {
    const text = withoutPriority(heard.text);
    if (RECALLING.test(heard.words) || isQuestion(heard.words)) return false;
    return OPENING.test(text) || CLOSING.test(text) || /^[, ]*remind me\b/i.test(readWhen(heard, text).rest);
  },
  cue: /remind|remember|forget|notif|alert|to[- ]?do|task|chore|list/,
  respond(heard) {
    const priority = readPriority(answerFor(heard, 'change') ?? '') ?? readPriority(heard.text);
    const { moment, rest } = readWhen(heard, withTitle(heard, subjectOf(withoutPriority(heard.text))));
    const leading = /remind me/i.test(heard.text) && readWhen(heard, heard.text.split(/remind me/i)[0] ?? '').moment;
    const due = leading ? readWhen(heard, withTitle(heard, heard.text)).moment : moment;
    const title = titleOf(heard, rest.replace(/^[, ]*(?:that )?i (?:need|have) to /i, ''));
    if (!title) return { reply: "What's the to-do?", asks: 'title' };
    if (title.length > MAX_TITLE_LENGTH)
      return { reply: `A title holds ${MAX_TITLE_LENGTH} characters at most. Say it more briefly.` };

    const record: TodoDraft = { title, ...(priority && { priority }) };
    if (due?.time) record.dueAt = toIso(toInstant(due.date, due.time, heard.timeZone));
    else if (due) record.dueOn = due.date;
    if (record.dueAt && /remind|forget/.test(heard.words)) record.reminderAt = record.dueAt;
    const level = priority && priority !== 'med' ? `, with ${priority} priority` : '';
    return {
      record,
      reply: `Add “${title}”${due ? `, due ${sayMoment(due, heard.today)}` : ' to your to-dos'}${level}?`,
    };
  },
};
