import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Occurrence } from '@/core/plan/occurrence';
import { openOccurrence } from '@/src/store/plan/event-links';
import { colors, radius, space } from '@/src/theme';
import { describeHours, describeSpan } from '@/src/utils/event-text';
import { Icon, Press, Text } from '../ui';

interface Props {
  occurrence: Occurrence;
  overlaps?: boolean;
  /** In a week's narrow column only the title fits. */
  narrow: boolean;
  lines: number;
  style?: StyleProp<ViewStyle>;
}

export function CalendarBlock({ occurrence, overlaps, narrow, lines, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, place, allDay } = occurrence;
  const hasDetail = !narrow && lines > 1;
  return (
    <Press
      label={[title, describeSpan(occurrence), overlaps && t('calendar.overlaps')].filter(Boolean).join(', ')}
      onPress={() => openOccurrence(occurrence)}
      style={[styles.block, narrow && styles.narrow, allDay && styles.allDay, overlaps && styles.overlapping, style]}
    >
      <Text variant="label" numberOfLines={hasDetail ? lines - 1 : lines} ellipsizeMode={narrow ? 'clip' : 'tail'} style={narrow && styles.small}>
        {overlaps && <Icon name="warning" size={narrow ? 10 : 13} tone="warning" />}
        {overlaps && ' '}
        {title}
      </Text>
      {hasDetail && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {[describeHours(occurrence), place].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  block: {
    minWidth: 0,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  narrow: { paddingHorizontal: 2, borderLeftWidth: 2 },
  allDay: { justifyContent: 'center', borderLeftColor: colors.success, backgroundColor: colors.successSoft },
  overlapping: { borderLeftColor: colors.warning, backgroundColor: colors.warningSoft },
  small: { fontSize: 11, lineHeight: 14 },
});
