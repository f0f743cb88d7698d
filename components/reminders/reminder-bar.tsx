import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Press, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { RINGS_FOR_MS } from '@/src/reminders/firings';
import { KINDS, urgencyOf } from '@/src/reminders/kinds';
import { useHasConnectedDesk } from '@/src/store/health/nudges';
import { answerReminder, dismissReminders, useReminders } from '@/src/store/reminders/state';
import { colors, radius, space } from '@/src/theme';

/** The most pressing reminder that has just rung, with its notification's buttons. */
export function ReminderBar(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const unanswered = useReminders((state) => state.unanswered);
  const hasDesk = useHasConnectedDesk();
  const [reminder, ...others] = unanswered
    .filter(({ rangAt }) => now - rangAt < RINGS_FOR_MS)
    .sort((one, other) => urgencyOf(other.kind) - urgencyOf(one.kind));
  if (!reminder) return null;
  const { title, body, kind } = reminder;
  const { buttons } = KINDS[kind];
  const name = t(`reminders.kind.${kind}`);
  return (
    <View role="alert" style={styles.bar}>
      <Row gap="none" style={styles.top}>
        <Press label={`${name}, ${title}`} onPress={() => answerReminder(reminder, 'open')} style={styles.grow}>
          <Text variant="label" tone="onBright">
            {others.length ? t('reminders.more', { kind: name, count: others.length }) : name}
          </Text>
          <Text variant="heading" tone="onBright" numberOfLines={2}>
            {title}
          </Text>
          {!!body && body !== name && (
            <Text variant="caption" tone="onBright" numberOfLines={2}>
              {body}
            </Text>
          )}
        </Press>
        <IconButton
          icon="close"
          tone="onBright"
          label={t('reminders.dismissOne', { title })}
          onPress={() => dismissReminders([reminder])}
        />
      </Row>
      {buttons.length > 0 && (
        <Row>
          {buttons.map((action) => (
            <Button
              key={action}
              title={t(`reminders.action.${action}`)}
              onPress={() => answerReminder(reminder, action)}
              style={styles.button}
            />
          ))}
          {kind === 'sitting' && hasDesk && (
            <Button
              title={t('reminders.action.raise')}
              onPress={() => answerReminder(reminder, 'open')}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    marginHorizontal: space.md,
    marginVertical: space.xs,
    padding: 12,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1 },
  button: { flex: 1, borderWidth: 0, borderRadius: radius.md, backgroundColor: colors.onBright },
});
