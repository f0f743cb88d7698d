import { reportCrash } from '../platform/crash-reports';
import { startDevices } from './devices/service';
import { startDiscover } from './discover/service';
import { startHealth } from './health/service';
import { startMessages } from './messages/service';
import { startReminders } from './reminders/service';
import type { Service } from './service';
import { startVoice } from './voice/service';

/** Stopped in this order: equipment first, and reminders after whatever could schedule one. */
const SERVICES: Service[] = [startDevices, startVoice, startDiscover, startMessages, startHealth, startReminders];

export function startServices(): () => Promise<void> {
  const stops = SERVICES.map((start) => start());
  return async () => {
    for (const stop of stops) await Promise.resolve().then(stop).catch(reportCrash);
  };
}
