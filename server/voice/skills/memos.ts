import { memoModel, type Memo } from '@/core/plan/memo';
import { afterSlip, SLIP } from '../language/corrections';
import { sayList } from '../language/phrasing';
import { isQuestion, trimTitle } from '../language/tidy';
import { bestMatches, MAX_TITLE_LENGTH, stems } from '../language/titles';
import { answerFor, type Heard, type Skill } from '../skill';

const MEMO = '(?:list|memo|checklist|notes?)';
const ADD = '(?:add|put|place|include|stick|write|jot|note)(?: down)?';
const FORMS = [
  '^(?:make|take|add) (?:a )?(?:note|memo)\\b(?! to | item)[:,]?(?<items>.*)',
  `^${ADD} (?:an? )?(?:new )?(?:memo|checklist|list) item\\b[:,]?(?<items>.*)`,
  `^${ADD} (?:to|on) (?:my |the |our )?(?<memo>.*?) ?${MEMO}\\b[:,]?(?<items>.*)`,
  `^${ADD} (?<items>.+) (?:to|on|onto|in) (?:my|the|our|a) ${MEMO} (?:called|named|for) (?<memo>.+)`,
  `^${ADD} (?<items>.+) (?:to|on|onto|in|into) (?:my |the |our |a )(?<memo>.*?) ?\\b${MEMO}(?: too| as well)?$`,
  `^${ADD} (?<items>.+) (?:to|on|onto|in|into) (?<memo>.*?) ?\\b${MEMO}(?: too| as well)?$`,
].map((form) => new RegExp(form, 'i'));
const NOT_A_MEMO = /\b(?:play ?list|songs?|tracks?|albums?|artist|tune|contacts?|wait(?:ing)? list)\b/;
const NAMED = new RegExp(`\\b(?:my|the|our) ((?:(?!my |the )[\\w'-]+ ){1,3})${MEMO}\\b`, 'i');
const MAX_MEMOS = 200;
const MAX_ITEM_LENGTH = 500;
const MAX_ITEMS_READ = 12;

const memosOf = ({ services, user }: Heard): Promise<Memo[]> =>
  services.records.find(user.id, memoModel, { descending: true, limit: MAX_MEMOS });

/** Every word of the name must be in the title: "office party" is not "office supplies". */
function named(memos: Memo[], name: string): Memo | undefined {
  return bestMatches(name, memos).find(({ title }) => stems(name).every((stem) => stems(title).includes(stem)));
}

export const addMemoItem: Skill<'addMemoItem'> = {
  intent: 'addMemoItem',
  claims: ({ text, words }) => !isQuestion(words) && !NOT_A_MEMO.test(words) && FORMS.some((form) => form.test(text)),
  cue: /list|memo|note/,
  async respond(heard) {
    const said = FORMS.map((form) => form.exec(heard.text)?.groups).find(Boolean);
    const loose = /\badd (?!(?:it|that|them)\b)(.+?)(?: as well| too| to .*|$)/i.exec(heard.text)?.[1];
    const items = (answerFor(heard, 'title', 'change') ?? said?.items ?? loose ?? '')
      .replace(new RegExp(SLIP, 'gi'), ' no ')
      .split(/,(?: and)? | and /i)
      .map((item) => trimTitle((afterSlip(item) ?? item).replace(/^ ?some /i, '')))
      .filter((item) => item && !/^(?:it|that|this|something|an item)$/i.test(item));
    if (!items.length) return { reply: 'What should I add?', asks: 'title' };
    const name = trimTitle((said ? said.memo : NAMED.exec(heard.text)?.[1]) ?? '');
    if (name.length > MAX_TITLE_LENGTH || items.some((item) => item.length > MAX_ITEM_LENGTH)) {
      return { reply: "That's too long for a memo. Say it more briefly." };
    }
    const memo = name ? named(await memosOf(heard), name) : undefined;
    const target = memo ? memo.title : name ? `a new memo, ${name}` : 'your memo';
    return {
      record: { items, ...(name && { memoTitle: name }), ...(memo && { memoId: memo.id }) },
      reply: `Add ${sayList(items)} to ${target}?`,
    };
  },
};

export const readMemo: Skill<'readMemo'> = {
  intent: 'readMemo',
  claims: ({ words }) => /^(?:read|open|show|what(?:'s| is) (?:on|in))\b.* (?:memo|checklist)$/.test(words),
  async respond(heard) {
    const memos = await memosOf(heard);
    if (!memos.length) return { reply: 'You have no memos yet.' };
    const name = answerFor(heard, 'which', 'change') ?? NAMED.exec(heard.text)?.[1]?.trim();
    const memo = name ? bestMatches(name, memos)[0] : memos.length === 1 ? memos[0] : undefined;
    if (!memo) {
      const missing = name ? `I can't find a memo called ${name}. ` : '';
      return { reply: `${missing}You have ${sayList(memos.map(({ title }) => title))}. Which one?`, asks: 'which' };
    }
    const left = memo.items.filter(({ checked }) => !checked).map(({ text }) => text);
    return {
      reply: left.length
        ? `${memo.title}: ${sayList(left, left.length, MAX_ITEMS_READ)}.`
        : `Nothing is left on ${memo.title}.`,
    };
  },
};
