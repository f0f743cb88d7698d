import { foldText } from '@/core/models/lookup';
import type { Turn } from '../skill';
import { calculate } from './arithmetic';
import { convertUnits } from './conversion';
import { countryFact } from './countries';
import { dateFact } from './dates';
import { deskHealthFact } from './desk-health';
import { define } from './dictionary';
import { withDigits } from './digits';

const PREAMBLE =
  /^(?:(?:hey|ok|okay|so|um|uh|please|can you|could you|would you|do you know|tell me|give me|i want to know|i need to know|i would like to know) )+/;

function plainQuestion(transcript: string): string {
  return foldText(transcript)
    .replace(/’/g, "'")
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/[?!,"“”]|\.(?!\d)/g, ' ')
    .replace(/\bwhat'?s\b/g, 'what is')
    .replace(/\b(tomorrow|yesterday)'?s date\b/, 'the date $1')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(PREAMBLE, '')
    .replace(/(?: (?:please|for me|thanks))+$/, '');
}

/** Undefined when no source knows. Each source loads its library or data on first use. */
export async function lookUp({ request }: Turn): Promise<string | undefined> {
  const question = plainQuestion(request.transcript);
  const figures = withDigits(question);
  return (
    calculate(figures) ??
    convertUnits(figures) ??
    (await dateFact(figures, request)) ??
    (await countryFact(question)) ??
    deskHealthFact(question) ??
    (await define(question))
  );
}
