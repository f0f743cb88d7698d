import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/use-now';
import { offerUndo } from '@/src/store/feedback';
import { keepTimer, removeTimer, useTimers, type Timer } from '@/src/store/tools/timers';
import { formatStopwatch } from '@/src/utils/format';
import { navigation } from '@/src/utils/navigation';
import { BarButton, FloatingBar } from '../ui';

function Countdown({ timers }: { timers: Timer[] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [next, ...later] = timers.filter(({ endsAt }) => endsAt > now);
  if (!next) return null;
  const name = next.label || t('tools.timer.one');

  async function cancel(timer: Timer): Promise<void> {
    await removeTimer(timer.id);
    offerUndo(t('tools.timer.cancelled'), () => keepTimer(timer));
  }

  return (
    <FloatingBar
      caption={later.length ? t('tools.timer.andMore', { name, more: later.length }) : name}
      value={formatStopwatch(Math.min(next.seconds, Math.ceil((next.endsAt - now) / 1000)))}
      onPress={() => navigation.navigate('Alarms')}
    >
      <BarButton icon="close" label={t('tools.timer.cancel')} onPress={() => cancel(next)} />
    </FloatingBar>
  );
}

/** Counts down the timer that ends first. The planner rings it. */
export function TimerBar(): ReactElement | null {
  const { data: timers = [] } = useTimers();
  const now = useNow();
  return timers.some(({ endsAt }) => endsAt > now) ? <Countdown timers={timers} /> : null;
}
