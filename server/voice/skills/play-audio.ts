import type { AudioCategory } from '@/core/discover/models';
import type { Skill } from '../skill';

const CATEGORIES: [AudioCategory, RegExp, string][] = [
  ['kids', /\b(?:kids?|child\w*|bedtime)\b/, 'something for kids'],
  ['financeTech', /\b(?:financ\w+|tech\w*|business)\b/, 'finance and tech'],
  ['news', /\b(?:news|headlines?)\b/, 'the news'],
  ['audiobook', /\b(?:audio ?)?books?\b/, 'an audiobook'],
  ['storytelling', /\bstor(?:y|ies|ytelling)\b/, 'a story'],
];
const PLAYER = '(?: (?:the|my))?(?: (?:audio|playback|player|playing|podcast|audio ?book|story|news))';
const PAUSE = new RegExp(`^(?:pause${PLAYER}?|stop${PLAYER})$`);
const RESUME = new RegExp(`^(?:resume${PLAYER}?|(?:continue|keep)${PLAYER})$`);
const GENERIC =
  /^(?:(?:the|a|an|my|some|something|me|for|latest|next|new|and|audio|podcasts?|kids?|children'?s?|bedtime|finance|financial|tech|technology|business|news|headlines|audio ?books?|books?|story|stories|storytelling) ?)*$/i;

export const playAudio: Skill<'playAudio'> = {
  intent: 'playAudio',
  claims: ({ words }) => PAUSE.test(words) || RESUME.test(words),
  cue: /play|news|headline|podcast|book|stor(?:y|ies)|episode|chapter|listen|read|resume|continue|pause|start|audio|hear|happening/,
  respond({ text, words }) {
    if (/^(?:pause|stop)\b/.test(words)) return { record: { action: 'pause' }, reply: 'Pause the audio?' };
    if (/\b(?:resume|continue|carry on|keep|left off)\b/.test(words))
      return { record: { action: 'resume' }, reply: 'Resume the audio?' };
    const [category, , name] = CATEGORIES.find(([, said]) => said.test(words)) ?? [];
    const asked =
      /\b(?:play|put on|listen to|start)(?: the (?:audio ?book|podcast|story))? (.+)/i.exec(text)?.[1] ?? '';
    const title = GENERIC.test(asked) ? undefined : asked;
    return { record: { action: 'play', category, title }, reply: `Play ${title ?? name ?? 'some audio'}?` };
  },
};
