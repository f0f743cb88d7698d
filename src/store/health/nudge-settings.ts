import {
  HEALTH_REMINDER_ID,
  healthReminderModel,
  type HealthReminderDraft,
  type NudgeSettings,
} from '@/core/health/reminder-settings';
import { MINUTE_MS, toIso } from '@/core/time';
import { serially } from '../../utils/serially';
import { records } from '../account/current';
import { liveQuery } from '../live';

const inTurn = serially();

/** The defaults are never saved by themselves, or they could overwrite another phone's settings. */
export async function loadNudgeSettings(): Promise<NudgeSettings> {
  return healthReminderModel.fields.parse((await records().get(healthReminderModel, HEALTH_REMINDER_ID)) ?? {});
}

export const useNudgeSettings = liveQuery([healthReminderModel], loadNudgeSettings);

export function changeNudgeSettings(changes: HealthReminderDraft): Promise<unknown> {
  return inTurn(async () => records().save(healthReminderModel, { ...(await loadNudgeSettings()), ...changes }));
}

/** Zero minutes resumes them. */
export function pauseNudges(minutes: number): Promise<unknown> {
  return changeNudgeSettings({ pausedUntil: minutes > 0 ? toIso(Date.now() + minutes * MINUTE_MS) : null });
}
