import { audioItemModel, tipModel, type AudioCategory, type AudioItem, type Tip } from '@/core/discover/models';
import { newestFirst, parseDuration, tipsUpTo } from '@/core/discover/rules';
import { InvalidInput } from '@/core/errors';
import { NEVER } from '@/core/models/lookup';
import { parseFields, type DraftOf, type Model, type Stamped } from '@/core/models/model';
import { nextStamp } from '@/core/sync/merge';
import { t } from '../../i18n';
import { newId } from '../../utils/id';
import { account } from '../account/current';
import { announceChange } from '../changes';
import { offerUndo } from '../feedback';
import { liveQuery } from '../live';
import { fetchAll } from './published';
import { refreshDiscover } from './service';

const EDITED = 'published-edits';

/** Future tips included, which are never cached. */
export const useAllTips = liveQuery([EDITED], async () => tipsUpTo(NEVER, await fetchAll<Tip>(tipModel, { all: 1 })));

export const useAllAudio = liveQuery([EDITED], async () =>
  newestFirst(await fetchAll<AudioItem>(audioItemModel, { all: 1 })),
);

/** What a form writes to. A new record has its id from the start, so saving again after a lost reply makes no twin. */
export type Target = Pick<Stamped, 'id'> & Partial<Stamped>;

export const newTarget = (): Target => ({ id: newId() });

function afterEdit(): void {
  announceChange(EDITED);
  refreshDiscover();
}

async function publish(model: Model, draft: unknown, { id, updatedAt }: Target): Promise<void> {
  const { api, now } = account();
  const record = { ...parseFields(model, draft, now()), id, updatedAt: nextStamp(now(), updatedAt) };
  await api.put(`/${model.resource}/${id}`, record);
  afterEdit();
}

async function withdraw(model: Model, record: Stamped, message: string): Promise<void> {
  const { data: tombstone } = await account().api.delete<Stamped>(`/${model.resource}/${record.id}`);
  afterEdit();
  offerUndo(message, () => publish(model, record, tombstone));
}

export interface AudioDraft {
  title: string;
  category: AudioCategory;
  url: string;
  /** As typed. */
  durationSec: string;
}

export const saveTip = (draft: DraftOf<typeof tipModel>, target: Target): Promise<void> =>
  publish(tipModel, draft, target);

export async function saveAudio(draft: AudioDraft, target: Target): Promise<void> {
  try {
    await publish(audioItemModel, { ...draft, durationSec: parseDuration(draft.durationSec) }, target);
  } catch (error) {
    if (!(error instanceof InvalidInput && error.fields.durationSec)) throw error;
    // The model's message counts in seconds, which is not what the form asks for.
    throw new InvalidInput({ ...error.fields, durationSec: t('discover.editor.durationInvalid') });
  }
}

export const removeTip = (tip: Tip): Promise<void> => withdraw(tipModel, tip, t('discover.editor.tipRemoved'));

export const removeAudio = (item: AudioItem): Promise<void> =>
  withdraw(audioItemModel, item, t('discover.editor.audioRemoved'));
