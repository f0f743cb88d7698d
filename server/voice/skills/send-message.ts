import { answerFor, type Skill } from '../skill';

const NOT_A_NAME = '(?!(?:me|us|you|it|a|an|if|what|how|about|messages?|from|someone|my (?:bank|card|credit))\\b)';
const SAYING =
  '(?:,? (?:and (?:tell|ask|let) (?:him|her|them)(?: know)?(?: that)?|and say|saying|to say|that says|telling (?:him|her|them)|that)\\b[:,]?|[:,])';
const ONE_NAME = '(?:(?:the|my) )?[^\\s,:]+';
const SEND = '(?:send|write|compose)(?: an?)?(?: new)? (?:text message|message|text)';
const FORMS = [
  `^(?:${SEND} to|message|text) ${NOT_A_NAME}(?<to>\\S+(?: \\S+){0,2}?)${SAYING} (?<text>.+)`,
  `^(?:send|write) ${NOT_A_NAME}(?<to>\\S+(?: \\S+){0,2}?) an? (?:text message|message|text)\\b${SAYING}?(?<text>.*)`,
  `^(?:${SEND} to|message|text) ${NOT_A_NAME}(?<to>${ONE_NAME})(?<text>.*)`,
  `^tell ${NOT_A_NAME}(?<to>${ONE_NAME})(?: that| (?=(?:i|we|the|to)\\b))(?<text>.+)`,
  `^let ${NOT_A_NAME}(?<to>${ONE_NAME}) know(?: that)? (?<text>.+)`,
  `^${SEND}$`,
].map((form) => new RegExp(form, 'i'));

export const sendMessage: Skill<'sendMessage'> = {
  intent: 'sendMessage',
  claims: ({ text, words }) =>
    !/^(?:tell|let) (?:the |my )?(?:bank|time|date|weather|joke|story)|\bbank\b/.test(words) &&
    FORMS.some((form) => form.test(text)),
  cue: /text|message|tell|know|write|sms/,
  respond(heard) {
    const request = heard.text.replace(/^.*?\b(?=(?:send|text|message|tell|let)\b)/i, '');
    const said = FORMS.map((form) => form.exec(request)?.groups).find(Boolean);
    const to = (answerFor(heard, 'person') ?? said?.to ?? '').replace(/^(?:to )?(?:the |my )?/i, '').trim();
    const text = (answerFor(heard, 'title', 'change') ?? said?.text ?? '').trim();
    if (!to) return { reply: 'Who is it for?', asks: 'person' };
    if (!text) return { reply: "What's the message?", asks: 'title' };
    return { record: { to, text }, reply: `Send “${text}” to ${to}?` };
  },
};
