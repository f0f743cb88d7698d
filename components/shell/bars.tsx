import type { ReactElement } from 'react';
import { MotionBar } from '../devices/motion-bar';
import { PlayerBar } from '../discover/player-bar';
import { ReminderBar } from '../reminders/reminder-bar';
import { TimerBar } from '../tools/timer-bar';

/** They take their own space at the foot of a screen, so they never cover its content. */
export function Bars(): ReactElement {
  return (
    <>
      <ReminderBar />
      <TimerBar />
      <PlayerBar />
      <MotionBar />
    </>
  );
}
