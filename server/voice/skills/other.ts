import type { Skill } from '../skill';

const HELP =
  /^(?:help(?: me)?|what (?:else )?(?:can|do) (?:you do|i (?:say|ask(?: you)?))(?: for me)?|what can you help(?: me)? with)$/;

export const other: Skill<'other'> = {
  intent: 'other',
  claims: ({ words }) => HELP.test(words),
  respond({ words }) {
    if (HELP.test(words)) {
      return {
        reply:
          'I can move your desk and run your equipment, keep your to-dos, events, memos and alarms, log your health, and tell you the weather or the time. Try “standing height” or “how does my day look”.',
      };
    }
    if (/^(?:thanks|thank you)$/.test(words)) return { reply: "You're welcome." };
    if (/^(?:hello|hi|hey|good (?:morning|afternoon|evening))$/.test(words))
      return { reply: 'Hello. What can I do for you?' };
    return { reply: "I don't know how to help with that. Ask “what can you do” for ideas." };
  },
};
