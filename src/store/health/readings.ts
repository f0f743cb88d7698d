import { GLASS, healthReadingModel, type HealthReading } from '@/core/health/reading';
import { toIso } from '@/core/time';
import { unitSymbol } from '@/core/units';
import { t } from '../../i18n';
import { currentUnits, records } from '../account/current';
import { offerUndo } from '../feedback';

/** Saves one glass of water, and offers to undo it. */
export async function logGlass(): Promise<HealthReading> {
  const glass = await records().save(healthReadingModel, { ...GLASS[currentUnits()], takenAt: toIso(Date.now()) });
  offerUndo(t('health.glassLogged', { amount: `${glass.value} ${unitSymbol(glass.unit)}` }), () =>
    records().remove(healthReadingModel, glass.id),
  );
  return glass;
}
