import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '@/components/reminders/format-minutes';
import { Column, Row, Text } from '@/components/ui';
import type { Interval } from '@/core/health/nudge-hours';
import { POSTURES } from '@/core/health/posture';
import type { PostureSpan } from '@/core/health/posture-timeline';
import { MINUTE_MS } from '@/core/time';
import { colors, radius, space } from '@/src/theme';
import { formatTime } from '@/src/utils/format';
import { POSTURE_LOOKS } from './posture-looks';

interface Props {
  /** Today's, up to now. */
  spans: PostureSpan[];
  /** The strip covers these hours, and grows to hold every span. */
  hours: Interval;
  now: number;
}

export function PostureStrip({ spans, hours, now }: Props): ReactElement {
  const { t } = useTranslation();
  const from = Math.min(hours.start, spans[0]?.start ?? Infinity);
  const to = Math.max(hours.end, spans.at(-1)?.end ?? 0);
  const share = (ms: number): `${number}%` => `${(100 * ms) / (to - from)}%`;
  const totals = POSTURES.flatMap((posture) => {
    const ms = spans.reduce((sum, span) => sum + (span.posture === posture ? span.end - span.start : 0), 0);
    const minutes = Math.round(ms / MINUTE_MS);
    const text = t('reminders.day.total', {
      posture: t(`reminders.posture.${posture}`),
      length: formatMinutes(minutes),
    });
    return minutes ? [{ posture, text }] : [];
  });
  const summary = totals.length
    ? t('reminders.day.strip', { totals: totals.map(({ text }) => text).join(', ') })
    : t('reminders.day.stripEmpty');
  return (
    <Column gap="xs" accessible role="img" aria-label={summary}>
      <View style={styles.track}>
        {spans.map(({ start, end, posture }) => (
          <View
            key={start}
            style={[
              styles.span,
              { left: share(start - from), width: share(end - start), backgroundColor: POSTURE_LOOKS[posture].color },
            ]}
          />
        ))}
        {now > from && now < to && <View style={[styles.span, styles.now, { left: share(now - from) }]} />}
      </View>
      <Row style={styles.axis}>
        {[from, (from + to) / 2, to].map((moment) => (
          <Text key={moment} variant="caption" tone="muted">
            {formatTime(moment)}
          </Text>
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {totals.map(({ posture, text }) => (
          <Row key={posture} gap="xs">
            <View style={[styles.dot, { backgroundColor: POSTURE_LOOKS[posture].color }]} />
            <Text variant="caption">{text}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 28, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.raised },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  now: { backgroundColor: colors.text },
  axis: { justifyContent: 'space-between' },
  legend: { columnGap: space.md, rowGap: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
