import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, Row } from '@/components/ui';
import { MINUTE_MS, shiftDate } from '@/core/time';
import { useNow } from '@/hooks/use-now';
import { pauseNudges } from '@/src/store/health/nudge-settings';
import { formatDayAndTime, localDate } from '@/src/utils/format';
import { formatMinutes } from './format-minutes';

const PAUSES_MIN = [30, 60, 120];

function pauseUntilMidnight(): Promise<unknown> {
  const midnight = new Date(`${shiftDate(localDate(), 1)}T00:00`).getTime();
  return pauseNudges((midnight - Date.now() + 1) / MINUTE_MS);
}

export function PauseControls({ pausedUntil }: { pausedUntil: string | null }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  if (pausedUntil && Date.parse(pausedUntil) > now) {
    return (
      <Banner
        tone="accent"
        icon="pause-circle"
        message={t('reminders.settings.paused', { time: formatDayAndTime(pausedUntil) })}
        action={{ title: t('reminders.settings.resume'), onPress: () => pauseNudges(0) }}
      />
    );
  }
  return (
    <Row wrap>
      {PAUSES_MIN.map((minutes) => (
        <Chip
          key={minutes}
          title={formatMinutes(minutes)}
          label={t('reminders.settings.pauseFor', { length: formatMinutes(minutes) })}
          onPress={() => pauseNudges(minutes)}
        />
      ))}
      <Chip title={t('reminders.settings.untilTomorrow')} onPress={pauseUntilMidnight} />
    </Row>
  );
}
