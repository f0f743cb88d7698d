import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { overlapping } from '@/core/plan/calendar-layout';
import { occurrenceKey } from '@/core/plan/occurrence';
import { useNow } from '@/hooks/use-now';
import { openNewEvent } from '@/src/store/plan/event-links';
import { useUpcoming } from '@/src/store/plan/events';
import { describeSpan } from '@/src/utils/event-text';
import { Card, ListRow, Loaded, Section } from '../ui';
import { EventRow } from './event-row';

const SHOWN = 3;

export function NextEvents(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // One more than is shown tells whether the last overlaps.
  const query = useUpcoming(useNow(), SHOWN + 1);
  const seeAll = {
    title: t('common.seeAll'),
    label: t('calendar.seeCalendar'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Plan', params: { view: 'calendar' } }),
  };
  return (
    <Section title={t('calendar.nextEvents')} icon="calendar-outline" action={seeAll}>
      <Loaded query={query}>
        {(occurrences) => (
          <Card list>
            {occurrences.slice(0, SHOWN).map((occurrence) => (
              <EventRow
                key={occurrenceKey(occurrence)}
                occurrence={occurrence}
                when={describeSpan(occurrence)}
                overlaps={overlapping(occurrences).has(occurrence)}
              />
            ))}
            {!occurrences.length && (
              <ListRow title={t('calendar.noNextEvents')} subtitle={t('calendar.addFirst')} onPress={() => openNewEvent()} />
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
