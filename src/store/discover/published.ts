import type { Model } from '@/core/models/model';
import { readValue, writeValue } from '../../db/local-values';
import { localDate } from '../../utils/format';
import { serially } from '../../utils/serially';
import { account, records } from '../account/current';
import { announceChange } from '../changes';

/** Tips and audio items come by REST, not by sync. The last answer is kept for when there is no connection. */

const PAGE = 500;

// So that an older answer never replaces a newer one.
const inTurn = serially();

export async function fetchAll<Item>(model: Model, params: { today: string } | { all: 1 }): Promise<Item[]> {
  const { api } = account();
  const items: Item[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const options: object = { params: { ...params, limit: PAGE, cursor } };
    const { data } = await api.get<{ items: Item[]; cursor: string | null }>(`/${model.resource}`, options);
    items.push(...data.items);
    cursor = data.cursor;
  }
  return items;
}

export function cached<Item>(model: Model): Promise<Item[] | undefined> {
  return readValue<Item[]>(records().db, model.resource);
}

export function refresh<Item>(model: Model): Promise<Item[]> {
  return inTurn(async () => {
    const { db } = records();
    const items = await fetchAll<Item>(model, { today: localDate() });
    if (JSON.stringify(items) !== JSON.stringify(await readValue(db, model.resource))) {
      await writeValue(db, model.resource, items);
      announceChange(model.resource);
    }
    return items;
  });
}

export async function published<Item>(model: Model): Promise<Item[]> {
  return (await cached<Item>(model)) ?? refresh<Item>(model);
}
