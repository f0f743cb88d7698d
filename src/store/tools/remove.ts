import type { Model, Stamped } from '@/core/models/model';
import { t } from '../../i18n';
import { records } from '../account/current';
import { offerUndo } from '../feedback';

export async function removeWithUndo(model: Model, record: Stamped, name: string): Promise<void> {
  await records().remove(model, record.id);
  offerUndo(t('tools.removed', { name }), () => records().save(model, record, record.id));
}
