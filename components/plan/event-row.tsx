import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occurrence } from '@/core/plan/occurrence';
import { openOccurrence } from '@/src/store/plan/event-links';
import { colors, radius, space } from '@/src/theme';
import { Column, Icon, Press, Text } from '../ui';

interface Props {
  occurrence: Occurrence;
  when: string;
  overlaps: boolean;
}

export function EventRow({ occurrence, when, overlaps }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, place, seriesDate, reminderMin, allDay } = occurrence;
  return (
    <Press
      label={[title, when, place, overlaps && t('calendar.overlaps')].filter(Boolean).join(', ')}
      onPress={() => openOccurrence(occurrence)}
      style={styles.row}
    >
      <View style={[styles.stripe, allDay && styles.allDay, overlaps && styles.overlapping]} />
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {[when, place].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {overlaps && (
        <Text variant="caption" tone="warning">
          {t('calendar.overlaps')}
        </Text>
      )}
      {!!seriesDate && <Icon name="repeat" size={16} tone="muted" />}
      {reminderMin !== null && <Icon name="notifications-outline" size={16} tone="muted" />}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 10 },
  stripe: { width: 4, alignSelf: 'stretch', marginRight: space.xs, borderRadius: radius.pill, backgroundColor: colors.accent },
  allDay: { backgroundColor: colors.success },
  overlapping: { backgroundColor: colors.warning },
});
