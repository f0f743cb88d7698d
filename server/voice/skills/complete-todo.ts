import type { Skill } from '../skill';
import { TODO_LIST } from './create-todo';
import { findTodo } from './find-todo';

const DONE = '(?:done|complete|completed|finished)';
const OFF_LIST = `(?: (?:of |on |from |in )?(?:my |the )?(?:${TODO_LIST}|list))?`;
const FORMS = [
  `^(?:mark|set) (.+?) (?:as |to )?${DONE}${OFF_LIST}$`,
  `^(?:tick|check|cross|scratch|mark) off (.+?)${OFF_LIST}$`,
  `^(?:tick|check|cross|scratch|mark) (.+?) off${OFF_LIST}$`,
  '^(?:complete|finish|close) (?:the |my )?(?:task|to[- ]?do)\\b(?! list)(.*)',
  '^(?:complete|finish|close) (.+) (?:task|to[- ]?do)$',
  `^(?:the |my )?(.+) (?:task|to[- ]?do) is ${DONE}$`,
  '^complete (?!my )(.+)',
].map((form) => new RegExp(form, 'i'));
const LOOSE = /\b(?:finished|done with|completed|take|remove|delete|erase) (.+?)(?:,| so | off | from |$)/i;

export const completeTodo: Skill<'completeTodo'> = {
  intent: 'completeTodo',
  claims: ({ text }) => FORMS.some((form) => form.test(text)),
  cue: /\b(?:off.*(?:list|to[- ]?do|task)|done|complete|finished|remove|delete|erase)/,
  async respond(heard) {
    const todo = await findTodo(heard, [...FORMS, LOOSE].map((form) => form.exec(heard.text)?.[1]).find(Boolean) ?? '');
    return 'reply' in todo
      ? todo
      : { record: { id: todo.id, title: todo.title }, reply: `Mark “${todo.title}” as done?` };
  },
};
