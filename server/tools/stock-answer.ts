import { HOUR_MS } from '@/core/time';
import { watchSymbolModel } from '@/core/tools/models';
import type { Quote } from '@/core/tools/quote';
import { roundTo } from '@/core/units';
import type { Turn } from '../voice/skill';
import { counted, sayRefusal } from './wording';

const MAX_SPOKEN = 5;

// The quote source knows symbols only, and people say names.
const COMPANIES = Object.entries({
  adobe: 'ADBE',
  alphabet: 'GOOGL',
  amazon: 'AMZN',
  amd: 'AMD',
  apple: 'AAPL',
  boeing: 'BA',
  'coca cola': 'KO',
  disney: 'DIS',
  facebook: 'META',
  ford: 'F',
  google: 'GOOGL',
  ibm: 'IBM',
  intel: 'INTC',
  meta: 'META',
  microsoft: 'MSFT',
  netflix: 'NFLX',
  nike: 'NKE',
  nvidia: 'NVDA',
  oracle: 'ORCL',
  starbucks: 'SBUX',
  tesla: 'TSLA',
  uber: 'UBER',
  visa: 'V',
  walmart: 'WMT',
});

const INDEXES = /\b(the dow|dow jones|s ?(&|and) ?p|nasdaq|ftse|nikkei|dax)\b/i;

const ORDINARY =
  /^(a|an|and|any|are|at|about|can|check|close|closed|cost|current|currently|day|did|do|does|doing|down|for|get|give|going|hey|how|i|in|is|it|latest|like|list|look|looking|markets?|me|much|my|now|of|on|or|please|portfolio|prices?|quotes?|right|s|shares?|show|stocks?|symbol|tell|the|ticker|today|trading|uh|um|up|update|value|watch|watchlist|what|whats|worth|you)$/;

function describe({ symbol, price, changePct, quotedAt }: Quote, now: number): string {
  const change = changePct ? `, ${changePct > 0 ? 'up' : 'down'} ${roundTo(Math.abs(changePct), 2)} percent` : '';
  const hours = Math.floor((now - Date.parse(quotedAt)) / HOUR_MS);
  const age = hours < 48 ? counted(hours, 'hour') : counted(Math.floor(hours / 24), 'day');
  return `${symbol} is at ${roundTo(price, price < 1 ? 4 : 2)}${change}${hours > 0 ? `, as of ${age} ago` : ''}.`;
}

/** Undefined for a company whose symbol is not known. */
function symbolsAsked(transcript: string, watched: string[]): string[] | undefined {
  // A recogniser writes a spelled symbol as "A A P L" or "A.A.P.L."
  const joined = transcript.replace(/(?<!['’])\b[a-z](?:[ .-]+[a-z]\b){2,}/gi, (letters) =>
    letters.replace(/\W/g, '').toUpperCase(),
  );
  const said = ` ${joined.toLowerCase().replace(/\W+/g, ' ')} `;
  const names = COMPANIES.filter(([name]) => said.includes(` ${name} `) || said.includes(` ${name}s `));
  if (names.length) return [...new Set(names.map(([, symbol]) => symbol))];
  const rest = (joined.match(/[a-z]+(?:\.[a-z]\b)?/gi) ?? []).filter((word) => !ORDINARY.test(word.toLowerCase()));
  const symbols = rest.filter(
    (word) =>
      watched.includes(word.toUpperCase()) ||
      /^[A-Z.]{1,6}$/.test(word) ||
      (rest.length === 1 && /^[a-z]{1,4}$/.test(word)),
  );
  if (symbols.length) return symbols.map((word) => word.toUpperCase());
  return !rest.length || / my /.test(said) ? watched : undefined;
}

export async function answerStock({ request, user, services }: Turn): Promise<string> {
  if (INDEXES.test(request.transcript)) return 'I have quotes for single stocks, but not for market indexes.';
  const watched = (await services.records.find(user.id, watchSymbolModel)).map(({ symbol }) => symbol);
  const symbols = symbolsAsked(request.transcript, watched);
  if (!symbols) return "I don't know that company's symbol. Spell the symbol, or add it in Tools, under Stocks.";
  if (!symbols.length) return 'Your watchlist is empty. Name a stock, or add one in Tools, under Stocks.';
  const results = await Promise.all(
    symbols.slice(0, MAX_SPOKEN).map((symbol) => services.quotes(symbol).catch(sayRefusal)),
  );
  const sentences = results.map((result) =>
    typeof result === 'string' ? result : describe(result, Date.parse(request.now)),
  );
  if (symbols.length > MAX_SPOKEN) sentences.push('The rest are in Tools, under Stocks.');
  if (results.some((result) => typeof result !== 'string' && result.sample)) sentences.push('This is a sample quote.');
  return [...new Set(sentences)].join(' ');
}
