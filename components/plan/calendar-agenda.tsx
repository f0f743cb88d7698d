import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { midnight, overlapping } from '@/core/plan/calendar-layout';
import { occurrenceKey, type Occurrence } from '@/core/plan/occurrence';
import { phoneZone } from '@/src/platform/locale';
import { openNewEvent } from '@/src/store/plan/event-links';
import { useUpcoming } from '@/src/store/plan/events';
import { space } from '@/src/theme';
import { describeHours } from '@/src/utils/event-text';
import { formatDay, localDate } from '@/src/utils/format';
import { Card, EmptyState, Loaded, Text } from '../ui';
import { EventRow } from './event-row';

const PAGE = 20;

export function CalendarAgenda({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE);
  const from = midnight(date, phoneZone());
  const query = useUpcoming(from, count);
  const flagged = overlapping(query.data ?? []);
  const dayOf = (occurrence?: Occurrence): string => (occurrence ? localDate(Math.max(from, occurrence.startMs)) : '');
  return (
    <Loaded query={query}>
      {(occurrences) => (
        <FlatList
          data={occurrences}
          keyExtractor={occurrenceKey}
          contentContainerStyle={styles.list}
          onEndReached={() => occurrences.length === count && setCount(count * 2)}
          onEndReachedThreshold={0.5}
          windowSize={5}
          renderItem={({ item, index }) => (
            <View>
              {dayOf(item) !== dayOf(occurrences[index - 1]) && (
                <Text variant="label" tone="muted" role="heading" style={styles.day}>
                  {formatDay(dayOf(item))}
                </Text>
              )}
              <Card list>
                <EventRow occurrence={item} when={describeHours(item)} overlaps={flagged.has(item)} />
              </Card>
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-outline"
              title={t('calendar.nothingAhead')}
              message={t('calendar.nothingAheadHint')}
              action={{ title: t('calendar.addFirst'), icon: 'add', onPress: () => openNewEvent() }}
            />
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.xl, gap: space.sm },
  day: { paddingVertical: space.sm },
});
