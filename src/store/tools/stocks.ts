import { InvalidInput, parseOrThrow } from '@/core/errors';
import { watchSymbolModel, type WatchSymbol } from '@/core/tools/models';
import type { Quote } from '@/core/tools/quote';
import { RecordGone } from '../../db/records';
import { t } from '../../i18n';
import { account, records } from '../account/current';
import { liveQuery } from '../live';
import { removeWithUndo } from './remove';

/** Keeps one refresh inside the quote source's limit of 30 calls a second. */
const MAX_WATCHED = 25;

export const useWatchlist = liveQuery([watchSymbolModel], () => records().find(watchSymbolModel));

/** Fetches a quote and keeps it in the watchlist, which so has the last price offline. A new `period` loads it again. */
export const useQuote = liveQuery([], async (id: string, symbol: string, _period: number) => {
  const { data: quote } = await account().api.get<Quote>('/quote', { params: { symbol } });
  const latest = { lastPrice: quote.price, changePct: quote.changePct, fetchedAt: quote.quotedAt };
  try {
    await records().update(watchSymbolModel, id, () => latest);
  } catch (error) {
    if (!(error instanceof RecordGone)) throw error;
  }
  return quote;
});

export async function watchSymbol(draft: { symbol: string }): Promise<void> {
  const { symbol } = parseOrThrow(watchSymbolModel.fields, draft);
  const watched = await records().find(watchSymbolModel);
  if (watched.some((other) => other.symbol === symbol))
    throw new InvalidInput({ symbol: t('tools.stocks.already', { symbol }) });
  if (watched.length >= MAX_WATCHED) throw new InvalidInput({ symbol: t('tools.stocks.full', { max: MAX_WATCHED }) });
  await records().save(watchSymbolModel, { symbol });
}

export function unwatchSymbol(stock: WatchSymbol): Promise<void> {
  return removeWithUndo(watchSymbolModel, stock, stock.symbol);
}
