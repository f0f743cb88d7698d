import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadingForm } from '@/components/health/reading-form';
import { EmptyState, Loaded, Screen } from '@/components/ui';
import { isReadingKind, KIND_RULES, unitFor } from '@/core/health/kinds';
import type { HealthReading } from '@/core/health/reading';
import { valuesOf } from '@/core/health/reading-form';
import { toLocal } from '@/core/time';
import { useNow } from '@/hooks/use-now';
import { phoneZone } from '@/src/platform/locale';
import { useUnits } from '@/src/store/account/current';
import { useReading } from '@/src/store/health/readings';

/** An id opens that reading. The rest fills in a new one. */
type Params = Partial<Record<'id' | 'kind' | 'value' | 'unit' | 'takenAt', string>>;

function NewReading({ params }: { params: Params }): ReactElement {
  const system = useUnits();
  const now = useNow();
  const kind = isReadingKind(params.kind) ? params.kind : 'heartRate';
  const unit = Object.values(KIND_RULES[kind].units).find((known) => known === params.unit) ?? unitFor(kind, system);
  const takenAt = toLocal(Date.parse(params.takenAt ?? '') || now, phoneZone());
  return <ReadingForm initial={{ kind, unit, takenAt, value: params.value ?? '' }} />;
}

function OpenedReading({ found }: { found?: HealthReading }): ReactElement {
  const { t } = useTranslation();
  // The form outlives its record, so that a delete can close it.
  const [reading] = useState(found);
  if (reading) return <ReadingForm reading={reading} initial={valuesOf(reading, phoneZone())} />;
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" title={t('common.gone')} />
    </Screen>
  );
}

function SavedReading({ id }: { id: string }): ReactElement {
  return <Loaded query={useReading(id)}>{(found) => <OpenedReading found={found} />}</Loaded>;
}

export function ReadingScreen({ route: { params = {} } }: StaticScreenProps<Params | undefined>): ReactElement {
  return params.id ? (
    <SavedReading key={params.id} id={params.id} />
  ) : (
    <NewReading key={JSON.stringify(params)} params={params} />
  );
}
