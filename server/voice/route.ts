import { classify } from './classifier';
import { afterSlip, digitsOf } from './language/corrections';
import { repairNearMisses } from './language/near-misses';
import { isIdleTalk, tidy } from './language/tidy';
import type { Heard, Skill } from './skill';
import { SKILLS } from './skills';
import { other } from './skills/other';

export interface Request {
  skill: Skill;
  heard: Heard;
}

const MAX_REQUESTS = 4;
const LEAST_CHANCE = 0.1;
const LEAST_CHANCE_TO_ACT = 0.4;
const JOINT = /,? (?:and then|and also|and|then) |[,;.] (?=[a-z])/gi;

export const skillFor = (intent: string): Skill | undefined => SKILLS.find((skill) => skill.intent === intent);

export function rehear(heard: Heard, said: string): Heard {
  const text = tidy(said);
  return { ...heard, said, text, words: digitsOf(text) };
}

function claimed(heard: Heard): Request | undefined {
  const skill = isIdleTalk(heard.words) ? undefined : SKILLS.find(({ claims }) => claims?.(heard));
  return skill && { skill, heard };
}

/** Splits only where every piece is a request of its own, so "salt and pepper" stays whole. */
function severalIn(heard: Heard, room = MAX_REQUESTS): Request[] | undefined {
  for (const joint of [...heard.text.matchAll(JOINT)].slice(0, room > 1 ? MAX_REQUESTS : 0)) {
    const first = claimed(rehear(heard, heard.text.slice(0, joint.index)));
    if (!first) continue;
    const rest = { ...rehear(heard, heard.text.slice(joint.index + joint[0].length)), earlier: first.heard.text };
    const others = severalIn(rest, room - 1) ?? [claimed(rest) ?? []].flat();
    // What follows "remind me to" or "tell Sam" is its content, unless it is plainly a new request.
    const isContent =
      ['createTodo', 'sendMessage'].includes(first.skill.intent) &&
      !/^(?:set|add|remind|schedule|log)\b/.test(rest.words);
    const isSameDevice = /^[,.;] $/.test(joint[0]) && claimed(heard)?.skill.intent === 'deviceControl';
    if (others.length && !isContent && !isSameDevice) return [first, ...others];
  }
  return undefined;
}

function restarted(heard: Heard): Request | undefined {
  const repair = afterSlip(heard.text);
  // A bare "no" also occurs in titles, so a fresh start needs a pause or a plainer word.
  const isPlain = /[,.] (?:no|sorry|wait|actually)\b|\b(?:i meant?|no wait|scratch that|no actually)\b/.test(
    heard.words,
  );
  return repair && (isPlain || !claimed(heard) || controlsDevice(heard))
    ? claimed(rehear({ ...heard, earlier: heard.text }, repair))
    : undefined;
}

const controlsDevice = (heard: Heard): boolean => claimed(heard)?.skill.intent === 'deviceControl';

/** What the grammars make of the words. */
export function parse(heard: Heard, nearMisses: boolean): Request[] | undefined {
  const fresh = restarted(heard);
  const found = fresh ? [fresh] : (severalIn(heard) ?? [claimed(heard) ?? []].flat());
  if (found.length) return found;
  const repaired = nearMisses ? repairNearMisses(heard.text) : heard.text;
  return repaired === heard.text ? undefined : parse(rehear(heard, repaired), false);
}

/** The classifier routes the rest. A skill that acts is taken only on a fair chance and one of its own words. */
export function guess(heard: Heard): Request {
  if (!heard.words || isIdleTalk(heard.words)) return { skill: other, heard };
  for (const { intent, chance } of classify(heard.said)) {
    const skill = skillFor(intent);
    if (!skill || chance < LEAST_CHANCE) break;
    if (skill.cue && /^(?:did|have|has|was|were|why|who|where|how (?:do|does|did))\b/.test(heard.words)) continue;
    if (!skill.cue || (chance >= LEAST_CHANCE_TO_ACT && skill.cue.test(heard.words))) return { skill, heard };
  }
  return { skill: other, heard };
}
