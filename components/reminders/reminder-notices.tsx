import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { RINGS_FOR_MS } from '@/src/reminders/firings';
import { isNudge } from '@/src/reminders/kinds';
import { answerReminder, dismissReminders, useReminders } from '@/src/store/reminders/state';
import { formatDayAndTime } from '@/src/utils/format';
import { PermissionBanner } from './permission-banner';

const SHOWN = 3;

function MissedReminders(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const unanswered = useReminders((state) => state.unanswered);
  const missed = unanswered.filter(({ rangAt, kind }) => now - rangAt >= RINGS_FOR_MS && !isNudge(kind));
  if (!missed.length) return null;
  const clear = {
    title: t('reminders.missed.clear'),
    label: t('reminders.missed.clearLabel'),
    onPress: () => dismissReminders(missed),
  };
  return (
    <Section icon="notifications-outline" title={t('reminders.missed.title')} action={clear}>
      <Card list>
        {missed.slice(0, SHOWN).map((reminder) => (
          <ListRow
            key={reminder.id}
            title={reminder.title}
            subtitle={`${t(`reminders.kind.${reminder.kind}`)} · ${formatDayAndTime(reminder.rangAt)}`}
            onPress={() => answerReminder(reminder, 'open')}
            trailing={
              <IconButton
                icon="close"
                tone="muted"
                label={t('reminders.dismissOne', { title: reminder.title })}
                onPress={() => dismissReminders([reminder])}
              />
            }
          />
        ))}
      </Card>
      {missed.length > SHOWN && (
        <Text variant="caption" tone="muted">
          {t('reminders.missed.more', { count: missed.length - SHOWN })}
        </Text>
      )}
    </Section>
  );
}

export function ReminderNotices(): ReactElement {
  return (
    <>
      <PermissionBanner />
      <MissedReminders />
    </>
  );
}
