const FILLERS = /(?:, )?(?<![\w'-])(?:[Uu]+[hm]+|[Ee]rm?|[Hh]m+|[Aa]h+|you know,)(?![\w'-])[,.]*/g;
const OPENERS =
  /^(?:(?:hey|hi|hello|ok(?:ay)?|oh|so|well|yeah|alright|all right|and|also|then|now|just|please|kindly|quickly|assistant|smart office|go ahead and|is it possible(?: for you)? to|do you mind|let'?s|(?:can|could|would|will) (?:you|we)(?: mind)?|i(?: want| need| would like|'d like)(?: you)? to|i wanna)\b(?!['-])[,.!]* +)+/i;
const CLOSERS = /(?:,? (?:please|for me)|[,.] (?:thanks|thank you|ok(?:ay)?|will you|would you)|[\s,.!?…])+$/i;

export function tidy(said: string): string {
  const plain = said.replace(/’/g, "'").replace(FILLERS, '').replace(/\s+/g, ' ').trim();
  return plain
    .replace(/\b(the|my|a|set|add|for|can|please)(?:,? \1\b(?![.-]| m\b))+/gi, '$1')
    .replace(OPENERS, '')
    .replace(CLOSERS, '');
}

/** A title without the punctuation and joining words left where a phrase was cut out. */
export function trimTitle(text: string): string {
  const title = text
    .replace(/\s+/g, ' ')
    .replace(/ ([,.])(?= |$)/g, '$1')
    .replace(/,+/g, ',')
    .replace(/^(?:[\s,.:;–-]|(?:to|that|called|named|titled|saying|for|about|of)(?:[ ,:]|$))+/i, '')
    .replace(/(?:[\s,.:;!?–-]|\b(?:(?:is |are )?due|and|it's|it is)$)+$/i, '')
    .replace(/^["“](.*)["”]$/, '$1');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

const WITHDRAWN =
  /(?:^|[,.] ?|\b(?:no|wait|actually|oh) )(?:forget (?:about )?(?:it|that)|(?:cancel|scratch|ignore|skip) (?:that|it)|leave it|don'?t(?: bother| do (?:it|that))?|not now|no thanks)$|\bnever ?mind(?: that)?$|^(?:no|nope|cancel|nothing)$/;
const NEGATED =
  /^(?:no,? )?(?:please )?(?:do not|don'?t|never|not|no need|i (?:don'?t|do not|didn'?t|did not|won'?t|wasn'?t|never))\b/;
const STILL_A_REQUEST =
  /\b(?:forget|let me miss|know|understand|remember)\b|\balarm\b.*\b(?:tomorrow|any ?more)\b|\b(?:remind|nag|disturb) me for\b|^do not disturb|\b(?:will (?:it|we)|is it|what)\b/;
const REPORTED =
  /^(?:i|we|he|she|they|someone|somebody) (?:(?:have|had|just|already|also|finally) )*(?:set(?! up my)|added|put|scheduled|booked|created|cancell?ed|moved|raised|lowered|started|stopped|turned|texted|messaged|logged|reminded|deleted|said|told|used to|was(?! active)|(?:was|were) going to)\b(?!.*\b(?:what|when|can you|please|remind me|tell me|cancel|remove|delete)\b)/;

export const isWithdrawn = (words: string): boolean => WITHDRAWN.test(words);

/** Negated or past-tense talk, which acts on nothing. */
export const isIdleTalk = (words: string): boolean =>
  (NEGATED.test(words) && !STILL_A_REQUEST.test(words)) || REPORTED.test(words);

export const isQuestion = (words: string): boolean =>
  /^(?:what|whats|when|where|which|who|why|how|is|are|was|were|am|do (?:i|we|you)|does|did|have (?:i|you)|has|should)\b/.test(
    words,
  );
