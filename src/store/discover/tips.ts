import { tipModel, type Tip } from '@/core/discover/models';
import { tipsUpTo } from '@/core/discover/rules';
import { DAY_MS } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import { t } from '../../i18n';
import { records } from '../account/current';
import { announceChange } from '../changes';
import { liveQuery } from '../live';
import { cached, published } from './published';

export const TIP_SWITCH = 'daily-tip';

export interface DailyTip extends Pick<Tip, 'title' | 'body'> {
  isBundled: boolean;
}

/** An editor's tip for that date, or else the bundled one whose turn it is. It needs no connection. */
export async function tipOn(date: string): Promise<DailyTip> {
  const [latest] = tipsUpTo(date, (await cached<Tip>(tipModel)) ?? []);
  if (latest?.publishOn === date) return { title: latest.title, body: latest.body, isBundled: false };
  const bundled = t('discover.bundledTips', { returnObjects: true });
  const { title = '', body = '' } = bundled[(Date.parse(date) / DAY_MS) % bundled.length] ?? {};
  return { title, body, isBundled: true };
}

export const useDailyTip = liveQuery([tipModel], tipOn);

export const useTipFeed = liveQuery([tipModel], async (today: string) => tipsUpTo(today, await published(tipModel)));

export async function wantsDailyTip(): Promise<boolean> {
  return (await readValue<boolean>(records().db, TIP_SWITCH)) ?? true;
}

export const useWantsDailyTip = liveQuery([TIP_SWITCH], wantsDailyTip);

export async function setWantsDailyTip(on: boolean): Promise<void> {
  await writeValue(records().db, TIP_SWITCH, on);
  announceChange(TIP_SWITCH);
}
